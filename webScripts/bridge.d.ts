interface Window {
  /** Present while the page is inside the app's WebView. */
  ReactNativeWebView?: { postMessage(data: string): void };
}
