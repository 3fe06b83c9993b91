import { randomUUID } from 'node:crypto';
import type {
  ConnectMessage,
  ConnectRequest,
} from '../src/features/connect/schemas';
import type { ForumReply, ForumTopic } from '../src/features/forum/schemas';
import type { Member } from '../src/features/members';

function buildIdentity() {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildIdentity(),
    nickname: 'Grace',
    role: 'none',
    subjects: [],
    bio: '',
    ...overrides,
  };
}

export function buildTopic({
  author = buildMember(),
  ...overrides
}: Partial<ForumTopic> = {}): ForumTopic {
  return {
    ...buildIdentity(),
    author,
    authorId: author.id,
    title: 'Pricing rice',
    body: 'How much should I add?',
    status: 'open',
    lockedBy: null,
    replyCount: 0,
    lastActivityAt: new Date().toISOString(),
    isDeleted: false,
    isBodyTruncated: false,
    ...overrides,
  };
}

export function buildReply({
  author = buildMember({ nickname: 'Kofi' }),
  ...overrides
}: Partial<ForumReply> = {}): ForumReply {
  return {
    ...buildIdentity(),
    author,
    authorId: author.id,
    topicId: randomUUID(),
    body: 'Add a fifth.',
    attachmentKey: null,
    attachment: null,
    ...overrides,
  };
}

/** Returns a request as `viewer`, a student or an instructor, sees it. */
export function buildRequest(
  viewer: Member,
  { otherMember = buildMember(), ...overrides }: Partial<ConnectRequest> = {},
): ConnectRequest {
  const [student, instructor] =
    viewer.role === 'student' ? [viewer, otherMember] : [otherMember, viewer];
  return {
    ...buildIdentity(),
    studentId: student.id,
    instructorId: instructor.id,
    otherMember,
    message: 'Algebra, please.',
    status: 'pending',
    lastMessage: null,
    unreadCount: 0,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMessage(
  overrides: Partial<ConnectMessage> = {},
): ConnectMessage {
  return {
    ...buildIdentity(),
    requestId: randomUUID(),
    senderId: randomUUID(),
    sequence: 1,
    text: 'Good evening',
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string = null) {
  return { items, nextCursor };
}
