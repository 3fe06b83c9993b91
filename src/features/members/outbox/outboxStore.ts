import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiRefusalError } from '../../../api/apiErrors';
import type { ApiErrorCode } from '../../../api/apiTypes';
import { i18n } from '../../../i18n/i18n';
import type { Collection } from '../../../storage/collection';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../../storage/recordListSlice';
import type { Stores } from '../../../storage/stores';
import { createId } from '../../../utils/createId';
import { UserFacingError } from '../../../utils/UserFacingError';
import type { OutboxItem } from '../schemas';

const MAX_OUTBOX_ITEM_COUNT = 100;
/** Refusals that concern the server or the sender, after which the same item can succeed. */
const TEMPORARY_REFUSAL_CODES: ApiErrorCode[] = [
  'database_unavailable',
  'invalid_credentials',
  'rate_limited',
];

/** The conditional type applies `Omit` to each member of a union. */
type OutboxContent<Item> = Item extends OutboxItem
  ? Omit<Item, keyof OutboxItem>
  : never;

/** A stored queue of items to send. An item stays until the server confirms it or the user discards it. */
export interface Outbox<Item extends OutboxItem> extends RecordListSlice<Item> {
  sendingId: string | null;
  /** Consecutive attempts that failed for a temporary reason. */
  failureCount: number;
  lastError: unknown;
  addItem(content: OutboxContent<Item>): Promise<void>;
  /** Clears the item's refusal and the backoff. */
  retryItem(id: string): Promise<void>;
  discardItem(item: Item): Promise<void>;
  resetBackoff(): void;
  /** Makes one attempt with `sendItem`, and records its outcome. Never rejects. */
  attemptDelivery(
    item: Item,
    sendItem: (item: Item) => Promise<void>,
  ): Promise<'sent' | 'refused' | 'failed'>;
}

export function createOutbox<Item extends OutboxItem>(
  { records, storedFiles }: Stores,
  collection: Collection<Item>,
): StoreApi<Outbox<Item>> {
  return createStore<Outbox<Item>>((setState, getState) => ({
    ...createRecordListSlice(records, collection, setState, getState),
    sendingId: null,
    failureCount: 0,
    lastError: null,

    async addItem(content) {
      await getState().ensureLoaded();
      const positions = getState().records.map(item => item.position);
      if (positions.length >= MAX_OUTBOX_ITEM_COUNT) {
        throw new UserFacingError(
          i18n.t('members:outbox.full', { limit: MAX_OUTBOX_ITEM_COUNT }),
        );
      }
      const position = Math.max(0, ...positions) + 1;
      await getState().saveRecord(
        collection.schema.parse({
          ...content,
          id: createId(),
          position,
          refusal: null,
        }),
      );
      getState().resetBackoff();
    },
    async retryItem(id) {
      await getState().updateRecord(id, item => ({ ...item, refusal: null }));
      getState().resetBackoff();
    },
    async discardItem(item) {
      await getState().deleteRecord(item.id);
      for (const fileName of collection.listFileNames?.(item) ?? []) {
        await storedFiles.deleteFile(fileName);
      }
    },
    resetBackoff: () => setState({ failureCount: 0, lastError: null }),

    async attemptDelivery(item, sendItem) {
      const { discardItem, resetBackoff, updateRecord } = getState();
      setState({ sendingId: item.id });
      try {
        const refusal = await sendItem(item).then(() => null, getFinalRefusal);
        await (refusal
          ? updateRecord(item.id, current => ({ ...current, refusal }))
          : discardItem(item));
        resetBackoff();
        return refusal ? 'refused' : 'sent';
      } catch (lastError) {
        setState({ failureCount: getState().failureCount + 1, lastError });
        return 'failed';
      } finally {
        setState({ sendingId: null });
      }
    },
  }));
}

export function sortByPosition<Item extends OutboxItem>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.position - second.position);
}

/** Returns `items` in sending order, without those that the server already lists, as it does after a lost response. */
export function listUnsentItems<Item extends OutboxItem>(
  items: Item[],
  serverItems: { id: string }[] = [],
): Item[] {
  const sentIds = new Set(serverItems.map(({ id }) => id));
  return sortByPosition(items.filter(({ id }) => !sentIds.has(id)));
}

/** Rethrows an `error` that is temporary. */
function getFinalRefusal(error: unknown): OutboxItem['refusal'] {
  if (
    error instanceof ApiRefusalError &&
    !TEMPORARY_REFUSAL_CODES.some(code => code === error.code)
  ) {
    return { code: error.code, message: error.message };
  }
  throw error;
}
