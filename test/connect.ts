import { act, waitFor } from '@testing-library/react-native';
import type { ConnectRequest } from '../src/features/connect/schemas';
import {
  buildMember,
  buildMessage,
  buildPage,
  buildRequest,
} from './communityRecords';
import { createMemberServices } from './members';
import { advanceTime } from './renderApp';

/** Returns the services of a member with `role`, who has one request with Grace and can see the instructor Samuel. */
export async function createConnectServices(
  role = 'student',
  status: ConnectRequest['status'] = 'accepted',
) {
  const { services, api, member } = await createMemberServices({ role });
  const instructor = buildMember({
    nickname: 'Samuel',
    role: 'instructor',
    subjects: ['Physics'],
  });
  const request = buildRequest(member, { status });
  const requests = [request];
  const messages = [];

  function addMessage(content) {
    messages.unshift(
      buildMessage({
        ...content,
        requestId: request.id,
        sequence: messages.length + 1,
      }),
    );
    request.lastMessage = messages[0];
    return messages[0];
  }

  api.setSuccess('createEventToken', { token: 'signed-token' });
  api.setSuccess('listInstructors', buildPage([instructor]));
  api.setSuccess('listSubjects', {
    items: [{ name: 'Physics', instructorCount: 1 }],
  });
  api.setSuccess('getMember', { ...instructor, isBlocked: false });
  api.setSuccess('listRequests', ({ query }) =>
    buildPage(
      requests.filter(
        ({ otherMember }) =>
          !query.memberId || otherMember.id === query.memberId,
      ),
    ),
  );
  api.setSuccess('getRequest', request);
  api.setSuccess('updateRequest', ({ body }) => Object.assign(request, body));
  api.setSuccess('getUnreadCounts', () => ({
    messageCount: request.unreadCount,
    pendingRequestCount: 0,
  }));
  api.setSuccess('markMessagesRead', () => void (request.unreadCount = 0));
  api.setSuccess('listMessages', ({ query }) =>
    buildPage(
      messages.filter(({ sequence }) => sequence > (query.afterSequence ?? 0)),
    ),
  );
  api.setSuccess('sendMessage', ({ body }) =>
    addMessage({ ...(body as object), senderId: member.id }),
  );

  /** Stores a message from Grace on the server, without notifying the phone. */
  function addIncomingMessage(text: string) {
    request.unreadCount += 1;
    addMessage({ text, senderId: request.otherMember.id });
  }

  return {
    services,
    api,
    member,
    request,
    requests,
    addMessage,
    addIncomingMessage,
  };
}

/** Delivers an event on the latest socket, opening it first if it is connecting. */
export async function emitEvent(api, type: string, requestId = null) {
  await waitFor(() =>
    expect(api.sockets.at(-1)?.state).toMatch(/connecting|open/),
  );
  const socket = api.sockets.at(-1);
  await act(async () => {
    if (socket.state === 'connecting') {
      socket.emitOpen();
    }
    socket.emitMessage({ type, requestId });
  });
  await advanceTime(0);
}
