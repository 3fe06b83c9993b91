import { createAxiosApiClient } from '../../src/api/axiosApiClient';
import { createClipboard } from '../../src/services/native/clipboard';
import { createConnectivity } from '../../src/services/native/connectivity';
import { createLinks } from '../../src/services/native/links';
import { createDeviceLocale } from '../../src/services/native/locale';
import { createStorage } from '../../src/services/native/storage';
import type { Services } from '../../src/services/types';
import { createAppearance } from './appearance';
import { createArchives } from './archives';
import { DatePicker } from './DatePicker';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './files';
import { createImagePicker } from './imagePicker';
import { LayoutDirectionView } from './LayoutDirectionView';
import { PageLoader } from './PageLoader';
import { createPdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { createSecretStorage } from './secrets';
import { createSharing, readBrowserFile } from './sharing';
import { createWebResources } from './webResources';
import { createUncaughtErrors } from './uncaughtErrors';
import { WebView } from './WebView';

const LIGHT_IMPACT_DURATION_MS = 10;

/** Uses the phone's adapter wherever its library has a browser build. */
export function createPreviewServices(apiUrl: string): Services {
  const files = createFileSystem();
  return {
    api: createAxiosApiClient({
      baseUrl: apiUrl,
      createFilePart: file => readBrowserFile(files, file),
    }),
    appearance: createAppearance(),
    archives: createArchives(files),
    clipboard: createClipboard(),
    connectivity: createConnectivity(),
    documentPicker: createDocumentPicker(files),
    files,
    haptics: {
      triggerLightImpact: () => navigator.vibrate?.(LIGHT_IMPACT_DURATION_MS),
    },
    imagePicker: createImagePicker(files),
    links: createLinks(),
    locale: createDeviceLocale(),
    pdfRenderer: createPdfRenderer(files),
    secrets: createSecretStorage(),
    sharing: createSharing(files),
    storage: createStorage(),
    uncaughtErrors: createUncaughtErrors(),
    webResources: createWebResources(),
    DatePicker,
    LayoutDirectionView,
    PageLoader,
    PdfView,
    WebView,
  };
}
