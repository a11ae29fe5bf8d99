import {keychainItems} from '../../test/native/keychain';
import {searchKeyStore} from './searchKeyStore';

jest.mock('react-native-keychain', () => jest.requireActual('../../test/native/keychain'));

beforeEach(() => keychainItems.clear());

test('reads null when no key is stored', async () => {
  expect(await searchKeyStore.readKey()).toBeNull();
});

test('reads the stored key', async () => {
  await searchKeyStore.writeKey('key-1');

  expect(await searchKeyStore.readKey()).toBe('key-1');
});

test('stores the key so that it cannot migrate to another device', async () => {
  await searchKeyStore.writeKey('key-1');

  expect([...keychainItems.values()]).toMatchObject([
    {accessible: 'AccessibleWhenUnlockedThisDeviceOnly'},
  ]);
});

test('deletes the key', async () => {
  await searchKeyStore.writeKey('key-1');

  await searchKeyStore.deleteKey();

  expect(keychainItems.size).toBe(0);
});
