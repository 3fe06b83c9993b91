import { isRefusal } from '../../api/apiErrors';
import type { ApiSchema } from '../../api/apiTypes';
import { callApi } from '../../api/callApi';
import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import type { ServerResource } from '../featureDefinition';
import { callAsMember, isRegistered } from './callAsMember';
import { getCredentialHeaders, loadCredentials } from './credentials';
import { loadMembership } from './membershipStore';
import { getOfflineCache } from './resources/offlineCache';

/** The credentials are stored first, so a repeat after a lost response gets the same member. */
export async function registerMember(
  stores: Stores,
  nickname: string,
): Promise<void> {
  const { saveMembership } = await loadMembership(stores);
  const { ensureCredentials } = await loadCredentials(stores);
  const member = await callApi(stores.services.api, 'registerMember', {
    headers: getCredentialHeaders(await ensureCredentials()),
    body: { nickname },
  });
  await getOfflineCache(stores).clearPages();
  await saveMembership({ status: 'active', member });
}

export async function updateProfile(
  stores: Stores,
  body: ApiSchema<'MemberUpdate'>,
): Promise<void> {
  const { saveMembership } = await loadMembership(stores);
  const member = await callAsMember(stores, 'updateOwnProfile', { body });
  await saveMembership({ status: 'active', member });
}

/**
 * Stores the server's view of the membership. This also recovers a member for whom only
 * the keychain entry exists, after a reinstallation or a lost registration response.
 */
export async function refreshMembership(stores: Stores): Promise<void> {
  const { membership, replaceMembership } = await loadMembership(stores);
  try {
    const member = await callAsMember(stores, 'getOwnProfile', {});
    await replaceMembership(membership, { status: 'active', member });
  } catch (error) {
    // `callAsMember` has already stored these two outcomes.
    if (
      !isRefusal(error, 'banned') &&
      !isRefusal(error, 'invalid_credentials')
    ) {
      throw error;
    }
  }
}

export async function deleteMembership(stores: Stores): Promise<void> {
  const { saveMembership } = await loadMembership(stores);
  const { deleteCredentials } = await loadCredentials(stores);
  try {
    await callAsMember(stores, 'deleteMembership', {});
  } catch (error) {
    // An earlier attempt whose response was lost has already deleted the member.
    if (!isRefusal(error, 'invalid_credentials')) {
      throw error;
    }
  }
  await saveMembership({ status: 'deleted' });
  await deleteCredentials();
  await getOfflineCache(stores).clearPages();
}

export async function listServerResources(
  stores: Stores,
): Promise<ServerResource[]> {
  if (!isRegistered((await loadMembership(stores)).membership)) {
    await refreshMembership(stores);
  }
  const { membership } = await loadMembership(stores);
  if (!isRegistered(membership)) {
    return [];
  }
  return [
    {
      id: 'membership',
      name:
        membership?.status === 'active'
          ? membership.member.nickname
          : i18n.t('members:account.title'),
      kind: i18n.t('members:deletion.kind'),
      deletionWarning: i18n.t('members:deletion.warning'),
      deleteResource: () => deleteMembership(stores),
    },
  ];
}
