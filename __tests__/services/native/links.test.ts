import { Linking } from 'react-native';
import { createLinks } from '../../../src/services/native/links';

test('opens a URL through the system', async () => {
  await createLinks().openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});
