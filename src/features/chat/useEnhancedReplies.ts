import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/callApi';
import { useIsOnline } from '../../services/ConnectivityProvider';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../settings/useSetting';

/** Without `shouldFetch`, reads only a status that is already cached. */
export function useIsModelMissing({ shouldFetch = false } = {}): boolean {
  const { api } = useServices();
  const { data: status } = useQuery({
    queryKey: ['chatStatus'],
    queryFn: ({ signal }) => callApi(api, 'getChatStatus', { signal }),
    enabled: shouldFetch,
  });
  return status?.isAvailable === false;
}

export function useIsUploadAllowed(): boolean {
  const isEnabled = useSetting('areEnhancedRepliesEnabled');
  const isOnline = useIsOnline();
  const isModelMissing = useIsModelMissing();
  return isEnabled && isOnline && !isModelMissing;
}
