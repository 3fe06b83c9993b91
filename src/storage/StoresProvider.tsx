import { useCallback, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../services/ServicesContext';
import { createStores, type Stores } from './stores';
import { ReloadStoresContext, StoresContext } from './StoresContext';

/** Opens the stored data and then renders `children`. A failure goes to the error boundary. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [stores, setStores] = useState<Stores | null>(null);
  const loadStores = useCallback(
    () => createStores(services).then(setStores, showBoundary),
    [services, showBoundary],
  );
  useEffect(() => void loadStores(), [loadStores]);
  return (
    stores && (
      <ReloadStoresContext value={loadStores}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ReloadStoresContext>
    )
  );
}
