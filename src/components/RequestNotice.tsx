import type { ReactNode } from 'react';
import { isConnectionError } from '../api/apiErrors';
import { describeError } from '../i18n/describeError';
import { useIsOnline } from '../services/ConnectivityProvider';
import { NoConnectionNotice } from './NoConnection';
import { Notice } from './Notice';

interface RequestNoticeProps {
  /** Null unless the last request failed. */
  error: Error | null;
  onRetry(): unknown;
}

/** Says that the phone is offline or why a request failed, and otherwise renders nothing. */
export function RequestNotice({
  error,
  onRetry,
}: RequestNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline || isConnectionError(error)) {
    return <NoConnectionNotice onRetry={onRetry} />;
  }
  return error && <Notice tone="danger" message={describeError(error)} />;
}
