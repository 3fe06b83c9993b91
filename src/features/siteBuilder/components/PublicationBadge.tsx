import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { isConfirmedPublication, type Publication } from '../schemas';

export function PublicationBadge({
  publication,
}: {
  publication: Publication;
}): ReactNode {
  const { t } = useTranslation('siteBuilder');
  return isConfirmedPublication(publication) ? (
    <Badge tone="success" label={t('publish.online')} />
  ) : (
    <Badge tone="web" label={t('publish.unconfirmed')} />
  );
}
