import type { StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../storage/stores';
import { createOutbox, type Outbox } from '../members';
import { queuedPostCollection, type QueuedPost } from './schemas';

export function createPostOutbox(stores: Stores): StoreApi<Outbox<QueuedPost>> {
  return createOutbox(stores, queuedPostCollection);
}
