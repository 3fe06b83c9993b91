import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../webTypes';
import { convertPathToUri } from './fileUri';

const FIT_WIDTH_POLICY = 0;

export function PdfView({
  path,
  accessibilityLabel,
  initialPageNumber,
  zoom,
  maxZoom,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <View aria-label={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri: convertPathToUri(path) }}
        // Android reloads the file whenever a prop changes, so gestures never update these two.
        page={initialPageNumber}
        scale={zoom}
        maxScale={maxZoom}
        fitPolicy={FIT_WIDTH_POLICY}
        spacing={8}
        trustAllCerts={false}
        style={styles.fill}
        onPageChanged={pageNumber => onPageChange(pageNumber)}
        onPressLink={onLinkPress}
        onError={() => onError()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
