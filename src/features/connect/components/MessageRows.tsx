import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MessageBubble } from '../../../components/MessageBubble';
import { Row } from '../../../components/Stack';
import { formatRelativeDay, formatTime } from '../../../i18n/formatters';
import { useAppStore } from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { DeliveryStatus, listUnsentItems, useMember } from '../../members';
import { createMessageOutbox } from '../messageOutbox';
import type { ConnectMessage, QueuedMessage } from '../schemas';

interface SentMessageRowProps {
  message: ConnectMessage;
  otherNickname: string;
  startsDay: boolean;
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  otherNickname,
  startsDay,
}: SentMessageRowProps): ReactNode {
  const isReceived = message.senderId !== useMember().id;
  const date = new Date(message.createdAt);
  return (
    <View>
      {startsDay && (
        <AppText
          isCentered
          variant="tileLabel"
          color="textMuted"
          style={styles.day}
        >
          {formatRelativeDay(date)}
        </AppText>
      )}
      {isReceived ? (
        <MessageBubble
          text={message.text}
          senderName={`${otherNickname} · ${formatTime(date)}`}
        />
      ) : (
        <>
          <MessageBubble text={message.text} />
          <Row gap={3} style={styles.receipt}>
            <AppText variant="metadata" color="textMuted">
              {formatTime(date)}
            </AppText>
            <Icon name="checkmark" size={14} color="textMuted" />
          </Row>
        </>
      )}
    </View>
  );
});

export function QueuedMessageRow({
  message,
}: {
  message: QueuedMessage;
}): ReactNode {
  return (
    <View>
      <MessageBubble text={message.text} />
      <DeliveryStatus
        outboxFactory={createMessageOutbox}
        item={message}
        text={message.text}
        alignment="flex-end"
      />
    </View>
  );
}

/** The queued messages whose thread the server no longer has, so that no conversation can show them. */
export function OrphanedMessages(): ReactNode {
  const messages = useAppStore(createMessageOutbox, state => state.records);
  return listUnsentItems(messages)
    .filter(({ refusal }) => refusal?.code === 'not_found')
    .map(message => (
      <View key={message.id} style={styles.orphan}>
        <QueuedMessageRow message={message} />
      </View>
    ));
}

const styles = StyleSheet.create({
  day: { paddingTop: 14, paddingBottom: 4 },
  orphan: { paddingHorizontal: GUTTER },
  receipt: { alignSelf: 'flex-end', marginTop: -4 },
});
