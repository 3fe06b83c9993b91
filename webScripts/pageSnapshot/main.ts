/** Runs inside the page that Web to PDF loads, and posts a script-free copy of it to the app. */
import type {
  PageSnapshot,
  SnapshotMessage,
  SnapshotOptions,
} from '../../src/features/webToPdf/conversion/snapshotProtocol';
import { createArticleDocument } from './article';
import { clonePage } from './clonePage';
import { hasVisibleContent } from './dom';
import { countMissingImages, loadImages } from './images';
import { observeLoadedResources } from './loadedResources';
import { monitorPageActivity } from './pageActivity';
import { preparePrintLayout } from './printLayout';
import { scrollThroughPage } from './scrolling';
import { waitForContent } from './waitForContent';

/** The parameter of the function in which the app wraps this script. */
declare const snapshotOptions: SnapshotOptions;

const CHUNK_LENGTH = 250_000;
const STARTED_FLAG = Symbol.for('mynah.pageSnapshot');

function postMessage(message: SnapshotMessage): void {
  window.ReactNativeWebView?.postMessage(
    snapshotOptions.token + JSON.stringify(message),
  );
}

function postSnapshot({ html, ...details }: PageSnapshot): void {
  const chunkCount = Math.ceil(html.length / CHUNK_LENGTH);
  for (let index = 0; index < chunkCount; index++) {
    const text = html.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    postMessage({ type: 'chunk', index, text });
  }
  postMessage({ type: 'complete', chunkCount, details });
}

/** Synchronous, so that the page's scripts cannot react to the changes that it makes. */
function createSnapshot(): PageSnapshot {
  const details = {
    url: location.href,
    missingImageCount: countMissingImages(),
  };
  preparePrintLayout();
  const article =
    snapshotOptions.layout === 'reader' ? createArticleDocument() : null;
  if (article) {
    return { ...details, ...article, layout: 'reader', isQuirksMode: false };
  }
  return {
    ...details,
    title: document.title,
    html: clonePage({ includesStyles: true }).documentElement.outerHTML,
    layout: 'page',
    isQuirksMode: document.compatMode === 'BackCompat',
  };
}

async function capturePage(): Promise<void> {
  if (!snapshotOptions.mediaTypes.includes(document.contentType)) {
    postMessage({ type: 'failed', reason: 'notWebPage' });
    return;
  }
  observeLoadedResources();
  const activity = monitorPageActivity();
  await waitForContent(activity, snapshotOptions.loadDeadline);
  postMessage({ type: 'loaded' });
  await scrollThroughPage(activity);
  await loadImages();
  if (hasVisibleContent()) {
    postSnapshot(createSnapshot());
  } else {
    postMessage({ type: 'failed', reason: 'emptyPage' });
  }
}

// The script is injected twice, and also into the WebView's blank and error pages.
if (
  window === window.top &&
  /^https?:$/.test(location.protocol) &&
  !(STARTED_FLAG in document)
) {
  Object.assign(document, { [STARTED_FLAG]: true });
  capturePage().catch(() =>
    postMessage({ type: 'failed', reason: 'renderFailed' }),
  );
}
