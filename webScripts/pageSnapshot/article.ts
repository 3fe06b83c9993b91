import { Readability } from '@mozilla/readability';
import { clonePage } from './clonePage';
import { fitWideTables } from './wideContent';

/** Readability returns its best candidate for any page, however little text that has. */
const MIN_ARTICLE_LENGTH = 250;

// A phone shows an A4 page at about half size, so the type is large.
const ARTICLE_CSS = `
body { margin: 0 }
.reader { padding: 0 12px; color: #111827; font: 26px/1.55 Georgia, 'Noto Serif', serif }
header { margin-bottom: 1.2em; border-bottom: 1px solid #d1d5db }
header p, figcaption { color: #5f6673; font: 0.75em/1.4 sans-serif }
h1 { margin: 0; font-size: 1.7em; line-height: 1.2 }
h2 { font-size: 1.25em; line-height: 1.3 }
a { color: #1d4ed8; text-decoration: none }
img, svg { max-width: 100%; max-height: 900px; object-fit: contain }
img { height: auto }
figure { margin: 1em 0; break-inside: avoid }
blockquote { margin: 1em 0; padding: 0 1em; border-inline-start: 4px solid #d1d5db }
pre { padding: 0.8em; background: #f3f4f6; font-size: 0.7em }
table { border-collapse: collapse; font-size: 18px }
th, td { padding: 0.3em 0.5em; border: 1px solid #d1d5db; text-align: start }`;

/** Returns the Reader layout of the page, or null when the page has no article. */
export function createArticleDocument(): {
  title: string;
  html: string;
} | null {
  const article = parseArticle();
  if (!article?.content || (article.length ?? 0) < MIN_ARTICLE_LENGTH) {
    return null;
  }
  const title = article.title || document.title;
  const credit = [article.byline, article.siteName ?? location.hostname]
    .filter(Boolean)
    .join(' · ');
  const header = createElement(
    'header',
    createElement('h1', title),
    createElement('p', credit),
  );
  const content = createElement('div', header, article.content);
  content.className = 'reader';
  content.dir = article.dir ?? getComputedStyle(document.body).direction;
  content.lang = document.documentElement.lang;
  fitArticleTables(content);
  const head = createElement(
    'head',
    createElement('title', title),
    createElement('style', ARTICLE_CSS),
  );
  return { title, html: `${head.outerHTML}<body>${content.outerHTML}</body>` };
}

function parseArticle(): ReturnType<Readability<Node>['parse']> {
  const page = clonePage({ includesStyles: false });
  try {
    return new Readability(page, { serializer: node => node }).parse();
  } catch {
    // After a pass that finds no article, Readability sets `innerHTML`, which Trusted Types forbid.
    return null;
  }
}

/** Lays out `content` in a shadow tree, which the page's styles do not reach, to measure its tables. */
function fitArticleTables(content: HTMLElement): void {
  const host = createElement('div');
  host.style.cssText = `all: initial; display: block; width: ${innerWidth}px`;
  host
    .attachShadow({ mode: 'open' })
    .append(createElement('style', ARTICLE_CSS), content);
  document.documentElement.append(host);
  fitWideTables(content);
  host.remove();
}

function createElement(
  tagName: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}
