import type { StockItem } from '../chatTools';
import type { Command, CommandResult, CommandTurn } from '../command';
import { isPhrase, type ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import {
  formatCount,
  formatList,
  formatNumber,
  MAX_LISTED_COUNT,
} from '../text/formatting';
import { formatQuantity, splitUnit } from './goods';
import { createItemCard, INVENTORY_CARD, matchItems } from './items';

const EMPTY_INVENTORY: CommandResult = {
  replyId: 'stockLevels.empty',
  cards: [INVENTORY_CARD],
};

function presentItems(
  replyId: ReplyId,
  items: StockItem[],
  turn: CommandTurn,
): CommandResult {
  const cards = items
    .slice(0, MAX_LISTED_COUNT)
    .map(item => createItemCard(item, turn));
  const entries = items.map(({ name, qty, unit }, index) =>
    index < MAX_LISTED_COUNT ? `${name} (${formatQuantity(qty, unit)})` : name,
  );
  return {
    replyId,
    values: {
      count: formatCount(items.length, 'item'),
      items: formatList(entries),
    },
    cards: items.length > MAX_LISTED_COUNT ? [...cards, INVENTORY_CARD] : cards,
  };
}

function presentItem(item: StockItem, turn: CommandTurn): CommandResult {
  const inStockReplyId = turn.tools.inventory.isLowStock(item)
    ? 'stockLevels.countLow'
    : 'stockLevels.count';
  return {
    replyId: item.qty === 0 ? 'stockLevels.countZero' : inStockReplyId,
    values: { item: item.name, balance: formatQuantity(item.qty, item.unit) },
    cards: [createItemCard(item, turn)],
  };
}

function presentMatches(
  items: StockItem[],
  turn: CommandTurn,
): CommandResult | undefined {
  const [item] = items;
  const result =
    items.length > 1
      ? presentItems('stockLevels.countSeveral', items, turn)
      : item && presentItem(item, turn);
  return result && { ...result, subjectSlotName: 'goods' };
}

async function countItems(
  { goods = '' }: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const query = splitUnit(goods.toLowerCase());
  const { candidates, isCertain } = matchItems(
    query,
    await turn.tools.inventory.listItems(),
    turn,
  );
  if (
    !isCertain &&
    (!query.name ||
      isPhrase('notStock', query.name) ||
      isPhrase('pronoun', query.name))
  ) {
    return undefined;
  }
  return (
    presentMatches(candidates, turn) ?? {
      replyId: 'stockLevels.notFound',
      values: { query: query.name },
      cards: [INVENTORY_CARD],
      subjectSlotName: 'goods',
      isTentative: true,
    }
  );
}

async function countListedItems(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const query = splitUnit(slots.goods?.toLowerCase() ?? '');
  const { candidates, isCertain } = matchItems(
    query,
    await turn.tools.inventory.listItems(),
    turn,
  );
  return isCertain ? presentMatches(candidates, turn) : undefined;
}

async function listLowItems(
  _: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  const { inventory } = turn.tools;
  const items = await inventory.listItems();
  const lowItems = items
    .filter(inventory.isLowStock)
    .sort((first, second) => first.qty - second.qty);
  if (lowItems.length > 0) {
    return presentItems('stockLevels.low', lowItems, turn);
  }
  return items.length > 0
    ? { replyId: 'stockLevels.noneLow', cards: [INVENTORY_CARD] }
    : EMPTY_INVENTORY;
}

async function listSoldOutItems(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  const items = await turn.tools.inventory.listItems();
  const soldOutItems = items.filter(({ qty }) => qty === 0);
  return soldOutItems.length > 0
    ? presentItems('stockLevels.soldOut', soldOutItems, turn)
    : listLowItems(slots, turn);
}

async function summarizeStock(
  _: Slots,
  { tools: { inventory } }: CommandTurn,
): Promise<CommandResult> {
  const items = await inventory.listItems();
  if (items.length === 0) {
    return EMPTY_INVENTORY;
  }
  const lowCount = items.filter(inventory.isLowStock).length;
  return {
    replyId: 'stockLevels.summary',
    values: {
      count: formatCount(items.length, 'item'),
      value: await inventory.formatMoney(await inventory.getTotalValue()),
      lowCount: lowCount > 0 ? formatNumber(lowCount) : 'none',
    },
    cards: [INVENTORY_CARD],
  };
}

export const stockLevels: Command = {
  kind: 'command',
  handlers: {
    count: countItems,
    countIfListed: countListedItems,
    listSoldOut: listSoldOutItems,
    listLow: listLowItems,
    summarize: summarizeStock,
  },
};
