import {
  getTextLength,
  isRendered,
  isScrollContainer,
  listElements,
  overrideStyles,
} from './dom';
import { fitWidePage, fitWideTables } from './wideContent';

const CONSENT_NAME_PATTERN = /cookie|consent|gdpr/i;
const DIALOG_SELECTOR = 'dialog, [role="dialog"], [role="alertdialog"]';
const IN_FLOW_STYLES = { position: 'relative', top: 'auto', bottom: 'auto' };
const UNCLIPPED_STYLES = {
  height: 'auto',
  'max-height': 'none',
  overflow: 'visible',
  contain: 'none',
};

/** Changes the live page so that pagination repeats nothing and clips nothing. */
export function preparePrintLayout(): void {
  const pageTextLength = getTextLength(document.body);
  const holdsMainContent = (element: HTMLElement): boolean =>
    getTextLength(element) > pageTextLength / 2;

  const elements = listElements();
  elements.forEach(element => unpinElement(element, holdsMainContent));
  elements
    .filter(
      element =>
        isScrollContainer(element) ||
        (isClipping(element) && holdsMainContent(element)),
    )
    .forEach(expandWithAncestors);
  revealTransparentBlocks(elements);
  fitWideTables(document.body);
  fitWidePage();
}

/** Shows the blocks that a page fades in only while they are in the viewport. */
function revealTransparentBlocks(elements: HTMLElement[]): void {
  for (const element of elements) {
    const style = getComputedStyle(element);
    const isBlockInFlow =
      /static|relative/.test(style.position) &&
      !style.display.startsWith('inline');
    if (isBlockInFlow && style.transitionDuration !== '0s') {
      // Ends a running transition, so that `opacity` has its final value.
      overrideStyles(element, { transition: 'none' });
    }
    if (isBlockInFlow && style.opacity === '0') {
      overrideStyles(element, { opacity: '1', transform: 'none' });
    }
  }
}

/** A print engine repeats a fixed element on every page, so it is shown once or removed. */
function unpinElement(
  element: HTMLElement,
  holdsMainContent: (element: HTMLElement) => boolean,
): void {
  const style = getComputedStyle(element);
  if (!/fixed|sticky|absolute/.test(style.position) || !isRendered(element)) {
    return;
  }
  if (isPrompt(element)) {
    element.remove();
  } else if (style.position === 'sticky' || holdsMainContent(element)) {
    overrideStyles(element, { ...IN_FLOW_STYLES, width: style.width });
  } else if (style.position === 'fixed' && isHeaderOrSidebar(element)) {
    overrideStyles(element, { position: 'absolute' });
  } else if (style.position === 'fixed') {
    element.remove();
  }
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
