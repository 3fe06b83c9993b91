import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup, SearchResult } from '../featureDefinition';
import { createFormStore } from './formStore';
import type { Form } from './schemas';

export async function findForms(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const { records } = await getLoadedState(stores, createFormStore);
  const matchesQuery = createQueryMatcher(query);
  const results = records
    .filter(form => matchesQuery(form.title))
    .map(createSearchResult);
  return [{ title: i18n.t('forms:list.searchGroup'), results }];
}

function createSearchResult({ id, title, fields }: Form): SearchResult {
  return {
    id,
    title,
    subtitle: i18n.t('forms:fieldCount', { count: fields.length }),
    openResult: navigation => navigation.navigate('FormEditor', { formId: id }),
  };
}
