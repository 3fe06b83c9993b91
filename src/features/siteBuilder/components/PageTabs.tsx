import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import type { SiteProject } from '../schemas';
import { PageTitleSheet } from './PageTitleSheet';

interface PageTabsProps {
  site: SiteProject;
  selectedPageId: string;
  onSelect(pageId: string): void;
}

export function PageTabs({
  site,
  selectedPageId,
  onSelect,
}: PageTabsProps): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ChipRow>
      {site.pages.map(({ id, title }) => (
        <Chip
          key={id}
          label={title}
          isSelected={id === selectedPageId}
          onPress={() => onSelect(id)}
        />
      ))}
      <Chip
        icon="add"
        label={t('page.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <PageTitleSheet
          siteId={site.id}
          onAdded={onSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ChipRow>
  );
}
