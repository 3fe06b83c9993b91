import type { ApiClient, UploadFile } from '../../api/apiClient';
import { ApiRefusalError, isRefusal } from '../../api/apiErrors';
import type { ApiSchema } from '../../api/apiTypes';
import { callApi } from '../../api/callApi';
import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { runWithTemporaryZip } from '../../utils/temporaryZip';
import { UserFacingError } from '../../utils/UserFacingError';
import { createPublicationStore } from './publicationStore';
import { isConfirmedPublication } from './schemas';
import type { ConfirmedPublication, Publication, SiteProject } from './schemas';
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

/** Returns every site that this phone may have online, including those whose project no longer exists. */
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
      if (publication === undefined) {
        return sendFirstUpload(stores, site, upload);
      }
      return isConfirmedPublication(publication)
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
  publication: Publication,
): Promise<void> {
  const { id } = publication;
  try {
    const { managementToken } = isConfirmedPublication(publication)
      ? publication
      : await uploadBlankSite(stores, id);
    await callApi(stores.services.api, 'unpublishSite', {
      headers: { 'X-Management-Token': managementToken },
    });
  } catch (error) {
    if (
      !isRefusal(error, 'not_found') &&
      !isRefusal(error, 'site_taken_down')
    ) {
      throw error;
    }
  }
  await stores.getStore(createPublicationStore).getState().deleteRecord(id);
}

/** Leaves an unconfirmed publication stored, unless the server refuses the upload. */
async function sendFirstUpload(
  stores: Stores,
  { id, name }: SiteProject,
  upload: Upload,
): Promise<ApiSchema<'SiteResponse'>> {
  const { saveRecord, deleteRecord } = stores
    .getStore(createPublicationStore)
    .getState();
  await saveRecord({ id, siteName: name });
  try {
    return await createUpload(stores.services.api, id, upload);
  } catch (error) {
    if (error instanceof ApiRefusalError) {
      await deleteRecord(id);
    }
    throw error;
  }
}

/** Obtains the token of an unconfirmed publication, which only an upload with the same key returns. */
function uploadBlankSite(
  { services }: Stores,
  projectId: string,
): Promise<ApiSchema<'SiteResponse'>> {
  return runWithTemporaryZip(
    services,
    {
      fileName: 'site.zip',
      writeEntries: directory =>
        services.files.writeFile(
          `${directory}/index.html`,
          '<!doctype html>',
          'utf8',
        ),
    },
    file =>
      createUpload(services.api, projectId, {
        file,
        timeoutMs: BASE_UPLOAD_TIMEOUT_MS,
      }),
  );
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
  { id, managementToken }: ConfirmedPublication,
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
