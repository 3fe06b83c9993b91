import { overrideStyles } from './dom';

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
