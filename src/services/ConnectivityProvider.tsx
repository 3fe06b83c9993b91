import { createContext, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useServices } from './ServicesContext';

const IsOnlineContext = createContext(true);

export function ConnectivityProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

export function useIsOnline(): boolean {
  return useContext(IsOnlineContext);
}
