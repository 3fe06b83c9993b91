import { useActiveMember } from '../members';

/** Returns whether this phone's member is a student or an instructor. */
export function useHasRole(): boolean {
  const member = useActiveMember();
  return member !== null && member.role !== 'none';
}
