import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { compareStrings } from '../../utils/compareStrings';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup, SearchResult } from '../featureDefinition';
import { createPdfStore } from './pdfStore';
import type { PdfDoc } from './schemas';
import { getSiteName } from './siteName';

/** Returns the PDFs whose title or address matches `query`, newest first. */
export function findPdfs(pdfs: PdfDoc[], query: string): PdfDoc[] {
  const matchesQuery = createQueryMatcher(query);
  return pdfs
    .filter(pdf =>
      matchesQuery(pdf.title, pdf.sourceUrl.replace(/^https?:\/\//, '')),
    )
    .sort((first, second) => compareStrings(second.createdAt, first.createdAt));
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
