import { createId } from '../../../../../utils/createId';
import { listCardChanges, type ReplyCard } from '../cards';
import type { StockItem } from '../chatTools';
import type { Command, CommandResult, CommandTurn, Handler } from '../command';
import { isPhrase, type ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { isQuestion } from '../questions';
import { followsChange, listUndoableChanges } from '../recentCommand';
import { formatQuantity, parseGoods } from './goods';
import { createItemCard } from './items';
import {
  isBulkItem,
  isDelivery,
  isGoods,
  isReportedSale,
  isSale,
} from './lineFilters';
import {
  matchLine,
  planMove,
  type MatchedLine,
  type MoveRequest,
} from './movePlanning';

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
    const { goods = '' } = slots;
    const lines = parseGoods(goods).map(line => matchLine(line, items, turn));
    if (!lines.some(isAboutStock)) {
      return undefined;
    }
    const oppositePhraseName = kind === 'in' ? 'stockOutWord' : 'stockInWord';
    if (isPhrase(oppositePhraseName, goods.toLowerCase())) {
      return { replyId: 'stockMoves.mixed', isTentative: true };
    }
    return recordLines(
      lines,
      {
        kind,
        slots,
        needsConfirmation:
          needsConfirmation || isQuestion(turn.message.typedText),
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

export const stockMoves: Command = {
  kind: 'command',
  handlers: {
    correctQuantity,
    add: createMoveHandler('in', isGoods),
    remove: createMoveHandler('out', isGoods),
    sell: createMoveHandler('out', isSale),
    reportSale: createMoveHandler('out', isReportedSale),
    receive: createMoveHandler('in', isDelivery),
    mentionPurchase: createMoveHandler('in', isBulkItem, {
      needsConfirmation: true,
    }),
    mentionLoss: createMoveHandler('out', isBulkItem, {
      needsConfirmation: true,
    }),
  },
};
