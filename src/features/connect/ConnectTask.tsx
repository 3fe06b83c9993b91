import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
    sendItem: message => sendMessage(stores, queryClient, message),
    refusalMessage: t('thread.refused'),
  });
  return null;
}
