import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('opens a named database instead of the legacy store', () => {
  createStorage().openDatabase('todos');

  expect(createAsyncStorage).toHaveBeenCalledWith('todos');
});
