import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../services/ServicesContext';
import { createStores, type Stores } from './stores';
import { StoresContext } from './StoresContext';

/** Opens the stored data and then renders `children`. A failure goes to the error boundary. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [stores, setStores] = useState<Stores | null>(null);
  useEffect(() => {
    createStores(services).then(setStores, showBoundary);
  }, [services, showBoundary]);
  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
