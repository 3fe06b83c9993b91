import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MessageBubble } from '../../../components/MessageBubble';
import { Row } from '../../../components/Stack';
import { formatRelativeDay, formatTime } from '../../../i18n/formatters';
import { DeliveryStatus, type MemberSummary } from '../../members';
import { createMessageOutbox } from '../messageOutbox';
import type { ConnectMessage, QueuedMessage } from '../schemas';

interface SentMessageRowProps {
  message: ConnectMessage;
  otherMember: MemberSummary;
  startsDay: boolean;
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  otherMember,
  startsDay,
}: SentMessageRowProps): ReactNode {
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
      {message.senderId === otherMember.id ? (
        <MessageBubble
          text={message.text}
          senderName={`${otherMember.nickname} · ${formatTime(date)}`}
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

const styles = StyleSheet.create({
  day: { paddingTop: 14, paddingBottom: 4 },
  receipt: { alignSelf: 'flex-end', marginTop: -4 },
});
