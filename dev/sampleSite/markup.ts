const SENTENCES = [
  'The sun warms rivers, lakes and the sea, and some of their water rises as vapour.',
  'High above the ground the air is cooler, so the vapour condenses into clouds.',
  'When the droplets grow too heavy to float, they fall as rain.',
  'Part of that rain soaks into the soil, where roots and wells can reach it.',
  'The rest runs downhill into streams, and the journey starts again.',
];

export const ARTICLE_TITLE = 'How the water cycle works';
export const HEADER_TEXT = 'Science Notes';
export const COOKIE_TEXT = 'We use cookies to measure visits.';
export const FOOTER_TEXT = 'Subscribe to our newsletter';

export function repeatMarkup(
  count: number,
  createItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => createItem(index)).join(
    '\n',
  );
}

/** Each paragraph is numbered, so that a missing one can be detected. */
export function createParagraphs(count: number, firstIndex = 0): string {
  return repeatMarkup(count, offset => {
    const index = firstIndex + offset;
    const text = repeatMarkup(
      3,
      step => SENTENCES[(index * 3 + step) % SENTENCES.length] ?? '',
    );
    return `<p>${text} (Note ${index + 1})</p>`;
  });
}

/** `createImage` returns the markup of the image that ends each section. */
export function createSections(
  count: number,
  createImage: (index: number) => string,
): string {
  return repeatMarkup(
    count,
    index =>
      `${createParagraphs(1, index * 8)}<figure>${createImage(index)}<figcaption>Figure ${index + 1}. Rain returns to the hills.</figcaption></figure>
      <h2>Part ${index + 1}</h2>${createParagraphs(7, index * 8 + 1)}`,
  );
}

/** Wraps `content` as a news site does: fixed header, cookie banner, footer and print styles. */
export function createPage(
  content: string,
  { title = ARTICLE_TITLE, language = 'en', suffix = '' } = {},
): string {
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${title}</title><link rel="stylesheet" href="/site.css"></head>
<body>
<nav>${HEADER_TEXT}</nav>
<main><article><h1>${title}</h1><div id="content">${content}</div></article></main>
<footer>${FOOTER_TEXT}</footer>
<aside>${COOKIE_TEXT}</aside>
${suffix}</body></html>`;
}

export const SITE_CSS = `
body { margin: 0; padding-top: 64px; font: 18px/1.6 'Noto Sans', sans-serif; color: #1f2937 }
nav, aside { position: fixed; left: 0; right: 0; padding: 16px 24px; color: white }
nav { top: 0; background: #0f766e; font-weight: bold }
aside { bottom: 0; background: #111827 }
main, footer { padding: 0 24px }
figure { margin: 16px 0 }
figcaption { color: #6b7280; font-size: 14px }
img { width: 640px; height: 280px }
td { padding: 4px 12px; border: 1px solid #9ca3af; white-space: nowrap }
@media print { figcaption { display: none } }`;

/** Returns a landscape whose colours depend on `index`, so that no two images are equal. */
export function createIllustration(index: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="280">
<rect width="640" height="280" fill="hsl(${195 + index * 3}, 80%, 85%)"/>
<circle cx="${90 + index * 7}" cy="70" r="38" fill="#fbbf24"/>
<path d="M200 280 380 90 470 190 540 130 640 230V280Z" fill="#15803d"/>
<path d="M0 230Q160 205 320 240T640 250V280H0Z" fill="#0369a1"/></svg>`;
}
