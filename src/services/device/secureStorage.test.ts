import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: 0,
    deleteItemAsync: async (key: string) => values.delete(key),
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
  };
});

beforeEach(() => secureStorage.setItem('deviceId', 'secret'));

it('reads a stored value', async () => {
  expect(await secureStorage.getItem('deviceId')).toBe('secret');
});

it('reads null after the value is removed', async () => {
  await secureStorage.removeItem('deviceId');

  expect(await secureStorage.getItem('deviceId')).toBeNull();
});

it('stores values so that they can be read while the phone is locked', () => {
  expect(setItemAsync).toHaveBeenLastCalledWith('deviceId', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});
