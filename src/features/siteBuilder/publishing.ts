import type { ApiClient, UploadFile } from '../../api/apiClient';
import { ApiRefusalError } from '../../api/apiErrors';
import type { ApiErrorCode, ApiSchema } from '../../api/apiTypes';
import { callApi } from '../../api/callApi';
import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { UserFacingError } from '../../utils/UserFacingError';
import { createPublicationStore } from './publicationStore';
import type { Publication, SiteProject } from './schemas';
import { runWithSiteZip } from './siteExport';

/** The server's limit, checked first so that a refused upload spends no mobile data. */
const MAX_ZIP_BYTE_COUNT = 20 * 1024 ** 2;
const BASE_UPLOAD_TIMEOUT_MS = 30_000;
/** 10 KB a second, the speed of a slow mobile connection. */
const MIN_UPLOAD_BYTES_PER_MS = 10;

interface Upload {
  file: UploadFile;
  timeoutMs: number;
}

/** Returns every site that this phone has online, including those whose project no longer exists. */
export async function listPublications(stores: Stores): Promise<Publication[]> {
  return (await getLoadedState(stores, createPublicationStore)).records;
}

/** Uploads `site` and stores its address and token. A project always gets the same address. */
export async function publishSite(
  stores: Stores,
  site: SiteProject,
): Promise<void> {
  const { api, files } = stores.services;
  const { records, saveRecord } = await getLoadedState(
    stores,
    createPublicationStore,
  );
  const publication = records.find(({ id }) => id === site.id);
  const { url, managementToken } = await runWithSiteZip(
    stores,
    site,
    async file => {
      const byteCount = await files.getFileSize(file.path);
      if (byteCount > MAX_ZIP_BYTE_COUNT) {
        throw new UserFacingError(i18n.t('refusals:site_archive_too_large'));
      }
      const upload = {
        file,
        timeoutMs: BASE_UPLOAD_TIMEOUT_MS + byteCount / MIN_UPLOAD_BYTES_PER_MS,
      };
      return publication
        ? replaceUpload(api, publication, upload)
        : createUpload(api, site.id, upload);
    },
  );
  await saveRecord({
    id: site.id,
    siteName: site.name,
    url,
    managementToken,
    projectUpdatedAt: site.updatedAt,
    publishedAt: new Date().toISOString(),
  });
}

/** Takes the site offline and then deletes its record. The record is kept when this rejects. */
export async function unpublishSite(
  stores: Stores,
  { id, managementToken }: Publication,
): Promise<void> {
  try {
    await callApi(stores.services.api, 'unpublishSite', {
      headers: { 'X-Management-Token': managementToken },
    });
  } catch (error) {
    if (!isRefusal(error, 'not_found')) {
      throw error;
    }
  }
  await stores.getStore(createPublicationStore).getState().deleteRecord(id);
}

/** `projectId` is random and appears in no rendered file, so it serves as the secret idempotency key. */
function createUpload(
  api: ApiClient,
  projectId: string,
  upload: Upload,
): Promise<ApiSchema<'SiteResponse'>> {
  return callApi(api, 'publishSite', {
    ...upload,
    headers: { 'Idempotency-Key': projectId },
  });
}

async function replaceUpload(
  api: ApiClient,
  { id, managementToken }: Publication,
  upload: Upload,
): Promise<ApiSchema<'SiteResponse'>> {
  try {
    return await callApi(api, 'republishSite', {
      ...upload,
      headers: { 'X-Management-Token': managementToken },
    });
  } catch (error) {
    // The server has changed its signing key or no longer has the site.
    if (isRefusal(error, 'invalid_token') || isRefusal(error, 'not_found')) {
      return createUpload(api, id, upload);
    }
    throw error;
  }
}

function isRefusal(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiRefusalError && error.code === code;
}
