import type { StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../storage/stores';
import { useAppStore } from '../../storage/StoresContext';
import { createOutbox, listUnsentItems, type Outbox } from '../members';
import {
  queuedMessageCollection,
  type ConnectMessage,
  type QueuedMessage,
} from './schemas';

export function createMessageOutbox(
  stores: Stores,
): StoreApi<Outbox<QueuedMessage>> {
  return createOutbox(stores, queuedMessageCollection);
}

/** Returns a thread's queued messages, oldest first, without those among `sentMessages`. */
export function useQueuedMessages(
  requestId: string,
  sentMessages?: ConnectMessage[],
): QueuedMessage[] {
  const messages = useAppStore(createMessageOutbox, state => state.records);
  return listUnsentItems(messages, sentMessages).filter(
    message => message.requestId === requestId,
  );
}
