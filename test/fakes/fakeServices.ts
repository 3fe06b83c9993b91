import { createArchives } from '../../dev/standIns/archives';
import type { Services } from '../../src/services/types';
import { createFakeApiClient } from './fakeApiClient';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeConnectivity } from './fakeConnectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDeviceLocale } from './fakeDeviceLocale';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImagePicker } from './fakeImagePicker';
import { FakeLayoutDirectionView } from './FakeLayoutDirectionView';
import { createFakeLinks } from './fakeLinks';
import { FakePageLoader } from './FakePageLoader';
import { createFakePdfRenderer } from './fakePdfRenderer';
import { FakePdfView } from './FakePdfView';
import { createFakeSecretStorage } from './fakeSecretStorage';
import { createFakeSharing } from './fakeSharing';
import { createFakeStorage } from './fakeStorage';
import { createFakeWebResources } from './fakeWebResources';
import { createFakeUncaughtErrors } from './fakeUncaughtErrors';
import { FakeWebView } from './FakeWebView';

/** The components import React Native. Under plain Node, import the other fakes directly. */
export function createFakeServices() {
  const files = createFakeFileSystem();
  return {
    api: createFakeApiClient(),
    appearance: createFakeAppearance(),
    archives: createArchives(files),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(files),
    links: createFakeLinks(),
    locale: createFakeDeviceLocale(),
    pdfRenderer: createFakePdfRenderer(files),
    secrets: createFakeSecretStorage(),
    sharing: createFakeSharing(files),
    storage: createFakeStorage(),
    uncaughtErrors: createFakeUncaughtErrors(),
    webResources: createFakeWebResources(),
    DatePicker: FakeDatePicker,
    LayoutDirectionView: FakeLayoutDirectionView,
    PageLoader: FakePageLoader,
    PdfView: FakePdfView,
    WebView: FakeWebView,
  } satisfies Services;
}
