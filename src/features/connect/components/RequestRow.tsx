import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { CountBadge } from '../../../components/CountBadge';
import { ListRow } from '../../../components/ListRow';
import { Column, Row } from '../../../components/Stack';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { Avatar, formatActivityTime, useMember } from '../../members';
import { getOtherNickname } from '../getOtherNickname';
import { useQueuedMessages } from '../messageOutbox';
import type { ConnectRequest } from '../schemas';
import { useOpenThread } from '../useOpenThread';
import { StatusBadge } from './StatusBadge';

export function RequestRow({
  request,
}: {
  request: ConnectRequest;
}): ReactNode {
  const { t } = useTranslation('connect');
  const memberId = useMember().id;
  const openThread = useOpenThread();
  const hasUnsentMessage = useQueuedMessages(request.id).length > 0;
  const { otherMember, lastMessage, unreadCount, status } = request;
  const text = (lastMessage?.text ?? request.message).replace(/\s+/g, ' ');
  const isOwnText = (lastMessage?.senderId ?? request.studentId) === memberId;
  return (
    <ListRow
      title={getOtherNickname(request)}
      titleStyle={unreadCount > 0 && TEXT_VARIANTS.bodyStrong}
      subtitle={
        isOwnText && text !== '' ? t('request.ownPreview', { text }) : text
      }
      startContent={<Avatar member={otherMember} />}
      endContent={
        <Column gap={4} style={styles.end}>
          <AppText variant="metadata" color="textMuted">
            {formatActivityTime(request.updatedAt)}
          </AppText>
          {status !== 'accepted' && <StatusBadge status={status} />}
          <Row gap={6}>
            {hasUnsentMessage && (
              <Badge tone="web" label={t('request.unsent')} />
            )}
            {unreadCount > 0 && (
              <View
                accessible
                role="img"
                aria-label={t('request.unread', { unreadCount })}
              >
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      }
      onPress={() => openThread(request)}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
