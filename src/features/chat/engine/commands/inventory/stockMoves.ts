import { createId } from '../../../../../utils/createId';
import { listCardChanges, type ReplyCard } from '../cards';
import type { StockItem } from '../chatTools';
import type { Command, CommandResult, CommandTurn, Handler } from '../command';
import { isPhrase, type ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { followsChange, listUndoableChanges } from '../recentCommand';
import { formatQuantity, parseGoods } from './goods';
import { createItemCard } from './items';
import {
  matchLine,
  planMove,
  type MatchedLine,
  type MoveRequest,
} from './movePlanning';

const POSSESSION = /^(my|his|her|their|your) /;
/** "Sold 3 rice?" is not a statement, but "can you add 3 rice?" is a request. */
const DOUBT = /^(?!.*\b(can|could|would|will) (you|u)\b).*\?\s*$/i;

function selectReplyId(
  kind: MoveRequest['kind'],
  item: StockItem,
  { tools }: CommandTurn,
): ReplyId {
  if (kind === 'in') {
    return 'stockMoves.added';
  }
  if (item.qty === 0) {
    return 'stockMoves.removedToZero';
  }
  return tools.inventory.isLowStock(item)
    ? 'stockMoves.removedToLow'
    : 'stockMoves.removed';
}

/** Records every line or none: the first question or refusal is the reply. */
function recordLines(
  lines: MatchedLine[],
  request: MoveRequest,
  turn: CommandTurn,
): CommandResult | undefined {
  const { kind } = request;
  const changedItems = new Map<string, StockItem>();
  const cards: ReplyCard[] = [];
  let result: CommandResult | undefined;
  for (const [index, line] of lines.entries()) {
    const candidates = line.candidates.map(
      item => changedItems.get(item.id) ?? item,
    );
    const plan = planMove({ ...line, candidates }, index, request, turn);
    if ('replyId' in plan) {
      return { ...plan, isTentative: true };
    }
    const {
      quantity,
      item: { id: itemId, qty, moveCount, name, unit },
    } = plan;
    const item = {
      ...plan.item,
      qty: kind === 'in' ? qty + quantity : qty - quantity,
      moveCount: moveCount + 1,
    };
    changedItems.set(itemId, item);
    cards.push(
      createItemCard(item, turn, {
        id: createId(),
        type: 'moveStock',
        itemId,
        kind,
        qty: quantity,
        minSequence: moveCount,
      }),
    );
    result = {
      replyId:
        lines.length > 1
          ? 'stockMoves.recordedSeveral'
          : selectReplyId(kind, item, turn),
      values: {
        item: name,
        quantity: formatQuantity(quantity, unit),
        balance: formatQuantity(item.qty, unit),
      },
      cards,
    };
  }
  return result;
}

function createMoveHandler(
  kind: MoveRequest['kind'],
  isAboutStock: (line: MatchedLine) => boolean,
  { needsConfirmation = false } = {},
): Handler {
  return async (slots, turn) => {
    const items = await turn.tools.inventory.listItems();
    const lines = parseGoods(slots.goods ?? '').map(line =>
      matchLine(line, items, turn),
    );
    if (!lines.some(isAboutStock)) {
      return undefined;
    }
    return recordLines(
      lines,
      {
        kind,
        slots,
        needsConfirmation:
          needsConfirmation || DOUBT.test(turn.message.typedText),
      },
      turn,
    );
  };
}

/** Replaces the move of the previous turn, for "sorry, I meant 4". */
async function correctQuantity(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const [change, otherChange] = followsChange(turn)
    ? listUndoableChanges(turn)
    : [];
  const [line] = parseGoods(slots.goods ?? '');
  if (change?.type !== 'moveStock' || otherChange || !line) {
    return undefined;
  }
  const { itemId, kind, qty } = change;
  const candidates = (await turn.tools.inventory.listItems())
    .filter(({ id }) => id === itemId)
    .map(item => ({
      ...item,
      qty: kind === 'in' ? item.qty - qty : item.qty + qty,
    }));
  const result = recordLines(
    [{ ...line, candidates, isCertain: true }],
    { kind, slots, needsConfirmation: false },
    turn,
  );
  return listCardChanges(result?.cards).length > 0
    ? { ...result, replyId: 'stockMoves.corrected', changesToUndo: [change] }
    : result;
}

function isGoods({ name, isCertain }: MatchedLine): boolean {
  return (
    isCertain || !(isPhrase('notStock', name) || isPhrase('pronoun', name))
  );
}

function isCountedItem({ quantity, isCertain }: MatchedLine): boolean {
  return isCertain && typeof quantity === 'number';
}

/** "I got a book" is ordinary talk, even for a bookseller. */
function isBulkItem(line: MatchedLine): boolean {
  return (
    isCountedItem(line) && (line.quantity !== 1 || line.unit !== undefined)
  );
}

function isDelivery(line: MatchedLine): boolean {
  return (
    isCountedItem(line) ||
    (line.quantity !== undefined && line.unit !== undefined && isGoods(line))
  );
}

/** "Sold 3 goats" and "sold rice" are sales. "Sold my soul" and "sold a car" are not, unless cars are in stock. */
function isSale(line: MatchedLine): boolean {
  const { quantity, unit, isCertain, name } = line;
  if (quantity === undefined) {
    return isCertain && !POSSESSION.test(name);
  }
  return (
    isCertain ||
    (isGoods(line) &&
      (unit !== undefined || (quantity !== 1 && quantity !== 'all')))
  );
}

export const stockMoves: Command = {
  kind: 'command',
  handlers: {
    correctQuantity,
    add: createMoveHandler('in', isGoods),
    remove: createMoveHandler('out', isGoods),
    sell: createMoveHandler('out', isSale),
    receive: createMoveHandler('in', isDelivery),
    mentionPurchase: createMoveHandler('in', isBulkItem, {
      needsConfirmation: true,
    }),
    mentionLoss: createMoveHandler('out', isBulkItem, {
      needsConfirmation: true,
    }),
  },
};
