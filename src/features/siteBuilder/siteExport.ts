import { i18n } from '../../i18n/i18n';
import type { SharedFile } from '../../services/fileTypes';
import type { Stores } from '../../storage/stores';
import { createFileName } from '../../utils/fileName';
import { runWithTemporaryZip } from '../../utils/temporaryZip';
import { UserFacingError } from '../../utils/UserFacingError';
import { listCompleteBlocks } from './rendering/completeness';
import { renderSite } from './rendering/renderSite';
import type { Page, SiteProject } from './schemas';

/** Returns the first page that would be rendered without content, with the message for the user. */
export function findEmptyPage(
  site: SiteProject,
): { page: Page; message: string } | null {
  const page = site.pages.find(
    candidate => listCompleteBlocks(site, candidate).length === 0,
  );
  if (!page) {
    return null;
  }
  const reason = page.blocks.length === 0 ? 'noBlocks' : 'noFinishedBlocks';
  return {
    page,
    message: i18n.t(`siteBuilder:export.${reason}`, { title: page.title }),
  };
}

/** Rejects with a `UserFacingError` that names the page when one is empty. */
export async function writeSiteFiles(
  { services: { files }, storedFiles }: Stores,
  site: SiteProject,
  outputDirectory: string,
): Promise<void> {
  const emptyPage = findEmptyPage(site);
  if (emptyPage) {
    throw new UserFacingError(emptyPage.message);
  }
  const { pages, images } = renderSite(site);
  for (const { path, html } of pages) {
    await files.writeFile(`${outputDirectory}/${path}`, html, 'utf8');
  }
  for (const { path, storedFileName } of images) {
    await files.copyFile(
      storedFiles.getPath(storedFileName),
      `${outputDirectory}/${path}`,
    );
  }
}

/** Zips `site` and deletes the zip once `operation` has finished with it. */
export function runWithSiteZip<Result>(
  stores: Stores,
  site: SiteProject,
  operation: (zip: SharedFile) => Promise<Result>,
): Promise<Result> {
  return runWithTemporaryZip(
    stores.services,
    {
      fileName: createFileName(site.name, 'zip'),
      writeEntries: directory => writeSiteFiles(stores, site, directory),
    },
    operation,
  );
}

export function exportSite(stores: Stores, site: SiteProject): Promise<void> {
  return runWithSiteZip(stores, site, stores.services.sharing.shareFile);
}
