import type { ReactNode } from 'react';
import { ResourceList, useMember } from '../../members';
import { useRequests } from '../queries/requests';
import type { ConnectRequest } from '../schemas';
import { IncomingRequestCard } from './IncomingRequestCard';
import { OrphanedMessages } from './MessageRows';
import { RequestRow } from './RequestRow';

interface RequestListProps {
  /** Omit it to list every request. */
  status?: ConnectRequest['status'];
  tabs: ReactNode;
  emptyState: ReactNode;
}

export function RequestList({
  status,
  tabs,
  emptyState,
}: RequestListProps): ReactNode {
  const memberId = useMember().id;
  const requests = useRequests(status && { status });
  return (
    <ResourceList
      resource={requests}
      header={
        <>
          {tabs}
          <OrphanedMessages />
        </>
      }
      emptyState={emptyState}
      renderItem={request =>
        request.status === 'pending' && request.instructorId === memberId ? (
          <IncomingRequestCard key={request.id} request={request} />
        ) : (
          <RequestRow request={request} />
        )
      }
    />
  );
}
