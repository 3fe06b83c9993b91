import type { RecordChange, ReplyCard } from '../cards';
import type { StockItem } from '../chatTools';
import type { CommandTurn } from '../command';
import { isPhrase } from '../commandContent';
import { listRecentCards } from '../recentCommand';
import { matchNames, type NameMatches } from '../text/nameMatching';
import { isSameUnit } from './goods';

export const INVENTORY_CARD: ReplyCard = { type: 'tool', tool: 'inventory' };

export function createItemCard(
  item: StockItem,
  { tools }: CommandTurn,
  change?: RecordChange,
): ReplyCard {
  return {
    type: 'item',
    item,
    isLow: tools.inventory.isLowStock(item),
    change,
  };
}

function matchRecentItems(
  items: StockItem[],
  turn: CommandTurn,
): NameMatches<StockItem> {
  const ids = listRecentCards(turn).flatMap(card =>
    card.type === 'item' ? card.item.id : [],
  );
  return {
    candidates: items.filter(({ id }) => ids.includes(id)),
    isCertain: ids.length > 0,
  };
}

/** Finds the items that a name or an SKU refers to. Without either, finds those of the last reply. */
export function matchItems(
  { name, unit = '' }: { name: string; unit?: string },
  items: StockItem[],
  turn: CommandTurn,
): NameMatches<StockItem> {
  const matchByName = (query: string) =>
    matchNames(query, items, item => item.name, turn.content.lexicon);
  if (!name || isPhrase('pronoun', name)) {
    // In "sold 2 buckets", the word that looks like a unit may be the item.
    const unitMatches = matchByName(unit);
    return unitMatches.isCertain ? unitMatches : matchRecentItems(items, turn);
  }
  const sku = name.toLowerCase();
  const skuMatch = items.find(item => item.sku.toLowerCase() === sku);
  if (skuMatch) {
    return { candidates: [skuMatch], isCertain: true };
  }
  const { candidates, isCertain } = matchByName(name);
  const sameUnitItems = candidates.filter(
    item => unit && isSameUnit(unit, item.unit),
  );
  return {
    candidates: sameUnitItems.length > 0 ? sameUnitItems : candidates,
    isCertain,
  };
}
