import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../storage/StoresContext';
import { useMembership, useOutboxSender } from '../members';
import { createPostOutbox } from './postOutbox';
import { sendPost } from './sendPost';

/** Does nothing on a phone that has never joined. */
export function ForumTask(): ReactNode {
  return useMembership() && <PostSender />;
}

function PostSender(): null {
  const { t } = useTranslation('forum');
  const stores = useStores();
  const queryClient = useQueryClient();
  useOutboxSender(createPostOutbox, {
    sendItem: post => sendPost(stores, queryClient, post),
    refusalMessage: t('queue.refused'),
  });
  return null;
}
