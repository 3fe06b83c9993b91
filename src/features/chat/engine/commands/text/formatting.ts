/** Replies are in English in every interface language. */
export const REPLY_LOCALE = 'en-GB';
/** How many records a reply names and shows as cards. */
export const MAX_LISTED_COUNT = 4;

export function formatNumber(
  value: number,
  maximumSignificantDigits = 15,
): string {
  return value.toLocaleString(REPLY_LOCALE, { maximumSignificantDigits });
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns text such as "a, b and c" or "a, b, c, d and 2 more". */
export function formatList(
  names: string[],
  conjunction: 'and' | 'or' = 'and',
): string {
  const entries = names.slice(0, MAX_LISTED_COUNT);
  if (names.length > MAX_LISTED_COUNT) {
    entries.push(`${formatNumber(names.length - MAX_LISTED_COUNT)} more`);
  }
  const lastEntry = entries.pop() ?? '';
  const separator = entries.some(entry => entry.includes(', ')) ? '; ' : ', ';
  return entries.length > 0
    ? `${entries.join(separator)} ${conjunction} ${lastEntry}`
    : lastEntry;
}

export function quoteText(text: string): string {
  return `“${text}”`;
}
