import { View } from 'react-native';
import type { PdfViewProps } from '../../src/services/webTypes';

/** Draws nothing. A test finds `pdf-view`, reads its props and fires its events. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
