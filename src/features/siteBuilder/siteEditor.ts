import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_BLOCK_COUNT, MAX_PAGE_COUNT, MAX_PAIR_COUNT } from './schemas';
import type { Block, BotPair, Page, SiteProject } from './schemas';
import { createSiteStore } from './siteStore';

type Update<Value> = (value: Value) => Value;
export type SiteSettings = Pick<
  SiteProject,
  'name' | 'theme' | 'accentColor' | 'language'
>;

/** Stores changes to one site. Each update receives the latest stored value. */
export interface SiteEditor {
  updateSettings(change: Partial<SiteSettings>): Promise<void>;
  updatePages(update: Update<Page[]>): Promise<void>;
  updateBlocks(pageId: string, update: Update<Block[]>): Promise<void>;
  updatePairs(update: Update<BotPair[]>): Promise<void>;
}

export function createSiteEditor(stores: Stores, siteId: string): SiteEditor {
  const { updateRecord } = stores.getStore(createSiteStore).getState();

  function updateSite(
    getChange: (site: SiteProject) => Partial<SiteProject>,
  ): Promise<void> {
    return updateRecord(siteId, site => {
      const updatedSite = {
        ...site,
        ...getChange(site),
        updatedAt: new Date().toISOString(),
      };
      assertWithinLimits(updatedSite);
      return updatedSite;
    });
  }

  return {
    updateSettings: change => updateSite(() => change),
    updatePages: update => updateSite(site => ({ pages: update(site.pages) })),
    updateBlocks: (pageId, update) =>
      updateSite(site => ({
        pages: updateById(site.pages, pageId, page => ({
          ...page,
          blocks: update(page.blocks),
        })),
      })),
    updatePairs: update =>
      updateSite(site => ({ botPairs: update(site.botPairs) })),
  };
}

function assertWithinLimits({ pages, botPairs }: SiteProject): void {
  const blockCount = Math.max(...pages.map(page => page.blocks.length));
  const limits = [
    { name: 'pages', itemCount: pages.length, limit: MAX_PAGE_COUNT },
    { name: 'blocks', itemCount: blockCount, limit: MAX_BLOCK_COUNT },
    { name: 'pairs', itemCount: botPairs.length, limit: MAX_PAIR_COUNT },
  ] as const;
  for (const { name, itemCount, limit } of limits) {
    if (itemCount > limit) {
      throw new UserFacingError(
        i18n.t(`siteBuilder:limits.${name}`, { limit }),
      );
    }
  }
}

export function createBlock(
  type: Block['type'],
  content = '',
  link: Block['link'] = null,
): Block {
  return { id: createId(), type, content, imageUri: null, link };
}

export function createPage(title: string, blocks: Block[] = []): Page {
  return { id: createId(), title, blocks };
}

/** Returns the page with `pageId`, or else the home page. */
export function getPage(site: SiteProject, pageId?: string): Page {
  const page = site.pages.find(({ id }) => id === pageId) ?? site.pages[0];
  if (!page) {
    throw new Error(`Site ${site.id} has no pages`);
  }
  return page;
}

export function updateById<Item extends { id: string }>(
  items: Item[],
  id: string,
  update: Update<Item>,
): Item[] {
  return items.map(item => (item.id === id ? update(item) : item));
}

export function insertItem<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
