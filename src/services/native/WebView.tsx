import type { ReactNode } from 'react';
import { WebView as SystemWebView } from 'react-native-webview';
import type { WebViewProps } from '../webTypes';

/** The URL of `source.html` and its anchors. iOS requests permission to load it. */
const INLINE_DOCUMENT_URL = /^about:blank($|#|%23)/;

export const ISOLATION_PROPS = {
  incognito: true,
  mediaCapturePermissionGrantType: 'deny' as const,
  // Without these two, other schemes and target="_blank" links bypass onShouldStartLoadWithRequest.
  originWhitelist: ['*'],
  setSupportMultipleWindows: false,
};

export function WebView({
  source,
  accessibilityLabel,
  onMessage,
  onNavigationRequest,
}: WebViewProps): ReactNode {
  return (
    <SystemWebView
      {...ISOLATION_PROPS}
      source={source}
      accessibilityLabel={accessibilityLabel}
      onShouldStartLoadWithRequest={({ url }) =>
        INLINE_DOCUMENT_URL.test(url) || (onNavigationRequest?.(url) ?? false)
      }
      onMessage={event => onMessage?.(event.nativeEvent.data)}
    />
  );
}
