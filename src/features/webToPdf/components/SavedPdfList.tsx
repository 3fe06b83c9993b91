import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NoResultsState } from '../../../components/NoResultsState';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAppStore } from '../../../storage/StoresContext';
import { createPdfStore } from '../pdfStore';
import { findPdfs } from '../search';
import { usePdfActions } from '../usePdfActions';
import { PdfRow } from './PdfRow';

interface SavedPdfListProps {
  query: string;
  /** Shown above the list, except during a search. */
  header: ReactNode;
}

export function SavedPdfList({ query, header }: SavedPdfListProps): ReactNode {
  const { t } = useTranslation('webToPdf');
  const pdfs = useAppStore(createPdfStore, state => state.records);
  const matchingPdfs = useMemo(() => findPdfs(pdfs, query), [pdfs, query]);
  const pdfActions = usePdfActions();
  const isSearching = query.trim() !== '';
  return (
    <>
      <ScreenList
        data={matchingPdfs}
        keyExtractor={pdf => pdf.id}
        renderItem={({ item }) => (
          <PdfRow key={item.id} pdf={item} actions={pdfActions} />
        )}
        ListHeaderComponent={
          <>
            {!isSearching && header}
            <SectionHeading isInList title={t('saved.title')} />
          </>
        }
        ListEmptyComponent={
          isSearching ? (
            <NoResultsState query={query} />
          ) : (
            <EmptyState
              icon="documents-outline"
              title={t('saved.emptyTitle')}
              description={t('saved.emptyDescription')}
            />
          )
        }
      />
      {pdfActions.sheets}
    </>
  );
}
