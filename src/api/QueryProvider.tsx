import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsOnline } from '../services/ConnectivityProvider';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Screens offer Retry, and automatic retries would spend mobile data.
      queries: { retry: false },
      // A mutation fails when offline, instead of pausing and running later unannounced.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
