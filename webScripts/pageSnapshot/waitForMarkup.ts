import { waitUntil } from './timing';

const BLOCKED_PARSER_TIMEOUT_MS = 2000;
const STALLED_SCRIPT_TIMEOUT_MS = 8000;
/** Markup with less text than this is probably the shell of a page that its scripts build. */
const MIN_SOURCE_TEXT_LENGTH = 1000;

function isParsed(): boolean {
  return document.readyState !== 'loading';
}

/** Resolves when the document holds all the text of its markup, even if a stalled script blocks the parser. */
export async function waitForMarkup(deadline: number): Promise<void> {
  await waitUntil(() => isParsed() || performance.timing.responseEnd > 0);
  await waitUntil(isParsed, BLOCKED_PARSER_TIMEOUT_MS);
  if (!isParsed()) {
    const parseEnd = waitUntil(isParsed);
    await Promise.race([
      parseEnd,
      bypassBlockedParser(deadline).catch(() => parseEnd),
    ]);
  }
}

async function bypassBlockedParser(deadline: number): Promise<void> {
  const source = await fetchSourceDocument();
  const sourceTextLength = getMarkupTextLength(source);
  const hasAllText = (): boolean =>
    isParsed() || getMarkupTextLength(document) >= sourceTextLength;
  const timeoutMs = Math.min(STALLED_SCRIPT_TIMEOUT_MS, deadline - Date.now());
  await waitUntil(
    hasAllText,
    sourceTextLength >= MIN_SOURCE_TEXT_LENGTH ? timeoutMs : Infinity,
  );
  if (!hasAllText()) {
    window.stop();
    document.body = source.body;
  }
}

async function fetchSourceDocument(): Promise<Document> {
  const response = await fetch(location.href, { cache: 'force-cache' });
  if (!response.ok) {
    throw new Error(`The page's source returned status ${response.status}`);
  }
  const html = new TextDecoder(document.characterSet).decode(
    await response.arrayBuffer(),
  );
  return new DOMParser().parseFromString(html, 'text/html');
}

function getMarkupTextLength({ body }: { body: HTMLElement | null }): number {
  let length = countNonSpaceCharacters(body);
  for (const element of body?.querySelectorAll('script, style, noscript') ??
    []) {
    length -= countNonSpaceCharacters(element);
  }
  return length;
}

function countNonSpaceCharacters(element: Element | null): number {
  return element?.textContent?.replace(/\s/g, '').length ?? 0;
}
