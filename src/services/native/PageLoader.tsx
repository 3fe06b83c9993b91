import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView as SystemWebView } from 'react-native-webview';
import { useTheme } from '../../theme/ThemeProvider';
import type { PageLoaderProps } from '../webTypes';
import { ISOLATION_PROPS } from './WebView';

const ALLOWED_URL_PATTERN = /^(https?:\/\/|about:blank$)/i;

export function PageLoader({
  url,
  viewport,
  script,
  onMessage,
  onFailure,
}: PageLoaderProps): ReactNode {
  const { colors } = useTheme();
  // A WebView with no size or `display: none` may never load, so an opaque view covers it instead.
  return (
    <View aria-hidden style={styles.container}>
      <View style={viewport}>
        <SystemWebView
          {...ISOLATION_PROPS}
          source={{ uri: url }}
          // Android can miss the early injection, and one stalled image postpones the late one.
          injectedJavaScriptBeforeContentLoaded={script}
          injectedJavaScript={script}
          // The print engine ignores the system text size, and must get the same layout.
          textZoom={100}
          onShouldStartLoadWithRequest={request =>
            ALLOWED_URL_PATTERN.test(request.url)
          }
          onMessage={event => onMessage(event.nativeEvent.data)}
          onError={() => onFailure({ type: 'network' })}
          onHttpError={({ nativeEvent: { statusCode } }) =>
            onFailure({ type: 'http', statusCode })
          }
          onRenderProcessGone={() => onFailure({ type: 'crash' })}
          onContentProcessDidTerminate={() => onFailure({ type: 'crash' })}
        />
      </View>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
