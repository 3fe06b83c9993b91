import type { ReactNode } from 'react';
import type { LoadState } from '../storage/StoresContext';
import { Screen } from './Screen';

interface PendingScreenProps {
  title?: string;
  loadState: LoadState;
}

/** Replaces a screen whose record is still loading, has failed to load or has just been deleted. */
export function PendingScreen({
  title = '',
  loadState,
}: PendingScreenProps): ReactNode {
  return (
    <Screen title={title} loadState={loadState}>
      {null}
    </Screen>
  );
}
