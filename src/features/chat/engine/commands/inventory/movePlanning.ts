import type { StockItem } from '../chatTools';
import type { CommandResult, CommandTurn } from '../command';
import type { Slots } from '../commandState';
import { createConfirmation } from '../questions';
import { formatList, MAX_LISTED_COUNT } from '../text/formatting';
import type { NameMatches } from '../text/nameMatching';
import {
  formatQuantity,
  isSameUnit,
  isUnitInName,
  pluralizeUnit,
  type GoodsLine,
} from './goods';
import { createItemCard, INVENTORY_CARD, matchItems } from './items';

export type MatchedLine = GoodsLine & NameMatches<StockItem>;

export interface MoveRequest {
  kind: 'in' | 'out';
  needsConfirmation: boolean;
  /** Holds the answers for the line at each index, as `item0`, `quantity0` and `confirmation0`. */
  slots: Slots;
}

export interface PlannedMove {
  item: StockItem;
  quantity: number;
}

export function matchLine(
  line: GoodsLine,
  items: StockItem[],
  turn: CommandTurn,
): MatchedLine {
  const matches = matchItems(line, items, turn);
  const wholeTextMatches = matchItems(
    { name: line.text },
    matches.candidates,
    turn,
  );
  // In "sold 50kg rice" and "sold rice 50", the number may be the size in the item's name.
  const isSize =
    typeof line.quantity === 'number' &&
    wholeTextMatches.isCertain &&
    (line.unit || !/^\d/.test(line.text));
  return isSize
    ? { text: line.text, name: line.text, ...wholeTextMatches }
    : { ...line, ...matches };
}

function askWhichItem(
  candidates: StockItem[],
  slotName: string,
): CommandResult {
  const listedItems = candidates.slice(0, MAX_LISTED_COUNT);
  const choices = listedItems.map(({ id, name, sku }) => ({
    value: id,
    label: listedItems.some(other => other.id !== id && other.name === name)
      ? `${name} (${sku})`
      : name,
  }));
  return {
    replyId:
      candidates.length > MAX_LISTED_COUNT
        ? 'stockMoves.askWhichOfMany'
        : 'stockMoves.askWhich',
    values: {
      count: String(candidates.length),
      items: formatList(
        choices.map(({ label }) => label),
        'or',
      ),
    },
    question: { slotName, answers: choices },
  };
}

function findQuantity(
  { quantity, unit }: GoodsLine,
  item: StockItem,
  answer: string | undefined,
): number | undefined {
  if (answer) {
    return Number(answer);
  }
  if (quantity === 'all') {
    return item.qty;
  }
  return !unit || isSameUnit(unit, item.unit) || isUnitInName(unit, item.name)
    ? quantity
    : undefined;
}

/** Returns the move for the line at `index`, or the question or refusal that stands in its way. */
export function planMove(
  line: MatchedLine,
  index: number,
  { kind, needsConfirmation, slots }: MoveRequest,
  turn: CommandTurn,
): PlannedMove | CommandResult {
  const {
    [`item${index}`]: itemId,
    [`quantity${index}`]: quantityAnswer,
    [`confirmation${index}`]: confirmation,
  } = slots;
  const candidates = line.candidates.filter(
    ({ id }) => !itemId || id === itemId,
  );
  const [item] = candidates;
  if (!item) {
    return {
      replyId: 'stockMoves.notFound',
      values: { query: line.name || line.text },
      cards: [INVENTORY_CARD],
    };
  }
  if (candidates.length > 1) {
    return askWhichItem(candidates, `item${index}`);
  }
  const quantity = findQuantity(line, item, quantityAnswer);
  if (
    quantity === undefined ||
    !Number.isSafeInteger(quantity) ||
    quantity < 1
  ) {
    return {
      replyId:
        quantity === undefined
          ? 'stockMoves.askQuantity'
          : 'stockMoves.invalidQuantity',
      values: { item: item.name, units: pluralizeUnit(item.unit || 'unit') },
      question: { slotName: `quantity${index}`, answers: 'number' },
    };
  }
  const values = {
    item: item.name,
    quantity: formatQuantity(quantity, item.unit),
    balance: formatQuantity(item.qty, item.unit),
  };
  if (kind === 'out' && quantity > item.qty) {
    return {
      replyId: 'stockMoves.insufficient',
      values,
      cards: [createItemCard(item, turn)],
    };
  }
  const isUnsure =
    needsConfirmation || line.quantity === 'all' || !(line.isCertain || itemId);
  if (isUnsure && !confirmation) {
    const replyId =
      kind === 'in' ? 'stockMoves.confirmIn' : 'stockMoves.confirmOut';
    return {
      replyId,
      values,
      question: createConfirmation(`confirmation${index}`),
    };
  }
  return { item, quantity };
}
