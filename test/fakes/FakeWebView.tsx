import { View } from 'react-native';
import type { WebViewProps } from '../../src/services/webTypes';

/**
 * Runs no page. A test finds `web-view`, reads `props.source`, and acts as the page with
 * `fireEvent(webView, 'message', data)` or `fireEvent(webView, 'navigationRequest', url)`.
 */
export function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}
