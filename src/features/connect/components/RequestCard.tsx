import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { formatTimestamp } from '../../../i18n/formatters';
import { useMember } from '../../members';
import { getOtherNickname } from '../getOtherNickname';
import type { ConnectRequest } from '../schemas';
import { StatusBadge } from './StatusBadge';

/** A request's status and the message that the student sent with it. */
export function RequestCard({
  request,
}: {
  request: ConnectRequest;
}): ReactNode {
  const { t } = useTranslation('connect');
  const isOwn = useMember().id === request.studentId;
  return (
    <Card>
      <Row gap={8}>
        <Column isExpanded>
          <AppText variant="labelStrong">
            {isOwn
              ? t('request.own')
              : t('request.from', { nickname: getOtherNickname(request) })}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            {formatTimestamp(request.createdAt)}
          </AppText>
        </Column>
        <StatusBadge status={request.status} />
      </Row>
      {request.message !== '' && (
        <AppText selectable color="textSecondary">
          {request.message}
        </AppText>
      )}
    </Card>
  );
}
