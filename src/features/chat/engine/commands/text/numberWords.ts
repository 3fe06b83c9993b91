const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = [
  'first|1st',
  'second|2nd',
  'third|3rd',
  'fourth|4th',
  'fifth|5th',
  'sixth|6th',
];
const SCALES: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  lakh: 1e5,
  million: 1e6,
  crore: 1e7,
  billion: 1e9,
};

const SCALE = `(?:${Object.keys(SCALES).join('|')})s?`;
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[ -](?:${SMALL_NUMBERS.slice(1, 10).join('|')}))?|${SMALL_NUMBERS.join('|')})\\b`;
const NUMBER_PHRASE = new RegExp(
  `\\b(?:${BELOW_HUNDRED}|(?:\\d+(?:\\.\\d+)?|half a|a)(?= ${SCALE}\\b))(?: ${SCALE}\\b(?:(?<!dozens?)(?: and)? ${BELOW_HUNDRED})?)*`,
  'g',
);

function parseWord(word: string): number {
  if (TENS.includes(word)) {
    return (TENS.indexOf(word) + 2) * 10;
  }
  return SMALL_NUMBERS.includes(word)
    ? SMALL_NUMBERS.indexOf(word)
    : Number(word);
}

function parseNumberPhrase(phrase: string): number {
  const words = phrase
    .replace(/^half a/, '0.5')
    .replace(/^a /, '1 ')
    .split(/ and |[ -]/);
  let total = 0;
  let group = 0;
  for (const word of words) {
    const scale = SCALES[word.replace(/s$/, '')];
    if (scale === undefined) {
      group += parseWord(word);
    } else if (scale < 1000) {
      group *= scale;
    } else {
      total += group * scale;
      group = 0;
    }
  }
  return total + group;
}

/** Lowercases `text` and writes "twenty-five", "two dozen", "1,500" and "5k" as plain digits. */
export function replaceNumberWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b\d{1,3}(?:,\d{2,3})*,\d{3}\b/g, digits =>
      digits.replace(/,/g, ''),
    )
    .replace(/(\d)k\b/g, '$1 thousand')
    .replace(/\ba couple( of)?\b/g, '2')
    .replace(NUMBER_PHRASE, phrase => String(parseNumberPhrase(phrase)))
    .replace(
      /(\d) point (\d+(?: \d\b)*)/g,
      (_, whole: string, fraction: string) =>
        `${whole}.${fraction.replace(/ /g, '')}`,
    );
}

/** Returns the zero-based index that text such as "the second one" names, or -1. */
export function findOrdinalIndex(text: string): number {
  const word = text.toLowerCase().replace(/^the | (one|task|option)$/g, '');
  return ORDINALS.findIndex(spellings => spellings.split('|').includes(word));
}
