import { compareStrings } from './compareStrings';

/** Returns a sorted copy of `records`, whose `createdAt` is an ISO 8601 timestamp in UTC. */
export function sortNewestFirst<Value extends { createdAt: string }>(
  records: Value[],
): Value[] {
  return [...records].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  );
}
