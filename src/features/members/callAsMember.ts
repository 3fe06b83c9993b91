import { ApiRefusalError, isRefusal } from '../../api/apiErrors';
import type {
  ApiErrorCode,
  OperationId,
  OperationOptions,
  OperationResult,
} from '../../api/apiTypes';
import { callApi } from '../../api/callApi';
import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { getCredentialHeaders, loadCredentials } from './credentials';
import { loadMembership } from './membershipStore';
import type { Membership } from './schemas';

/** Calls an operation with this phone's credentials, and records a refusal that ends the membership. */
export async function callAsMember<Id extends OperationId>(
  stores: Stores,
  operationId: Id,
  options: Omit<OperationOptions<Id>, 'headers'>,
): Promise<OperationResult<Id>> {
  const { membership, replaceMembership } = await loadMembership(stores);
  const { credentials } = await loadCredentials(stores);
  try {
    // A backup of the whole phone carries the records to a new phone, but not the keychain entry.
    if (credentials === null) {
      throw createRefusal(401, 'invalid_credentials');
    }
    const headers = getCredentialHeaders(credentials);
    const callArguments = [
      stores.services.api,
      operationId,
      { ...options, headers },
    ];
    return await callApi(...(callArguments as Parameters<typeof callApi<Id>>));
  } catch (error) {
    if (isRefusal(error, 'banned')) {
      await replaceMembership(membership, { status: 'banned' });
    } else if (
      isRefusal(error, 'invalid_credentials') &&
      isRegistered(membership)
    ) {
      await replaceMembership(membership, { status: 'unrecognized' });
    }
    throw error;
  }
}

/** Returns the refusal that the server would give to a request that the phone cannot make. */
export function createRefusal(
  status: number,
  code: ApiErrorCode,
): ApiRefusalError {
  return new ApiRefusalError(status, {
    code,
    message: i18n.t(`refusals:${code}`),
  });
}

/** Returns whether the server held the member when it last answered. */
export function isRegistered(membership: Membership | null): boolean {
  return membership?.status === 'active' || membership?.status === 'banned';
}
