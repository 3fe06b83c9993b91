import { addDays } from 'date-fns/addDays';
import { getCalendarDate } from '../../../../../utils/calendarDate';
import type { StockItem } from '../chatTools';
import type { Command, CommandResult, CommandTurn, Handler } from '../command';
import type { ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { formatList } from '../text/formatting';
import { formatQuantity, splitUnit } from './goods';
import { createItemCard, INVENTORY_CARD, matchItems } from './items';

async function findNamedItems(
  { goods = '' }: Slots,
  turn: CommandTurn,
): Promise<StockItem[]> {
  const { candidates, isCertain } = matchItems(
    splitUnit(goods.toLowerCase().replace(/^(an?|one) /, '')),
    await turn.tools.inventory.listItems(),
    turn,
  );
  return isCertain ? candidates : [];
}

function presentOutgoing(
  items: StockItem[],
  slots: Slots,
  { now }: CommandTurn,
): CommandResult {
  const isYesterday = /^y/i.test(slots.day ?? '');
  const date = getCalendarDate(addDays(now, isYesterday ? -1 : 0));
  const entries = items.flatMap(({ name, unit, recentMovement }) => {
    const quantity = recentMovement.find(day => day.date === date)?.out;
    return quantity ? `${name} (${formatQuantity(quantity, unit)})` : [];
  });
  return {
    replyId:
      entries.length > 0
        ? 'stockDetails.outgoing'
        : 'stockDetails.noneOutgoing',
    values: {
      day: isYesterday ? 'yesterday' : 'today',
      items: formatList(entries),
    },
    cards: [INVENTORY_CARD],
  };
}

async function countOutgoing(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const items = await findNamedItems(slots, turn);
  return items.length > 0 ? presentOutgoing(items, slots, turn) : undefined;
}

function createItemHandler(replyId: ReplyId): Handler {
  return async (slots, turn) => {
    const [item] = await findNamedItems(slots, turn);
    if (!item) {
      return undefined;
    }
    const cost = await turn.tools.inventory.formatMoney(item.unitCost);
    return {
      replyId,
      values: { item: item.name, cost },
      cards: [createItemCard(item, turn)],
      subjectSlotName: 'goods',
    };
  };
}

export const stockDetails: Command = {
  kind: 'command',
  handlers: {
    listOutgoing: async (slots, turn) =>
      presentOutgoing(await turn.tools.inventory.listItems(), slots, turn),
    countOutgoing,
    tellCost: createItemHandler('stockDetails.cost'),
    setCount: createItemHandler('stockDetails.setCount'),
  },
};
