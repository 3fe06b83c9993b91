import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { useAppStore, useLoadState } from '../../storage/StoresContext';
import {
  MEMBERSHIP_KEY,
  membershipCollection,
  type Member,
  type Membership,
} from './schemas';

interface MembershipState extends LoadingSlice {
  /** Null when this installation has never joined. */
  membership: Membership | null;
  saveMembership(membership: Membership): Promise<void>;
  /** Stores `membership` only while `expected` is still current, so that a slow response cannot undo a later change. */
  replaceMembership(
    expected: Membership | null,
    membership: Membership,
  ): Promise<void>;
}

export function createMembershipStore({
  records,
}: Stores): StoreApi<MembershipState> {
  const mutex = new Mutex();
  return createStore<MembershipState>((setState, getState) => {
    async function writeMembership(membership: Membership): Promise<void> {
      await records.saveRecord(
        membershipCollection,
        MEMBERSHIP_KEY,
        membership,
      );
      setState({ membership });
    }

    return {
      ...createLoadingSlice(setState, async () =>
        setState({
          membership: await records.getRecord(
            membershipCollection,
            MEMBERSHIP_KEY,
          ),
        }),
      ),
      membership: null,
      saveMembership: membership =>
        mutex.runExclusive(() => writeMembership(membership)),
      replaceMembership: (expected, membership) =>
        mutex.runExclusive(async () => {
          if (getState().membership === expected) {
            await writeMembership(membership);
          }
        }),
    };
  });
}

export function loadMembership(stores: Stores): Promise<MembershipState> {
  return getLoadedState(stores, createMembershipStore);
}

/** Returns null until the membership has loaded. Reads one record, and neither the keychain nor the server. */
export function useMembership(): Membership | null {
  useLoadState(createMembershipStore);
  return useAppStore(createMembershipStore, state => state.membership);
}

export function useActiveMember(): Member | null {
  const membership = useMembership();
  return membership?.status === 'active' ? membership.member : null;
}
