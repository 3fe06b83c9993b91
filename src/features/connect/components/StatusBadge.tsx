import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { ConnectRequest } from '../schemas';

const STATUS_TONES = {
  pending: 'web',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
} as const;

export function StatusBadge({
  status,
}: Pick<ConnectRequest, 'status'>): ReactNode {
  const { t } = useTranslation('connect');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
