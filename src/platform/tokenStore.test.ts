import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('saves the token so that a locked phone can read it, on this phone alone', async () => {
  setGenericPassword.mockResolvedValue({});

  await tokenStore.save('secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('fails when the keychain does not take the token', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.save('secret')).rejects.toThrow('keychain');
});

test('reads a keychain error as signed out', async () => {
  getGenericPassword.mockRejectedValue(new Error('Key invalidated'));

  expect(await tokenStore.read()).toBeNull();
});
