import {
  createPage,
  createParagraphs,
  createSections,
  repeatMarkup,
} from './markup';

const ARABIC_TEXT =
  'تسخن الشمس مياه البحر فيصعد البخار ثم يبرد ويتحول إلى سحب وبعد ذلك يسقط المطر على الجبال وتعود المياه من جديد';

function createImage(index: number): string {
  return `<img src="/image?index=${index}" alt="">`;
}

/** Alternates native lazy loading, a library's attribute, and one that only the page's script knows. */
function createLazyImage(index: number): string {
  const attribute = ['loading="lazy" src', 'data-src', 'data-photo'][index % 3];
  return `<img ${attribute}="/image?index=${index}" alt="">`;
}

const LAZY_IMAGE_SCRIPT = `<script>
const observer = new IntersectionObserver(entries => {
  for (const { target, isIntersecting } of entries) {
    if (isIntersecting) target.src = target.dataset.src ?? target.dataset.photo;
  }
});
document.querySelectorAll('img:not([src])').forEach(image => observer.observe(image));
</script>`;

const CONTENT_SCRIPT = `<script>
setTimeout(async () => {
  content.innerHTML = await (await fetch('/fragment')).text();
  document.querySelector('canvas').getContext('2d').fillRect(10, 10, 200, 100);
}, 300);
</script>`;

const SHADOW_TREE_SCRIPT = `<script>
content.attachShadow({ mode: 'open' }).innerHTML = ${JSON.stringify(`${createSections(2, createImage)}<slot></slot>`)};
</script>`;

const SCROLLING_PANE_STYLE = `<style>
html, body { height: 100%; overflow: hidden }
main { position: absolute; inset: 64px 0 0; overflow: auto }
footer { display: none }
</style>`;

const STALLED_RESOURCES = `<style>
@font-face { font-family: Stalled; src: url(/stalled?font) }
h2 { font-family: Stalled, sans-serif }
footer { background: url(/stalled?background) }
footer::after { content: url(/stalled?icon) }
</style><img src="/stalled?image" alt=""><script src="/stalled?tracker"></script>`;

const FADE_IN_MARKUP = `<style>p { transition: opacity 0.3s } p:not(.visible) { opacity: 0 }</style><script>
const observer = new IntersectionObserver(entries => {
  for (const { target, isIntersecting } of entries) target.classList.toggle('visible', isIntersecting);
});
document.querySelectorAll('p').forEach(paragraph => observer.observe(paragraph));
</script>`;

const WIDE_TABLE = `<div style="overflow-x: auto"><table>${repeatMarkup(
  60,
  rowIndex =>
    `<tr>${repeatMarkup(16, columnIndex => `<td>R${rowIndex}C${columnIndex}mm</td>`)}</tr>`,
)}</table></div>`;

/** The markup of each page, by path. */
export const PAGES: Record<string, string> = {
  '/article': createPage(createSections(3, createImage)),
  '/long-article': createPage(createSections(25, createImage)),
  '/cleared-timer': createPage(createSections(3, createImage), {
    suffix: '<script>clearTimeout(setTimeout(() => {}, 3000))</script>',
  }),
  '/script-built': createPage('Loading…', { suffix: CONTENT_SCRIPT }),
  '/fragment': `${createSections(4, createImage)}<canvas></canvas>`,
  '/lazy-images': createPage(createSections(12, createLazyImage), {
    suffix: LAZY_IMAGE_SCRIPT,
  }),
  '/wide-table': createPage(createParagraphs(2) + WIDE_TABLE),
  '/arabic': createPage(
    createImage(0) +
      repeatMarkup(60, index => `<p>${ARABIC_TEXT} ${index + 1}</p>`),
    {
      title: 'دورة الماء في الطبيعة',
      language: 'ar',
    },
  ),
  '/scrolling-pane': createPage(createSections(6, createLazyImage), {
    suffix: SCROLLING_PANE_STYLE + LAZY_IMAGE_SCRIPT,
  }),
  '/shadow-tree': createPage(createParagraphs(2, 16), {
    suffix: SHADOW_TREE_SCRIPT,
  }),
  '/stalled-resources': createPage(createSections(2, createImage), {
    suffix: STALLED_RESOURCES,
  }),
  '/fade-in': createPage(createParagraphs(40), { suffix: FADE_IN_MARKUP }),
  '/fixed-width': createPage(
    `<div style="width: 1400px">${createParagraphs(40)}</div>`,
  ),
  '/blocked-parser': createPage(
    `${createParagraphs(5)}<script src="/stalled"></script>${createParagraphs(5, 5)}`,
  ),
  '/script-redirect':
    '<p>This page has moved to a new address.</p><script>location.replace("/article")</script>',
  '/refresh-redirect':
    '<meta http-equiv="refresh" content="1; url=/article"><p>This page has moved to a new address.</p>',
  '/blank': '<!doctype html><title>Blank</title>',
};
