/** Returns the HTML elements under `root`, parents first, including those in open shadow trees. */
export function listElements(
  root: ParentNode = document,
  elements: HTMLElement[] = [],
): HTMLElement[] {
  for (const element of root.querySelectorAll('*')) {
    if (element instanceof HTMLElement) {
      elements.push(element);
    }
    if (element.shadowRoot) {
      listElements(element.shadowRoot, elements);
    }
  }
  return elements;
}

export function isRendered(element: Element): boolean {
  return element.getClientRects().length > 0;
}

/** `element` is null for the body of a document that is still being parsed. */
export function getTextLength(element: HTMLElement | null): number {
  return element?.innerText.trim().length ?? 0;
}

export function hasVisibleContent(): boolean {
  return (
    document.querySelector('img, svg, canvas') !== null ||
    listElements().some(
      element => isRendered(element) && getTextLength(element) > 0,
    )
  );
}

export function isScrollContainer(element: HTMLElement): boolean {
  return (
    /auto|scroll/.test(getComputedStyle(element).overflowY) &&
    element.scrollHeight > element.clientHeight + 1
  );
}

export function overrideStyles(
  element: HTMLElement,
  styles: Record<string, string>,
): void {
  for (const [property, value] of Object.entries(styles)) {
    element.style.setProperty(property, value, 'important');
  }
}
