import { i18n } from '../src/i18n/i18n';
import type { Services } from '../src/services/types';
import type { RecordWrite } from '../src/storage/collection';
import { createStores } from '../src/storage/stores';

/** What the Playwright tests and screenshots can do in the page besides using the interface. */
interface PreviewControls {
  services: Services;
  /** Stores records, which a store sees the next time it loads. */
  seedRecords(writes: RecordWrite[]): Promise<void>;
  /** Changes the language of the open screen without storing the setting. */
  setLanguage(languageTag: string): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls(services: Services): PreviewControls {
  return {
    services,
    async seedRecords(writes) {
      const { records } = await createStores(services);
      for (const name of new Set(writes.map(write => write.databaseName))) {
        await records.saveGroups(
          writes
            .filter(write => write.databaseName === name)
            .map(write => [write]),
        );
      }
    },
    async setLanguage(languageTag) {
      await i18n.changeLanguage(languageTag);
    },
  };
}
