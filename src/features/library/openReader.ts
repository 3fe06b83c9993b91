import type { AppNavigation } from '../../navigation/routes';
import type { TextLocation } from './schemas';

export function openReader(
  navigation: AppNavigation,
  location: TextLocation,
): void {
  navigation.navigate('LibraryReader', { location });
}
