import {
  getTextLength,
  isRendered,
  isScrollContainer,
  listElements,
  overrideStyles,
} from './dom';
import { fitWideTables } from './wideTables';

const CONSENT_NAME_PATTERN = /cookie|consent|gdpr/i;
const DIALOG_SELECTOR = 'dialog, [role="dialog"], [role="alertdialog"]';
const IN_FLOW_STYLES = { position: 'relative', top: 'auto', bottom: 'auto' };
const UNCLIPPED_STYLES = {
  height: 'auto',
  'max-height': 'none',
  overflow: 'visible',
};

/** Changes the live page so that pagination repeats nothing and clips nothing. */
export function preparePrintLayout(): void {
  const pageTextLength = getTextLength(document.body);
  const holdsMainContent = (element: HTMLElement): boolean =>
    getTextLength(element) > pageTextLength / 2;

  const elements = listElements();
  for (const element of elements) {
    const { position } = getComputedStyle(element);
    if (!/fixed|sticky|absolute/.test(position) || !isRendered(element)) {
      continue;
    }
    if (isPrompt(element)) {
      element.remove();
    } else if (position === 'sticky' || holdsMainContent(element)) {
      overrideStyles(element, {
        ...IN_FLOW_STYLES,
        width: getComputedStyle(element).width,
      });
    } else if (position === 'fixed' && isHeaderOrSidebar(element)) {
      overrideStyles(element, { position: 'absolute' });
    } else if (position === 'fixed') {
      element.remove();
    }
  }

  elements
    .filter(
      element =>
        isScrollContainer(element) ||
        (isClipping(element) && holdsMainContent(element)),
    )
    .forEach(expandWithAncestors);
  fitWideTables(document.body);
}

/** Sites also put consent classes on the elements that wrap the whole page. */
function isPrompt(element: HTMLElement): boolean {
  const hasPromptMarkup =
    element.matches(DIALOG_SELECTOR) ||
    CONSENT_NAME_PATTERN.test(`${element.id} ${element.className}`);
  return (
    hasPromptMarkup &&
    element !== document.body &&
    !element.querySelector('body, main, article')
  );
}

/** Other fixed elements are backdrops, pop-ups, closed drawers, bottom bars and floating buttons. */
function isHeaderOrSidebar(element: HTMLElement): boolean {
  const { top, left, right, width, height } = element.getBoundingClientRect();
  const isNearTop = top < innerHeight / 5 && right > 0 && left < innerWidth;
  return isNearTop && (height < innerHeight / 4 || width < innerWidth / 2);
}

/** A page locks scrolling this way while it shows a prompt. */
function isClipping(element: HTMLElement): boolean {
  return (
    /hidden|clip/.test(getComputedStyle(element).overflowY) &&
    element.scrollHeight > element.clientHeight + 1
  );
}

function expandWithAncestors(element: HTMLElement): void {
  overrideStyles(element, UNCLIPPED_STYLES);
  if (element.parentElement) {
    expandWithAncestors(element.parentElement);
  }
}
