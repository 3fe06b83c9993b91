import { useIsFocused } from '@react-navigation/native';
import {
  onlineManager,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isConnectionError, isRefusal } from '../../../api/apiErrors';
import type { SchemaName } from '../../../api/apiTypes';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useOfflineCopy } from './useOfflineCopy';

/** Server data as a screen shows it. */
export interface Resource<Value> {
  /** Undefined until the server or the offline copy provides it, and once the server no longer has it. */
  value: Value | undefined;
  error: Error | null;
  /** Whether the phone is offline or the server did not answer. */
  isDisconnected: boolean;
  refetch(): Promise<unknown>;
}

interface ResourceOptions<Value> {
  queryKey: QueryKey;
  fetchValue(signal: AbortSignal): Promise<Value>;
  /** The API schema of the value. Keeps the value on the phone for offline use. */
  offlineSchemaName?: SchemaName;
  isEnabled?: boolean;
}

/** Fetches only while its screen is in front, which spares mobile data, and again when the user returns to it. */
export function useResource<Value>({
  queryKey,
  fetchValue,
  offlineSchemaName,
  isEnabled = true,
}: ResourceOptions<Value>): Resource<Value> {
  const isRestored = useOfflineCopy<Value>(
    queryKey,
    offlineSchemaName && {
      schemaName: offlineSchemaName,
      splitIntoPages: value => [value],
      joinPages: ([value]) => value as Value,
    },
  );
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchValue(signal),
    enabled: useIsFocused() && isRestored && isEnabled,
  });
  return useQueryResource(query);
}

export function useQueryResource<Value>({
  data,
  error,
  refetch,
}: UseQueryResult<Value> | UseInfiniteQueryResult<Value>): Resource<Value> {
  return {
    value: isRefusal(error, 'not_found') ? undefined : data,
    error,
    isDisconnected: !useIsOnline() || isConnectionError(error),
    // A fetch started offline would stay pending. Reconnecting refetches by itself.
    refetch: async () => onlineManager.isOnline() && refetch(),
  };
}

export function hasFailure({
  error,
  isDisconnected,
}: Resource<unknown>): boolean {
  return isDisconnected || error !== null;
}

/** Returns `main` with the failures of `other` too, for a screen that shows both under one notice. */
export function combineResources<Main extends Resource<unknown>>(
  main: Main,
  other: Resource<unknown>,
): Main {
  return {
    ...main,
    error: main.error ?? other.error,
    isDisconnected: main.isDisconnected || other.isDisconnected,
    refetch: () => Promise.all([main.refetch(), other.refetch()]),
  };
}
