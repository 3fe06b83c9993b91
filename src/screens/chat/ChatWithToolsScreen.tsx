import { useMemo, type ReactNode } from 'react';
import {
  ChatHostContext,
  ChatScreen,
  type ChatHost,
} from '../../features/chat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../storage/StoresContext';
import { createChatTools } from './chatTools';
import { openCard } from './openCard';

/** Connects the chat to the features that it operates, none of which it may import. */
export function ChatWithToolsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const stores = useStores();
  const host = useMemo(
    (): ChatHost => ({
      tools: createChatTools(stores),
      openCard: card => openCard(navigation, card),
    }),
    [stores, navigation],
  );
  return (
    <ChatHostContext value={host}>
      <ChatScreen />
    </ChatHostContext>
  );
}
