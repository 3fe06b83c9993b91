import { createStaticImage } from './staticImage';
import { serializeStyleSheet } from './styleSheets';

const OMITTED_SELECTOR =
  'script, noscript, template, iframe, frame, object, embed, audio, source, base, link, meta[http-equiv], meta[charset]';

interface CloneOptions {
  /** Without styles, hidden elements are omitted and shadow trees are flattened into their hosts. */
  includesStyles: boolean;
}

interface CloneContext extends CloneOptions {
  target: Document;
}

/** Returns a copy of the page, without scripts or frames, in a document that loads nothing. */
export function clonePage(options: CloneOptions): Document {
  const target = document.implementation.createHTMLDocument();
  const context = { ...options, target };
  target.documentElement.replaceWith(
    cloneElement(document.documentElement, context),
  );
  if (options.includesStyles) {
    target.head.append(...cloneAdoptedStyles(document, target));
  }
  return target;
}

function cloneNode(node: Node, context: CloneContext): Node | null {
  const { target, includesStyles } = context;
  if (!(node instanceof Element)) {
    return node instanceof Text ? target.createTextNode(node.data) : null;
  }
  if (
    node instanceof HTMLStyleElement ||
    (node instanceof HTMLLinkElement && node.sheet)
  ) {
    return includesStyles ? createStyleElement(node.sheet, target) : null;
  }
  if (
    node.matches(OMITTED_SELECTOR) ||
    (!includesStyles && isHiddenContent(node))
  ) {
    return null;
  }
  if (
    node instanceof HTMLImageElement ||
    node instanceof HTMLCanvasElement ||
    node instanceof HTMLVideoElement
  ) {
    return createStaticImage(node, target);
  }
  return cloneElement(node, context);
}

function isHiddenContent(element: Element): boolean {
  const { display, visibility } = getComputedStyle(element);
  return (
    (display === 'none' || visibility === 'hidden') &&
    !document.head.contains(element)
  );
}

function cloneElement(element: Element, context: CloneContext): Element {
  const copy = context.target.importNode(element, false);
  for (const name of copy.getAttributeNames()) {
    if (name.startsWith('on')) {
      copy.removeAttribute(name);
    }
  }
  if (context.includesStyles && element.shadowRoot) {
    copy.append(cloneShadowRoot(element.shadowRoot, context));
  }
  appendClones(
    copy,
    context.includesStyles
      ? element.childNodes
      : listFlattenedChildren(element),
    context,
  );
  return copy;
}

function appendClones(
  parent: Node,
  nodes: Iterable<Node>,
  context: CloneContext,
): void {
  for (const node of nodes) {
    const copy = cloneNode(node, context);
    if (copy) {
      parent.appendChild(copy);
    }
  }
}

function listFlattenedChildren(element: Element): Iterable<Node> {
  return element instanceof HTMLSlotElement
    ? element.assignedNodes({ flatten: true })
    : (element.shadowRoot ?? element).childNodes;
}

/** Returns a declarative shadow root, which the HTML parser attaches without a script. */
function cloneShadowRoot(root: ShadowRoot, context: CloneContext): Element {
  const template = context.target.createElement('template');
  template.setAttribute('shadowrootmode', 'open');
  appendClones(template.content, root.childNodes, context);
  template.content.append(...cloneAdoptedStyles(root, context.target));
  return template;
}

function cloneAdoptedStyles(
  { adoptedStyleSheets = [] }: DocumentOrShadowRoot,
  target: Document,
): Element[] {
  return adoptedStyleSheets.map(sheet => createStyleElement(sheet, target));
}

function createStyleElement(
  sheet: CSSStyleSheet | null,
  target: Document,
): Element {
  const style = target.createElement('style');
  // An SVG data URL can contain a closing tag that would end the element.
  style.textContent = serializeStyleSheet(sheet).replace(
    /<\/style/gi,
    '<\\/style',
  );
  return style;
}
