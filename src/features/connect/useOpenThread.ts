import { useQueryClient } from '@tanstack/react-query';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { seedRequestDetail } from './queries/requests';
import type { ConnectRequest } from './schemas';

export function useOpenThread(): (request: ConnectRequest) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return request => {
    seedRequestDetail(queryClient, request);
    navigation.navigate('ConnectThread', { requestId: request.id });
  };
}
