import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../../components/Composer';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { ChatGreeting } from '../components/ChatGreeting';
import { ChatMessageList } from '../components/ChatMessageList';
import { ChatTitle } from '../components/ChatTitle';
import { ReplySuggestions } from '../components/ReplySuggestions';
import { createReplyStore } from '../replyStore';
import { MAX_MESSAGE_LENGTH } from '../schemas';
import { createThreadStore } from '../threadStore';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const { showToast, hideToast } = useToast();
  const loadState = useLoadState(createThreadStore);
  const { messages, startNewThread, restoreThread } = useAppStore(
    createThreadStore,
    state => state,
  );
  const { sendMessage, answerLastMessage } = useAppStore(
    createReplyStore,
    state => state,
  );
  const [composerHeight, setComposerHeight] = useState(0);
  useEffect(answerLastMessage, [answerLastMessage, loadState.status]);

  const newChatAction = useAsyncAction(async () => {
    const deletedThread = await startNewThread();
    showToast(t('chatDeleted'), {
      onUndo: () => restoreThread(deletedThread).then(answerLastMessage),
    });
  });

  function handleSend(text: string): Promise<void> {
    // Undo of New chat would replace the thread that this message starts.
    hideToast();
    return sendMessage(text);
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
