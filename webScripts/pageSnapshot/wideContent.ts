import { getTextLength, listElements, overrideStyles } from './dom';

const MIN_PAGE_ZOOM = 0.4;

/** Scales down each table under `root` that is wider than its container, because paper cannot scroll. */
export function fitWideTables(root: HTMLElement): void {
  // Everything is measured first, so that the page is laid out once.
  const wideTables = [...root.querySelectorAll('table')]
    .filter(table => !table.parentElement?.closest('table'))
    .map(table => ({
      table,
      width: table.scrollWidth,
      availableWidth: getAvailableWidth(table),
    }))
    .filter(({ width, availableWidth }) => width > availableWidth + 1);

  for (const { table, width, availableWidth } of wideTables) {
    overrideStyles(table, {
      display: 'table',
      width: `${width}px`,
      'max-width': 'none',
      // Borders and glyphs are rounded up when scaled, so the table needs some slack.
      zoom: String((availableWidth / width) * 0.96),
    });
  }
}

/** Returns the narrowest content width among the ancestors of `element`. */
function getAvailableWidth({ parentElement }: HTMLElement): number {
  if (!parentElement) {
    return innerWidth;
  }
  const { paddingLeft, paddingRight } = getComputedStyle(parentElement);
  const contentWidth =
    parentElement.clientWidth -
    parseFloat(paddingLeft) -
    parseFloat(paddingRight);
  // An inline element has no client width.
  return Math.min(
    contentWidth > 0 ? contentWidth : Infinity,
    getAvailableWidth(parentElement),
  );
}

/** Scales down a page whose layout has a fixed width greater than the paper's. */
export function fitWidePage(): void {
  const root = document.documentElement;
  const { clientWidth } = root;
  [...document.images]
    .filter(image => image.width > clientWidth)
    .forEach(image =>
      overrideStyles(image, { 'max-width': '100%', height: 'auto' }),
    );

  let textRightEdge = 0;
  for (const element of listElements(document.body)) {
    const { left, right } = element.getBoundingClientRect();
    // A closed drawer starts outside the viewport, and preformatted text wraps when printed.
    if (
      right > textRightEdge &&
      left < clientWidth &&
      !element.closest('pre') &&
      getTextLength(element) > 0
    ) {
      textRightEdge = right;
    }
  }
  const pageWidth = Math.min(
    textRightEdge,
    (document.scrollingElement ?? root).scrollWidth,
  );
  if (pageWidth > clientWidth + 1) {
    overrideStyles(root, {
      zoom: String(Math.max(MIN_PAGE_ZOOM, clientWidth / pageWidth)),
    });
  }
}
