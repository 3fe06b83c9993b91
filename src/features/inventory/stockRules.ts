import { i18n } from '../../i18n/i18n';
import { getCalendarDate } from '../../utils/calendarDate';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_QUANTITY } from './inputSchemas';
import { addMovement, subtractMovement } from './movement';
import type { InventoryItem, ItemDetails, StockMove } from './schemas';

const REVERSE_KINDS = { in: 'out', out: 'in', adjust: 'adjust' } as const;
const REVERSE_DIRECTIONS = {
  increase: 'decrease',
  decrease: 'increase',
} as const;

type MoveContent = Pick<
  StockMove,
  'kind' | 'direction' | 'qty' | 'note' | 'status'
>;

/** An item's next state, and the moves that must be stored in one transaction with it. */
export interface ItemChange {
  item: InventoryItem;
  move?: StockMove;
  undoneMove?: StockMove;
}

export function isLowStock({ qty, reorderLevel }: InventoryItem): boolean {
  return qty <= reorderLevel;
}

export function getSignedQuantity({
  kind,
  direction,
  qty,
}: MoveContent): number {
  return kind === 'out' || direction === 'decrease' ? -qty : qty;
}

/** Every change of quantity passes through here. Throws a `UserFacingError` when the move is refused. */
export function appendMove(
  item: InventoryItem,
  content: MoveContent,
): ItemChange & { move: StockMove } {
  const now = new Date();
  const move: StockMove = {
    ...content,
    id: createId(),
    itemId: item.id,
    sequence: item.moveCount,
    balance: item.qty + getSignedQuantity(content),
    createdAt: now.toISOString(),
    date: getCalendarDate(now),
  };
  assertValidMove(move, item.qty);
  return {
    move,
    item: {
      ...item,
      qty: move.balance,
      moveCount: item.moveCount + 1,
      recentMovement: addMovement(item.recentMovement, move),
    },
  };
}

export function createItem(
  details: ItemDetails,
  openingQty: number,
): ItemChange {
  const item = {
    ...details,
    id: createId(),
    qty: 0,
    moveCount: 0,
    recentMovement: [],
  };
  return openingQty === 0
    ? { item }
    : appendMove(item, {
        kind: 'in',
        qty: openingQty,
        note: '',
        status: 'opening',
      });
}

/** Adjusts the quantity to `countedQty`. A count that matches records no move. */
export function applyCount(
  item: InventoryItem,
  countedQty: number,
  note: string,
): ItemChange {
  if (countedQty === item.qty) {
    return { item };
  }
  return appendMove(item, {
    kind: 'adjust',
    direction: countedQty > item.qty ? 'increase' : 'decrease',
    qty: Math.abs(countedQty - item.qty),
    note,
    status: 'regular',
  });
}

export function reverseMove(item: InventoryItem, move: StockMove): ItemChange {
  const recentMovement = subtractMovement(item.recentMovement, move);
  const reversal: MoveContent = {
    kind: REVERSE_KINDS[move.kind],
    direction: move.direction && REVERSE_DIRECTIONS[move.direction],
    qty: move.qty,
    note: '',
    status: 'reversal',
  };
  return {
    ...appendMove({ ...item, recentMovement }, reversal),
    undoneMove: { ...move, status: 'undone' },
  };
}

function assertValidMove(
  { qty, balance }: StockMove,
  availableQty: number,
): void {
  if (!Number.isInteger(qty)) {
    throw new UserFacingError(i18n.t('inventory:errors.notWhole'));
  }
  if (qty <= 0) {
    throw new UserFacingError(i18n.t('inventory:errors.notPositive'));
  }
  if (balance < 0) {
    throw new UserFacingError(
      availableQty === 0
        ? i18n.t('inventory:errors.noStock')
        : i18n.t('inventory:errors.insufficientStock', { qty: availableQty }),
    );
  }
  if (balance > MAX_QUANTITY) {
    throw new UserFacingError(
      i18n.t('inventory:errors.stockTooLarge', { limit: MAX_QUANTITY }),
    );
  }
}
