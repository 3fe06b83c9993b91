import type { ReactNode } from 'react';
import { WebView as SystemWebView } from 'react-native-webview';
import type { WebViewProps } from '../webTypes';

/** The URL of `source.html` and its anchors. iOS requests permission to load it. */
const INLINE_DOCUMENT_URL = /^about:blank($|#|%23)/;

export function WebView({
  source,
  accessibilityLabel,
  onMessage,
  onNavigationRequest,
}: WebViewProps): ReactNode {
  return (
    <SystemWebView
      source={source}
      accessibilityLabel={accessibilityLabel}
      incognito
      mediaCapturePermissionGrantType="deny"
      // Without these two, other schemes and target="_blank" links bypass onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) =>
        INLINE_DOCUMENT_URL.test(url) || (onNavigationRequest?.(url) ?? false)
      }
      onMessage={event => onMessage?.(event.nativeEvent.data)}
    />
  );
}
