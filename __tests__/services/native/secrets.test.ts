import * as Keychain from 'react-native-keychain';
import { createSecretStorage } from '../../../src/services/native/secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const secrets = createSecretStorage();

test('stores a secret that stays on this device', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service: 'member' });

  await secrets.setSecret('member', 'abc');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('member', 'abc', {
    service: 'member',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secrets.setSecret('member', 'abc')).rejects.toThrow(
    'did not store key "member"',
  );
});

test.each([
  [{ username: 'member', password: 'abc' }, 'abc'],
  [false, null],
])('maps the keychain entry %j to %j', async (credentials, expected) => {
  keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await secrets.getSecret('member')).toBe(expected);
  expect(keychain.getGenericPassword).toHaveBeenCalledWith({
    service: 'member',
  });
});

test('deletes the entry of the given key', async () => {
  await secrets.deleteSecret('member');

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'member',
  });
});
