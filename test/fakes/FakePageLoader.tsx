import { View } from 'react-native';
import type { PageLoaderProps } from '../../src/services/webTypes';

/** Loads nothing. A test finds `page-loader` and fires its `message` and `failure` events. */
export function FakePageLoader(props: PageLoaderProps) {
  return <View testID="page-loader" {...props} />;
}
