import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup, SearchResult } from '../featureDefinition';
import { createPdfStore } from './pdfStore';
import type { PdfDoc } from './schemas';
import { getSiteName } from './siteName';

/** Returns the PDFs whose title or address matches `query`, newest first. */
export function findPdfs(pdfs: PdfDoc[], query: string): PdfDoc[] {
  const matchesQuery = createQueryMatcher(query);
  return sortNewestFirst(pdfs).filter(pdf =>
    matchesQuery(pdf.title, pdf.sourceUrl.replace(/^https?:\/\//, '')),
  );
}

export async function findSearchResults(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const { records } = await getLoadedState(stores, createPdfStore);
  const results = findPdfs(records, query).map<SearchResult>(pdf => ({
    id: pdf.id,
    title: pdf.title,
    subtitle: getSiteName(pdf.sourceUrl),
    openResult: navigation =>
      navigation.navigate('WebToPdfViewer', { pdfId: pdf.id }),
  }));
  return [{ title: i18n.t('webToPdf:searchGroup'), results }];
}
