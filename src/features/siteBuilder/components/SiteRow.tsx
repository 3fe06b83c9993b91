import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRelativeDay } from '../../../i18n/formatters';
import type { Publication, SiteProject } from '../schemas';
import { PublicationBadge } from './PublicationBadge';
import { SiteThumbnail } from './SiteThumbnail';

interface SiteRowProps {
  site: SiteProject;
  publication: Publication | undefined;
  onDelete(): void;
}

export function SiteRow({
  site,
  publication,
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
      endContent={publication && <PublicationBadge publication={publication} />}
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
