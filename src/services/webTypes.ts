export interface WebViewProps {
  /** A self-contained document. Its scripts run, isolated from the app. */
  source: { html: string };
  accessibilityLabel?: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?(data: string): void;
  /** Returns whether the page may navigate to `url`. Navigation is refused when omitted. */
  onNavigationRequest?(url: string): boolean;
}
