import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts iOS's `inactive` state, such as an open Control Centre, as the foreground. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
