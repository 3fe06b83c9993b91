import { once } from 'node:events';
import { chromium } from '@playwright/test';
import type {
  Browser,
  BrowserContextOptions,
  Page,
  Request,
} from '@playwright/test';
import type {
  PageLoaderProps,
  PdfRenderRequest,
} from '../../src/services/webTypes';
import { findChromiumPath } from '../chromium';

const POINTS_PER_INCH = 72;

let browserPromise: Promise<Browser> | undefined;
/** Reused because a new page starts a renderer process, which Android's print engine does not. */
const idlePrintPages: Page[] = [];

/** Returns the shared Chromium, and starts it when none is running. */
export async function getBrowser(): Promise<Browser> {
  browserPromise ??= chromium
    .launch({
      executablePath: findChromiumPath(),
      // Playwright's handlers would keep the server running. Chromium exits with this process.
      handleSIGTERM: false,
      handleSIGHUP: false,
    })
    .then(browser =>
      browser.on('disconnected', () => {
        browserPromise = undefined;
        idlePrintPages.length = 0;
      }),
    );
  return browserPromise;
}

async function createIsolatedPage(
  options?: BrowserContextOptions,
): Promise<Page> {
  const browser = await getBrowser();
  return browser.newPage({ acceptDownloads: false, ...options });
}

/** Does the work of the phone's hidden WebView. Resolves once `signal` has aborted and the page has closed. */
export async function loadPage(
  { url, viewport, script, onMessage, onFailure }: PageLoaderProps,
  signal: AbortSignal,
): Promise<void> {
  const abortEvent = once(signal, 'abort');
  const page = await createIsolatedPage({ viewport });
  page.on('crash', () => onFailure({ type: 'crash' }));
  page.on('response', response => {
    if (isMainDocumentRequest(response.request()) && response.status() >= 400) {
      onFailure({ type: 'http', statusCode: response.status() });
    }
  });
  page.on('requestfailed', request => {
    // A script that redirects aborts the request of its own document.
    const isAborted = request.failure()?.errorText === 'net::ERR_ABORTED';
    if (isMainDocumentRequest(request) && !isAborted) {
      onFailure({ type: 'network' });
    }
  });
  await page.exposeFunction('postMessageToApp', onMessage);
  await page.addInitScript(
    `window.ReactNativeWebView = { postMessage: data => void postMessageToApp(data) };${script}`,
  );
  // The listeners above report a failed navigation.
  page.goto(url, { waitUntil: 'commit' }).catch(() => undefined);
  await abortEvent;
  await page.close();
}

function isMainDocumentRequest(request: Request): boolean {
  return (
    request.isNavigationRequest() && request.frame().parentFrame() === null
  );
}

/** Prints `html` as a document at `baseUrl`, as Android's print engine does. */
export async function printHtml({
  html,
  baseUrl,
  paper,
}: PdfRenderRequest): Promise<Buffer> {
  // A fulfilled document counts as public, so it needs this to load from a second local origin.
  const page =
    idlePrintPages.pop() ??
    (await createIsolatedPage({
      permissions: ['local-network-access'],
    }));
  try {
    await page.route(
      () => true,
      route =>
        route.request().isNavigationRequest()
          ? route.fulfill({
              contentType: 'text/html; charset=utf-8',
              body: html,
            })
          : route.continue(),
    );
    // With a fragment, a reused page would scroll within its previous document.
    await page.goto(baseUrl.replace(/#.*/, ''));
    const bytes = await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
    await page.unrouteAll();
    idlePrintPages.push(page);
    return bytes;
  } catch (error) {
    await page.close();
    throw error;
  }
}

export async function getContentType(
  url: string,
  timeoutMs: number,
): Promise<string | null> {
  try {
    const response = await fetch(url, {
      headers: { Accept: 'text/html,*/*;q=0.8' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    return response.ok ? response.headers.get('Content-Type') : null;
  } catch {
    return null;
  }
}
