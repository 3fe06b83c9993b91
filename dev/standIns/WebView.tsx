import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { WebViewProps } from '../../src/services/webTypes';

type BridgeEvent =
  { type: 'message'; data: string } | { type: 'navigation'; url: string };

// Precedes the page. Without the base element, anchors would resolve against the preview's URL.
const BRIDGE_HTML = `<base href="about:srcdoc"><script>
  window.ReactNativeWebView = {
    postMessage: data => parent.postMessage({ type: 'message', data: String(data) }, '*'),
  };
  addEventListener('click', event => {
    const url = event.target.closest('a[href]')?.href;
    if (url && !url.startsWith('about:srcdoc#') && !event.defaultPrevented) {
      event.preventDefault();
      parent.postMessage({ type: 'navigation', url }, '*');
    }
  });
</script>`;

/** `onNavigationRequest` receives link clicks only: a sandboxed frame cannot intercept `location`. */
export function WebView({
  source,
  accessibilityLabel,
  onMessage,
  onNavigationRequest,
}: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleBridgeEvent(event: MessageEvent<BridgeEvent>): void {
      const frameWindow = frameRef.current?.contentWindow;
      if (!frameWindow || event.source !== frameWindow) {
        return;
      }
      if (event.data.type === 'message') {
        onMessage?.(event.data.data);
      }
      if (
        event.data.type === 'navigation' &&
        onNavigationRequest?.(event.data.url)
      ) {
        frameWindow.location.replace(event.data.url);
      }
    }
    window.addEventListener('message', handleBridgeEvent);
    return () => window.removeEventListener('message', handleBridgeEvent);
  }, [onMessage, onNavigationRequest]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts allow-forms"
      srcDoc={BRIDGE_HTML + source.html}
      style={frameStyle}
    />
  );
}

const frameStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
  background: 'white',
};
