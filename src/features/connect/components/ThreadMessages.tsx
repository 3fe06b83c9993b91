import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type FlatList } from 'react-native';
import { MessageList } from '../../../components/MessageList';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import { GUTTER } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import {
  hasFailure,
  ResourceNotice,
  ShowMoreButton,
  type PagedResource,
} from '../../members';
import { getOtherNickname } from '../getOtherNickname';
import { useQueuedMessages } from '../messageOutbox';
import type { ConnectMessage, ConnectRequest } from '../schemas';
import { buildThreadRows, type ThreadRow } from '../threadRows';
import { QueuedMessageRow, SentMessageRow } from './MessageRows';
import { RequestCard } from './RequestCard';

interface ThreadMessagesProps {
  request: ConnectRequest;
  messages: PagedResource<ConnectMessage>;
  composerHeight: number;
}

export function ThreadMessages({
  request,
  messages,
  composerHeight,
}: ThreadMessagesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const queuedMessages = useQueuedMessages(request.id, messages.value);
  const newestQueuedId = queuedMessages.at(-1)?.id;
  const isLoading = !messages.value && !hasFailure(messages);

  useEffect(() => {
    if (newestQueuedId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestQueuedId]);

  // The list is inverted, so its header is at the bottom.
  return (
    <MessageList
      ref={listRef}
      data={buildThreadRows(queuedMessages, messages.value ?? [])}
      composerHeight={composerHeight}
      renderItem={({ item }) =>
        item.kind === 'queued' ? (
          <QueuedMessageRow message={item.message} />
        ) : (
          <SentMessageRow
            message={item.message}
            otherNickname={getOtherNickname(request)}
            startsDay={item.startsDay}
          />
        )
      }
      ListHeaderComponent={
        <Column gap={8} style={styles.notices}>
          <ThreadStatusNotice request={request} />
          {hasFailure(messages) && <ResourceNotice resource={messages} />}
        </Column>
      }
      ListFooterComponent={
        <Column gap={GUTTER}>
          {messages.hasNextPage ? (
            <ShowMoreButton resource={messages} />
          ) : (
            request.studentId !== null && <RequestCard request={request} />
          )}
          {isLoading && (
            <ActivityIndicator
              aria-label={t('loading')}
              color={colors.textMuted}
            />
          )}
        </Column>
      }
      onEndReachedThreshold={0.5}
      onEndReached={messages.error ? undefined : messages.loadNextPage}
    />
  );
}

/** Says why a thread takes no messages. */
function ThreadStatusNotice({
  request: { status, otherMember, instructorId },
}: {
  request: ConnectRequest;
}): ReactNode {
  const { t } = useTranslation('connect');
  if (status === 'pending') {
    return (
      otherMember?.id === instructorId && (
        <Notice
          icon="time-outline"
          message={t('thread.pending', { nickname: otherMember.nickname })}
        />
      )
    );
  }
  return (
    status !== 'accepted' && (
      <Notice icon="lock-closed-outline" message={t(`thread.${status}`)} />
    )
  );
}

const styles = StyleSheet.create({ notices: { paddingTop: 8 } });
