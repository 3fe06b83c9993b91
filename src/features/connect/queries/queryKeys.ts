import type { QueryKey } from '@tanstack/react-query';
import { COMMUNITY_KEY } from '../../members';

/** Covers everything that the server's events can change. */
export const THREADS_KEY = [COMMUNITY_KEY, 'threads'];
export const REQUESTS_KEY = [...THREADS_KEY, 'requests'];

export function getMessagesKey(requestId: string): QueryKey {
  return [...THREADS_KEY, 'messages', requestId];
}
