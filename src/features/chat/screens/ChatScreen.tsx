import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../../components/Composer';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { useChatHost } from '../ChatHostContext';
import { ChatGreeting } from '../components/ChatGreeting';
import { ChatMessageList } from '../components/ChatMessageList';
import { ChatTitle } from '../components/ChatTitle';
import { ReplySuggestions } from '../components/ReplySuggestions';
import { createReplyStore } from '../replyStore';
import { MAX_MESSAGE_LENGTH } from '../schemas';
import { createThreadStore } from '../threadStore';
import { useIsUploadAllowed } from '../useEnhancedReplies';
import { useReplyAnnouncements } from '../useReplyAnnouncements';

/** Lets the screen draw before the engine's content is loaded. */
const ENGINE_PREPARATION_DELAY_MS = 50;

export function ChatScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const { showToast, hideToast } = useToast();
  const { tools } = useChatHost();
  const isUploadAllowed = useIsUploadAllowed();
  const loadState = useLoadState(createThreadStore);
  const { messages, startNewThread, restoreThread } = useAppStore(
    createThreadStore,
    state => state,
  );
  const { prepareEngine, sendMessage, answerLastMessage } = useAppStore(
    createReplyStore,
    state => state,
  );
  const [composerHeight, setComposerHeight] = useState(0);
  useReplyAnnouncements();
  useEffect(
    () => answerLastMessage(tools),
    [answerLastMessage, tools, loadState.status],
  );
  useEffect(() => {
    const timer = setTimeout(
      () => prepareEngine(tools),
      ENGINE_PREPARATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [prepareEngine, tools]);

  const newChatAction = useAsyncAction(async () => {
    const deletedThread = await startNewThread();
    showToast(t('chatDeleted'), {
      onUndo: () =>
        restoreThread(deletedThread).then(() => answerLastMessage(tools)),
    });
  });

  function handleSend(text: string): Promise<void> {
    // Undo of New chat would replace the thread that this message starts.
    hideToast();
    return sendMessage(text, tools, isUploadAllowed);
  }
  const suggestionAction = useAsyncAction(handleSend);

  return (
    <Screen
      title={<ChatTitle />}
      loadState={loadState}
      actions={[
        {
          icon: 'create-outline',
          label: t('newChat'),
          isDisabled: messages.length === 0,
          onPress: newChatAction.run,
        },
      ]}
      footer={
        <Composer
          label={t('message')}
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={handleSend}
          onHeightChange={setComposerHeight}
        >
          <ReplySuggestions
            suggestions={messages[0]?.suggestions}
            onSelect={suggestionAction.run}
          />
        </Composer>
      }
    >
      {messages.length === 0 ? (
        <ChatGreeting onSelect={suggestionAction.run} />
      ) : (
        <ChatMessageList composerHeight={composerHeight} />
      )}
    </Screen>
  );
}
