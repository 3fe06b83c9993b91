import type { Block, ButtonLink } from '../schemas';
import { getExternalUrl } from './buttonLinks';

/** Where a rendered page finds the site's other pages and its images. */
export interface SiteUrls {
  getPageUrl(pageId: string): string | undefined;
  getImageUrl(fileName: string): string | undefined;
}

/** The view of templates/site/element.mustache. Exactly one property is set. */
interface PageElement {
  mainHeading?: string;
  heading?: string;
  paragraph?: string;
  listItems?: { label: string; value: string }[];
  images?: { url?: string; description: string }[];
  buttons?: { url?: string | null; label: string; isExternal: boolean }[];
  isChatbot?: boolean;
}

interface PageSection {
  className: string;
  /** The number of elements that stand beside the section's heading or image on a wide screen. */
  rowCount: number;
  elements: PageElement[];
}

const LIST_MARKER_PATTERN = /^[-*•]\s+/;

/** Starts a section at each heading. The page gets exactly one main heading, in its first section. */
export function layOutPage(
  pageTitle: string,
  blocks: Block[],
  urls: SiteUrls,
): PageSection[] {
  const elements = blocks.flatMap(block => createElements(block, urls));
  const openingIndex = elements.findIndex(element => !element.images);
  const openingHeading = elements[openingIndex]?.heading;
  if (openingHeading) {
    elements[openingIndex] = { mainHeading: openingHeading };
  } else {
    elements.unshift({ mainHeading: pageTitle });
  }

  let currentGroup: PageElement[] = [];
  const groups = [currentGroup];
  for (const element of elements) {
    if (element.heading) {
      currentGroup = [];
      groups.push(currentGroup);
    }
    appendElement(currentGroup, element);
  }
  return groups.map(createSection);
}

/** Joins consecutive list items, images or buttons into one element. */
function appendElement(elements: PageElement[], element: PageElement): void {
  const previous = elements.at(-1);
  if (previous?.listItems && element.listItems) {
    previous.listItems.push(...element.listItems);
  } else if (previous?.images && element.images) {
    previous.images.push(...element.images);
  } else if (previous?.buttons && element.buttons) {
    previous.buttons.push(...element.buttons);
  } else {
    elements.push(element);
  }
}

function createSection(elements: PageElement[], index: number): PageSection {
  const imageCount = elements.flatMap(element => element.images ?? []).length;
  const classNames = index === 0 ? ['hero'] : [];
  if (imageCount === 1) {
    classNames.push('split');
  } else if (index > 0 && imageCount === 0 && elements.length > 1) {
    classNames.push('titled');
  }
  return {
    className: classNames.join(' '),
    rowCount: elements.length - 1,
    elements,
  };
}

function createElements(
  { type, content, imageUri, link }: Block,
  urls: SiteUrls,
): PageElement[] {
  const text = content.trim();
  switch (type) {
    case 'heading':
      return [{ heading: text }];
    case 'text':
      return parseText(text);
    case 'image':
      return imageUri
        ? [{ images: [{ url: urls.getImageUrl(imageUri), description: text }] }]
        : [];
    case 'button':
      return link ? [createButton(text, link, urls)] : [];
    case 'chatbot':
      return [{ isChatbot: true }];
  }
}

function createButton(
  label: string,
  { kind, target }: ButtonLink,
  urls: SiteUrls,
): PageElement {
  const url =
    kind === 'page' ? urls.getPageUrl(target) : getExternalUrl(kind, target);
  return {
    buttons: [
      { url, label, isExternal: kind === 'url' || kind === 'whatsApp' },
    ],
  };
}

/** An empty line ends a paragraph, "- label" is a list item, and "- label: value" also has a value. */
function parseText(text: string): PageElement[] {
  const elements: PageElement[] = [];
  let openParagraph: PageElement | null = null;
  for (const line of text.split('\n').map(rawLine => rawLine.trim())) {
    if (line === '') {
      openParagraph = null;
    } else if (LIST_MARKER_PATTERN.test(line)) {
      const [label = '', ...valueParts] = line
        .replace(LIST_MARKER_PATTERN, '')
        .split(': ');
      elements.push({
        listItems: [{ label: label.trim(), value: valueParts.join(': ') }],
      });
      openParagraph = null;
    } else if (openParagraph) {
      openParagraph.paragraph += `\n${line}`;
    } else {
      openParagraph = { paragraph: line };
      elements.push(openParagraph);
    }
  }
  return elements;
}
