import snapshotScript from '../../../generated/webScripts/pageSnapshot.json';
import type { PageLoaderProps, WebResources } from '../../../services/webTypes';
import { createId } from '../../../utils/createId';
import { ConversionError, createLoadError } from './ConversionError';
import { createDeferred } from './createDeferred';
import { PRINTABLE_SIZE } from './printDocument';
import type {
  PageSnapshot,
  PdfLayout,
  SnapshotOptions,
} from './snapshotProtocol';
import { createSnapshotReceiver } from './snapshotReceiver';
import { waitWithTimeout } from './waitWithTimeout';

const LOAD_TIMEOUT_MS = 20_000;
const CONTENT_TYPE_TIMEOUT_MS = 4000;
/** Exceeds the sum of the script's own timeouts for scrolling and images. */
const CAPTURE_TIMEOUT_MS = 45_000;
const WEB_PAGE_TYPES = ['text/html', 'text/plain', 'application/xhtml+xml'];

export interface CaptureRequest {
  url: string;
  layout: PdfLayout;
  signal: AbortSignal;
  /** Mounts a `PageLoader`. Returns the function that unmounts it. */
  openPage(props: PageLoaderProps): () => void;
}

/** Loads a page and returns its script-free copy. `onLoad` is called before the images are collected. */
export async function captureSnapshot(
  webResources: WebResources,
  request: CaptureRequest,
  onLoad: () => void,
): Promise<PageSnapshot> {
  const { url, signal } = request;
  const loadDeadline = Date.now() + LOAD_TIMEOUT_MS;

  function waitUntilDeadline<Result>(
    operation: Promise<Result>,
  ): Promise<Result> {
    return waitWithTimeout(operation, {
      timeoutMs: loadDeadline - Date.now(),
      timeoutReason: 'loadTimeout',
      signal,
    });
  }

  // Android's WebView would pass any other type to the system's download manager.
  const contentType = await waitUntilDeadline(
    webResources.getContentType(url, CONTENT_TYPE_TIMEOUT_MS),
  );
  if (
    contentType &&
    !WEB_PAGE_TYPES.some(type => contentType.toLowerCase().startsWith(type))
  ) {
    throw new ConversionError('notWebPage');
  }

  const page = startPageLoad(request, loadDeadline);
  try {
    await waitUntilDeadline(Promise.race([page.loadEvent, page.snapshot]));
    onLoad();
    return await waitWithTimeout(page.snapshot, {
      timeoutMs: CAPTURE_TIMEOUT_MS,
      timeoutReason: 'renderFailed',
      signal,
    });
  } finally {
    page.close();
  }
}

interface LoadingPage {
  loadEvent: Promise<void>;
  /** Rejects on any failure of the page, before or after `loadEvent`. */
  snapshot: Promise<PageSnapshot>;
  close(): void;
}

function startPageLoad(
  { url, layout, openPage }: CaptureRequest,
  loadDeadline: number,
): LoadingPage {
  const options: SnapshotOptions = {
    token: createId(),
    layout,
    loadDeadline,
    mediaTypes: WEB_PAGE_TYPES,
  };
  const loadEvent = createDeferred<void>();
  const snapshot = createDeferred<PageSnapshot>();
  const close = openPage({
    url,
    viewport: PRINTABLE_SIZE,
    // iOS requires an injected script to end in a serialisable value.
    script: `(function (snapshotOptions) {${snapshotScript}})(${JSON.stringify(options)}); true;`,
    onMessage: createSnapshotReceiver(options.token, {
      onLoad: loadEvent.resolve,
      onSnapshot: snapshot.resolve,
      onError: snapshot.reject,
    }),
    onFailure: failure => snapshot.reject(createLoadError(failure)),
  });
  return { loadEvent: loadEvent.promise, snapshot: snapshot.promise, close };
}
