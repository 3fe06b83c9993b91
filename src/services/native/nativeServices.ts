import {
  createAxiosApiClient,
  createNativeFilePart,
} from '../../api/axiosApiClient';
import { getServerAddress } from '../../api/serverAddress';
import type { Services } from '../types';
import { createAppearance } from './appearance';
import { createArchives } from './archives';
import { createClipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './files';
import { createHaptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { LayoutDirectionView } from './LayoutDirectionView';
import { createLinks } from './links';
import { createDeviceLocale } from './locale';
import { PageLoader } from './PageLoader';
import { createPdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { createSecretStorage } from './secrets';
import { createSharing } from './sharing';
import { createStorage } from './storage';
import { createWebResources } from './webResources';
import { createUncaughtErrors } from './uncaughtErrors';
import { WebView } from './WebView';

export function createNativeServices(): Services {
  const files = createFileSystem();
  return {
    api: createAxiosApiClient({
      baseUrl: getServerAddress(),
      createFilePart: createNativeFilePart,
    }),
    appearance: createAppearance(),
    archives: createArchives(),
    clipboard: createClipboard(),
    connectivity: createConnectivity(),
    documentPicker: createDocumentPicker(files),
    files,
    haptics: createHaptics(),
    imagePicker: createImagePicker(),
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
