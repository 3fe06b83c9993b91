import type { LoadState } from './StoresContext';

/** Returns a state that has failed when any of `loadStates` has, and is ready when all are. */
export function combineLoadStates(...loadStates: LoadState[]): LoadState {
  const unreadyState =
    loadStates.find(({ status }) => status === 'failed') ??
    loadStates.find(({ status }) => status === 'loading');
  return {
    status: unreadyState?.status ?? 'ready',
    retry: () => loadStates.forEach(({ retry }) => retry()),
  };
}
