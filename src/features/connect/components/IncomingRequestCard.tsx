import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { formatTimestamp } from '../../../i18n/formatters';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/layout';
import { Avatar } from '../../members';
import { getOtherNickname } from '../getOtherNickname';
import type { ConnectRequest } from '../schemas';
import { useOpenThread } from '../useOpenThread';
import { AnswerButtons } from './AnswerButtons';

/** A pending request in the instructor's inbox. Accepting it opens its thread. */
export function IncomingRequestCard({
  request,
}: {
  request: ConnectRequest;
}): ReactNode {
  const openThread = useOpenThread();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openThread(request)} style={styles.summary}>
        <Row gap={12}>
          <Avatar member={request.otherMember} />
          <Column isExpanded>
            <AppText variant="bodyStrong">{getOtherNickname(request)}</AppText>
            <AppText variant="metadata" color="textMuted">
              {formatTimestamp(request.createdAt)}
            </AppText>
          </Column>
        </Row>
        {request.message !== '' && (
          <AppText color="textSecondary" numberOfLines={4}>
            {request.message}
          </AppText>
        )}
      </Touchable>
      <Row gap={8}>
        <AnswerButtons
          size="small"
          requestId={request.id}
          onAccepted={openThread}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: GUTTER, marginTop: 8 },
  summary: { gap: 8, minHeight: MIN_TARGET_SIZE },
});
