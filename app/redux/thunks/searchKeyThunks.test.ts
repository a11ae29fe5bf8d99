import {addListener} from '@reduxjs/toolkit';
import {createTestServices, startTestStore} from '../../../test/testServices';
import {saveSearchKey} from './searchKeyThunks';

const KEY = 'BSA-private_key';

function recordActions(store) {
  const actions = [];
  store.dispatch(addListener({predicate: () => true, effect: action => actions.push(action)}));
  return actions;
}

test('keeps the key out of the actions, the state and the database', async () => {
  const {store, sqlDriver, searchKeyStore} = await startTestStore();
  const actions = recordActions(store);

  await store.dispatch(saveSearchKey(KEY));

  const databaseFile = Buffer.from(sqlite3.capi.sqlite3_js_db_export(sqlDriver.connection));
  expect(searchKeyStore.key).toBe(KEY);
  expect(JSON.stringify([actions, store.getState()])).not.toContain(KEY);
  expect(databaseFile.includes(KEY)).toBe(false);
});

test('keeps a keychain error that repeats the key out of the actions', async () => {
  const {store, searchKeyStore} = await startTestStore();
  jest.spyOn(searchKeyStore, 'writeKey').mockRejectedValue(new Error(`Cannot encrypt ${KEY}`));
  const actions = recordActions(store);

  expect(await store.dispatch(saveSearchKey(KEY))).toBe('keychainFailed');

  expect(JSON.stringify(actions)).not.toContain(KEY);
});

test.each([
  ['only whitespace', ' \n'],
  ['a line break inside', 'key\r\nCookie: 1'],
  ['a character that a header cannot hold', 'nøgle'],
  ['more than 256 characters', 'k'.repeat(257)],
])('refuses a key with %s', async (_content, text) => {
  const {store, searchKeyStore} = await startTestStore();

  expect(await store.dispatch(saveSearchKey(text))).toBe('malformed');

  expect(searchKeyStore.key).toBeNull();
});

test('deletes the key of a previous installation on first launch', async () => {
  const services = createTestServices();
  services.searchKeyStore.key = KEY;

  await startTestStore({services, isFirstLaunch: true});

  expect(services.searchKeyStore.key).toBeNull();
});
