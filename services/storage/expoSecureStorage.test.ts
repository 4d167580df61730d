import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is written so that it stays readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a read error is not converted to a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Keychain error.'));

  await expect(expoSecureStorage.getItem('key')).rejects.toThrow('Keychain error.');
});
