import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup } from '../featureDefinition';
import { describeTest } from './formatters';
import { createTestStore } from './testStore';

/** Matches titles only, so that a search reveals no question of an exam. */
export async function findTests(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const { tests } = await getLoadedState(stores, createTestStore);
  const matchesQuery = createQueryMatcher(query);
  return [
    {
      title: i18n.t('cbt:list.searchGroup'),
      results: tests
        .filter(test => matchesQuery(test.title))
        .map(test => ({
          id: test.id,
          title: test.title,
          subtitle: describeTest(test.questionIds.length, test.timeLimitMin),
          openResult: navigation =>
            navigation.navigate('CbtTest', { testId: test.id }),
        })),
    },
  ];
}
