import {waitFor} from '@testing-library/react-native';
import {SEARCH_PATH, STAND_IN_SEARCH_KEY} from '../../../dev/standIn/addresses';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {createTestServices, startTestStore} from '../../../test/testServices';
import {selectIsSearchAvailable} from '../selectors/onlineSelectors';
import {removeSearchKey} from './searchKeyThunks';
import {searchWeb} from './searchWeb';
import {changeSettings} from './settingsThunks';

const standIn = setUpStandIn();

afterEach(() => jest.useRealTimers());

async function startSearchStore({key = STAND_IN_SEARCH_KEY, searchEnabled = true, addresses} = {}) {
  const services = {...createTestServices(), addresses: {...standIn.addresses, ...addresses}};
  services.searchKeyStore.key = key;
  const context = await startTestStore({services, settings: {searchEnabled}});
  const controller = new AbortController();
  const runSearch = (text = 'Ferries to Bornholm', language = 'en') =>
    context.store.dispatch(searchWeb(text, language, controller.signal));
  return {...context, controller, runSearch};
}

function respondWith(statusCode, body) {
  return standIn.addFault({path: SEARCH_PATH, type: 'respond', statusCode, body});
}

async function startHangingSearch() {
  const context = await startSearchStore();
  await standIn.addFault({path: SEARCH_PATH, type: 'hang'});
  const outcome = context.runSearch();
  await waitFor(async () => expect(await standIn.listRequests()).toHaveLength(1));
  return {...context, outcome};
}

test('returns three results as plain text', async () => {
  const {runSearch} = await startSearchStore();

  const {results} = await runSearch();

  expect(results).toHaveLength(3);
  expect(results[0]).toEqual({
    title: 'Ferries to Bornholm: routes & timetables',
    url: 'https://ferries.example/bornholm',
    snippet: 'The fast ferry from Ystad reaches Rønne in 80 minutes.',
  });
});

test('sends a Danish message as one parameter, with the Danish locale', async () => {
  const {runSearch} = await startSearchStore();
  const text = 'Ærø &count=20 #1 + 100% [ja]?';

  await runSearch(text, 'da');

  const [request] = await standIn.listRequests();
  expect(request.query).toEqual({
    q: text,
    count: '3',
    result_filter: 'web',
    text_decorations: 'false',
    country: 'DK',
    search_lang: 'da',
  });
});

test('truncates the longest message to a query that the provider accepts', async () => {
  const {runSearch} = await startSearchStore();

  expect(await runSearch('færgeoverfarten '.repeat(500))).toMatchObject({status: 'found'});
});

test('skips malformed results and keeps the first three others', async () => {
  const {runSearch} = await startSearchStore();
  const validResults = [...'ABCD'].map(title => ({title, url: 'https://ferries.example/'}));
  await respondWith(200, {web: {results: [null, {title: 'E', url: 'file:e'}, ...validResults]}});

  const {results} = await runSearch();

  expect(results.map(result => result.title)).toEqual(['A', 'B', 'C']);
});

test.each([
  ['the switch is off', {searchEnabled: false}],
  ['no key is set', {key: null}],
  ['the build has no address', {addresses: {searchUrl: null}}],
])('is unavailable and sends nothing when %s', async (_condition, options) => {
  const {store, runSearch} = await startSearchStore(options);

  await runSearch();

  expect(selectIsSearchAvailable(store.getState())).toBe(false);
  expect(await standIn.listRequests()).toEqual([]);
});

test('reports a key that the provider does not know', async () => {
  const {runSearch} = await startSearchStore({key: 'unknown-key'});

  expect(await runSearch()).toEqual({status: 'failed', failure: 'keyRejected'});
});

test.each([
  [401, {}, 'keyRejected'],
  [422, {error: {code: 'VALIDATION'}}, 'failed'],
  [429, {}, 'rateLimited'],
  [500, {}, 'failed'],
  [200, '<h1>Sign in to the hotel network</h1>', 'failed'],
  [200, {type: 'search'}, 'noResults'],
  [200, {web: {results: []}}, 'noResults'],
])('reports status %i with body %j as %s', async (statusCode, body, failure) => {
  const {runSearch} = await startSearchStore();
  await respondWith(statusCode, body);

  expect(await runSearch()).toEqual({status: 'failed', failure});
});

test('reports that the phone is offline', async () => {
  const {connectivity, runSearch} = await startSearchStore();
  connectivity.setConnected(false);

  expect(await runSearch()).toEqual({status: 'failed', failure: 'offline'});
});

test('reports a keychain error as a failure', async () => {
  const {searchKeyStore, runSearch} = await startSearchStore();
  jest.spyOn(searchKeyStore, 'readKey').mockRejectedValue(new Error('The device is locked'));

  expect(await runSearch()).toEqual({status: 'failed', failure: 'failed'});
});

test('reports a timeout after 8 seconds', async () => {
  const {runSearch} = await startSearchStore();
  await standIn.addFault({path: SEARCH_PATH, type: 'hang'});
  jest.useFakeTimers();
  const handleOutcome = jest.fn();
  runSearch().then(handleOutcome);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleOutcome).toHaveBeenCalledWith({status: 'failed', failure: 'timeout'});
});

test('is cancelled when its signal is aborted', async () => {
  const {controller, outcome} = await startHangingSearch();

  controller.abort();

  expect(await outcome).toEqual({status: 'cancelled'});
});

test.each([
  ['the switch turns off', () => changeSettings({searchEnabled: false})],
  ['the key is removed', removeSearchKey],
])('fails without waiting for the timeout when %s', async (_event, createAction) => {
  const {store, outcome} = await startHangingSearch();

  await store.dispatch(createAction());

  expect(await outcome).toEqual({status: 'failed', failure: 'failed'});
});
