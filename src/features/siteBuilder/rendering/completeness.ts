import type { Block, ButtonLink, Page, SiteProject } from '../schemas';
import { getExternalUrl } from './buttonLinks';

export type MissingPart = 'text' | 'image' | 'link' | 'pairs';

export function isLinkValid(
  site: SiteProject,
  link: ButtonLink | null,
): boolean {
  if (link === null) {
    return false;
  }
  return link.kind === 'page'
    ? site.pages.some(page => page.id === link.target)
    : getExternalUrl(link.kind, link.target) !== null;
}

/** Returns what `block` lacks in order to be rendered, or null when it is complete. */
export function findMissingPart(
  site: SiteProject,
  block: Block,
): MissingPart | null {
  if (block.type === 'image') {
    return block.imageUri === null ? 'image' : null;
  }
  if (block.type === 'chatbot') {
    return site.botPairs.length === 0 ? 'pairs' : null;
  }
  if (block.content.trim() === '') {
    return 'text';
  }
  return block.type === 'button' && !isLinkValid(site, block.link)
    ? 'link'
    : null;
}

export function listCompleteBlocks(site: SiteProject, page: Page): Block[] {
  return page.blocks.filter(block => findMissingPart(site, block) === null);
}
