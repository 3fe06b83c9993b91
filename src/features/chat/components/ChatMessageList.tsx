import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { DirectionView } from '../../../components/DirectionView';
import { MessageBubble } from '../../../components/MessageBubble';
import { MessageList } from '../../../components/MessageList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import type { ChatMessage } from '../schemas';
import { createThreadStore } from '../threadStore';
import { RecordCard } from './RecordCard';
import { ReplyStatus } from './ReplyStatus';

export function ChatMessageList({
  composerHeight,
}: {
  composerHeight: number;
}): ReactNode {
  const { thread, messages, loadOlderMessages } = useAppStore(
    createThreadStore,
    state => state,
  );
  const loadOlderAction = useAsyncAction(loadOlderMessages);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [thread.messageCount]);

  return (
    <MessageList
      ref={listRef}
      data={messages}
      composerHeight={composerHeight}
      renderItem={({ item }) => <ChatMessageRow message={item} />}
      ListHeaderComponent={ReplyStatus}
      onEndReached={() => loadOlderAction.run()}
    />
  );
}

const ChatMessageRow = memo(function ChatMessageRow({
  message,
}: {
  message: ChatMessage;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const botName =
    message.source === 'ai' ? t('enhanced.senderName') : t('common:appName');
  return (
    <View>
      <DirectionView>
        <MessageBubble
          text={message.text}
          senderName={message.role === 'bot' ? botName : undefined}
        />
      </DirectionView>
      {message.cards?.map((card, index) => (
        <RecordCard key={index} card={card} />
      ))}
    </View>
  );
});
