import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { runWithTemporaryZip } from '../../utils/temporaryZip';
import { UserFacingError } from '../../utils/UserFacingError';
import { createSiteStore, writeSiteFiles } from '../siteBuilder';
import {
  getIconPath,
  renderAndroidProject,
  SITE_DIRECTORY,
} from './androidProject';
import type { AppProject } from './schemas';

export function shareAndroidProject(
  stores: Stores,
  app: AppProject,
): Promise<void> {
  return runWithTemporaryZip(
    stores.services,
    {
      // The zip names the project's directory, which must be ASCII to build on Windows.
      fileName: `${app.packageId.replaceAll('.', '-')}.zip`,
      writeEntries: directory => writeProjectFiles(stores, app, directory),
    },
    stores.services.sharing.shareFile,
  );
}

async function writeProjectFiles(
  stores: Stores,
  app: AppProject,
  outputDirectory: string,
): Promise<void> {
  const { files } = stores.services;
  if (app.sourceType === 'site') {
    const { records } = await getLoadedState(stores, createSiteStore);
    const site = records.find(({ id }) => id === app.sourceRef);
    if (!site) {
      throw new UserFacingError(i18n.t('appBuilder:source.siteRequired'));
    }
    await writeSiteFiles(stores, site, `${outputDirectory}/${SITE_DIRECTORY}`);
  }
  for (const { path, content, encoding } of renderAndroidProject(app)) {
    await files.writeFile(`${outputDirectory}/${path}`, content, encoding);
  }
  if (app.iconUri) {
    await files.copyFile(
      stores.storedFiles.getPath(app.iconUri),
      `${outputDirectory}/${getIconPath(app.iconUri)}`,
    );
  }
}
