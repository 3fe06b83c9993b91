import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/apiErrors';
import { useStores } from '../../storage/StoresContext';
import { useMembership, useOutboxSender } from '../members';
import { createMessageOutbox } from './messageOutbox';
import { sendMessage } from './queries/messages';
import { useLiveUpdates } from './useLiveUpdates';

/** Does nothing on a phone that has never joined. */
export function ConnectTask(): ReactNode {
  return useMembership() && <MessageExchange />;
}

function MessageExchange(): null {
  const { t } = useTranslation('connect');
  const stores = useStores();
  const queryClient = useQueryClient();
  useLiveUpdates();
  useOutboxSender(createMessageOutbox, {
    sendItem: message =>
      sendMessage(stores, queryClient, message).catch(ignoreDeletedThread),
    refusalMessage: t('thread.refused'),
  });
  return null;
}

/** Drops a message whose thread was deleted with a member, because no screen could show it. */
function ignoreDeletedThread(error: unknown): void {
  if (!isRefusal(error, 'not_found')) {
    throw error;
  }
}
