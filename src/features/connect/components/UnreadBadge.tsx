import type { ReactNode } from 'react';
import { CountBadge } from '../../../components/CountBadge';
import { useUnreadCounts } from '../queries/requests';
import { useHasRole } from '../useHasRole';

/** Unread messages plus requests that await an answer. Sends no request for someone without a role. */
export function UnreadBadge(): ReactNode {
  return useHasRole() && <UnreadCount />;
}

function UnreadCount(): ReactNode {
  const { messageCount, pendingRequestCount } = useUnreadCounts();
  return <CountBadge count={messageCount + pendingRequestCount} />;
}
