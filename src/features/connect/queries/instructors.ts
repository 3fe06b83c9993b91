import type { ApiSchema } from '../../../api/apiTypes';
import { useStores } from '../../../storage/StoresContext';
import {
  callAsMember,
  COMMUNITY_KEY,
  usePagedResource,
  useResource,
  type Member,
  type PagedResource,
  type Resource,
} from '../../members';

/** An empty `subject` lists every instructor. */
export function useInstructors(subject: string): PagedResource<Member> {
  const stores = useStores();
  return usePagedResource({
    queryKey: [COMMUNITY_KEY, 'instructors', subject],
    fetchPage: (cursor, signal) =>
      callAsMember(stores, 'listInstructors', {
        query: { subject, cursor },
        signal,
      }),
  });
}

export function useSubjects(): Resource<ApiSchema<'SubjectList'>> {
  const stores = useStores();
  return useResource({
    queryKey: [COMMUNITY_KEY, 'subjects'],
    fetchValue: signal => callAsMember(stores, 'listSubjects', { signal }),
  });
}
