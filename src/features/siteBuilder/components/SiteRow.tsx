import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRelativeDay } from '../../../i18n/formatters';
import type { SiteProject } from '../schemas';
import { SiteThumbnail } from './SiteThumbnail';

interface SiteRowProps {
  site: SiteProject;
  isPublished: boolean;
  onDelete(): void;
}

export function SiteRow({
  site,
  isPublished,
  onDelete,
}: SiteRowProps): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const navigation = useAppNavigation();
  return (
    <ListRow
      key={site.id}
      hasChevron
      title={site.name}
      subtitle={`${t('pageCount', { count: site.pages.length })} · ${formatRelativeDay(new Date(site.updatedAt))}`}
      startContent={<SiteThumbnail appearance={site} width={56} />}
      endContent={
        isPublished && <Badge tone="success" label={t('publish.online')} />
      }
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: onDelete,
        },
      ]}
      onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
    />
  );
}
