import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SearchEntry, SearchSection } from './findSearchSections';

const COLLAPSED_ENTRY_COUNT = 4;

type ResultRow =
  | { type: 'heading' | 'showAll'; section: SearchSection }
  | { type: 'entry'; entry: SearchEntry };

interface SearchResultListProps {
  sections: SearchSection[];
  emptyState: ReactNode;
}

export function SearchResultList({
  sections,
  emptyState,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);

  function renderRow(row: ResultRow): ReactElement {
    if (row.type === 'entry') {
      const { title, subtitle, tile, openResult } = row.entry;
      return (
        <ListRow
          hasChevron
          title={title}
          subtitle={subtitle}
          startContent={<IconTile icon={tile.icon} tone={tile.tone} />}
          onPress={() => openResult(navigation)}
        />
      );
    }
    const { title, entries } = row.section;
    return row.type === 'heading' ? (
      <SectionHeading isInList title={title} />
    ) : (
      <ListRow
        title={t('search.showAll', { resultCount: entries.length })}
        startContent={<IconTile icon="ellipsis-horizontal" />}
        onPress={() => setExpandedTitles([...expandedTitles, title])}
      />
    );
  }

  return (
    <ScreenList
      data={sections.flatMap(section =>
        listRows(section, expandedTitles.includes(section.title)),
      )}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={<>{emptyState}</>}
    />
  );
}

function listRows(section: SearchSection, isExpanded: boolean): ResultRow[] {
  // A "Show all" row is not worth replacing a single entry.
  const isCollapsed =
    !isExpanded && section.entries.length > COLLAPSED_ENTRY_COUNT + 1;
  const entries = isCollapsed
    ? section.entries.slice(0, COLLAPSED_ENTRY_COUNT)
    : section.entries;
  const rows: ResultRow[] = [
    { type: 'heading', section },
    ...entries.map(entry => ({ type: 'entry' as const, entry })),
  ];
  return isCollapsed ? [...rows, { type: 'showAll', section }] : rows;
}
