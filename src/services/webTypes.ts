export interface WebViewProps {
  /** A self-contained document. Its scripts run, isolated from the app. */
  source: { html: string };
  accessibilityLabel?: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?(data: string): void;
  /** Returns whether the page may navigate to `url`. Navigation is refused when omitted. */
  onNavigationRequest?(url: string): boolean;
}

export type PageLoadFailure =
  | { type: 'network' }
  | { type: 'http'; statusCode: number }
  /** The system ended the process that runs the page, usually for lack of memory. */
  | { type: 'crash' };

/** An invisible WebView that loads http and https pages only, for as long as it is mounted. */
export interface PageLoaderProps {
  url: string;
  /** In CSS pixels. */
  viewport: { width: number; height: number };
  /** Runs at least once in each main document, as early as the platform allows. */
  script: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  onFailure(failure: PageLoadFailure): void;
}

export interface WebResources {
  /** Returns the Content-Type of `url` without reading its body, or null unless the request succeeds. */
  getContentType(url: string, timeoutMs: number): Promise<string | null>;
}

export interface PdfRenderRequest {
  html: string;
  baseUrl: string;
  /** In points. `html` must declare the same margin in an `@page` rule. */
  paper: { width: number; height: number; margin: number };
}

export interface RenderedPdf {
  /** A temporary file, which the caller moves or deletes. */
  path: string;
  pageCount: number;
}

export interface PdfRenderer {
  /** Supports one call at a time, cannot be cancelled, and on iOS may never settle. */
  renderPdf(request: PdfRenderRequest): Promise<RenderedPdf>;
}

/** Fills its parent with vertically scrolling pages. Page numbers start at 1. */
export interface PdfViewProps {
  path: string;
  accessibilityLabel: string;
  /** Must not change while the view is mounted. */
  initialPageNumber: number;
  /** 1 fits a page to the view's width. The user can also pinch, up to `maxZoom`. */
  zoom: number;
  maxZoom: number;
  onPageChange(pageNumber: number): void;
  onLinkPress(url: string): void;
  onError(): void;
}
