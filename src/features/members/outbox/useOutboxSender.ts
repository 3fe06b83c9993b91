import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../../components/ToastProvider';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import type { StoreFactory } from '../../../storage/stores';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { useMembership } from '../membershipStore';
import { getRetryDelayMs } from '../retryDelay';
import type { OutboxItem } from '../schemas';
import { useIsForeground } from '../useIsForeground';
import { sortByPosition, type Outbox } from './outboxStore';

interface OutboxSenderOptions<Item> {
  sendItem(item: Item): Promise<void>;
  /** The toast for a refusal, which can arrive while any screen is open. */
  refusalMessage: string;
}

/** Sends an outbox's items one at a time, in order, while the phone is online and the membership is active. */
export function useOutboxSender<Item extends OutboxItem>(
  factory: StoreFactory<Outbox<Item>>,
  { sendItem, refusalMessage }: OutboxSenderOptions<Item>,
): void {
  useLoadState(factory);
  const {
    records,
    sendingId,
    failureCount,
    attemptDelivery,
    discardItem,
    resetBackoff,
  } = useAppStore(factory, state => state);
  const { showToast, showError } = useToast();
  const status = useMembership()?.status;
  const isForeground = useIsForeground();
  const canSend = useIsOnline() && status === 'active';
  const nextItem = sortByPosition(records).find(item => item.refusal === null);

  const deliverItem = useEffectEvent(async (item: Item) => {
    if ((await attemptDelivery(item, sendItem)) === 'refused') {
      showToast(refusalMessage);
    }
  });

  useEffect(resetBackoff, [resetBackoff, canSend, isForeground]);

  useEffect(() => {
    if (!canSend || !nextItem || sendingId !== null) {
      return undefined;
    }
    const timer = setTimeout(
      () => deliverItem(nextItem),
      getRetryDelayMs(failureCount),
    );
    return () => clearTimeout(timer);
  }, [canSend, nextItem, sendingId, failureCount]);

  // A later membership must not publish what the deleted one wrote.
  useEffect(() => {
    if (status === 'deleted' && records[0]) {
      discardItem(records[0]).catch(showError);
    }
  }, [status, records, discardItem, showError]);
}
