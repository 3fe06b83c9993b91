import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createResponder,
  type Reply,
} from '../../../../webScripts/chatbotWidget/responder';
import { Chip, ChipRow } from '../../../components/Chip';
import { Composer } from '../../../components/Composer';
import { MessageBubble } from '../../../components/MessageBubble';
import { MessageList } from '../../../components/MessageList';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { SiteLoader } from '../components/SiteLoader';
import { getWidgetText } from '../rendering/renderSite';
import { MAX_QUESTION_LENGTH, type SiteProject } from '../schemas';

interface Message extends Reply {
  isQuestion?: boolean;
}

export function ChatbotTestScreen({
  route,
}: RouteProps<'SiteChatbotTest'>): ReactNode {
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => <Conversation site={site} />}
    </SiteLoader>
  );
}

/** Replies with the same responder as the published widget. */
function Conversation({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const getReply = useMemo(
    () => createResponder(site.botPairs, getWidgetText(site)),
    [site],
  );
  const [messages, setMessages] = useState<Message[]>(() => [getReply('')]);
  const [composerHeight, setComposerHeight] = useState(0);

  async function askQuestion(text: string): Promise<void> {
    setMessages(current => [
      getReply(text),
      { text, suggestions: [], isQuestion: true },
      ...current,
    ]);
  }

  return (
    <Screen
      title={t('chatbot.tryTitle')}
      footer={
        <Composer
          label={t('chatbot.tryInput')}
          maxLength={MAX_QUESTION_LENGTH}
          onSend={askQuestion}
          onHeightChange={setComposerHeight}
        >
          <ChipRow>
            {messages[0]?.suggestions.map((question, index) => (
              <Chip
                key={index}
                label={question}
                onPress={() => askQuestion(question)}
              />
            ))}
          </ChipRow>
        </Composer>
      }
    >
      <MessageList
        data={messages}
        composerHeight={composerHeight}
        keyExtractor={(_message, index) => String(messages.length - index)}
        renderItem={({ item }) => (
          <MessageBubble
            text={item.text}
            senderName={
              item.isQuestion ? undefined : (item.matchedQuestion ?? site.name)
            }
          />
        )}
      />
    </Screen>
  );
}
