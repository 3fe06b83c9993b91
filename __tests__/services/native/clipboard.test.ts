import Clipboard from '@react-native-clipboard/clipboard';
import { createClipboard } from '../../../src/services/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies text to the system clipboard', () => {
  createClipboard().copyText('hello');

  expect(Clipboard.setString).toHaveBeenCalledWith('hello');
});
