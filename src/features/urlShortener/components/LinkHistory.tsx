import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NoResultsState } from '../../../components/NoResultsState';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { useUndoableDelete } from '../../../hooks/useUndoableDelete';
import { useAppStore } from '../../../storage/StoresContext';
import { findLinks } from '../links';
import { createLinkStore } from '../linkStore';
import type { ShortLink } from '../schemas';
import { LinkMenuSheet } from './LinkMenuSheet';
import { LinkRow } from './LinkRow';

interface LinkHistoryProps {
  query: string;
  header: ReactNode;
}

export function LinkHistory({ query, header }: LinkHistoryProps): ReactNode {
  const { t } = useTranslation(['urlShortener', 'common']);
  const history = useAppStore(createLinkStore, state => state);
  const links = useMemo(
    () => findLinks(history.records, query),
    [history.records, query],
  );
  const deleteLink = useUndoableDelete(history, t('history.deleted'));
  const [menuLink, setMenuLink] = useState<ShortLink | null>(null);
  return (
    <>
      <ScreenList
        data={links}
        keyExtractor={link => link.id}
        renderItem={({ item }) => (
          <LinkRow
            key={item.id}
            link={item}
            onPress={() => setMenuLink(item)}
            onDelete={() => deleteLink(item)}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            <SectionHeading isInList title={t('common:history')} />
          </>
        }
        ListEmptyComponent={
          query === '' ? (
            <EmptyState
              icon="link-outline"
              title={t('history.emptyTitle')}
              description={t('history.emptyDescription')}
            />
          ) : (
            <NoResultsState query={query} />
          )
        }
      />
      {menuLink && (
        <LinkMenuSheet
          link={menuLink}
          onDelete={() => deleteLink(menuLink)}
          onClose={() => setMenuLink(null)}
        />
      )}
    </>
  );
}
