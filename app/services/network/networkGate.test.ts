import {inspect} from 'node:util';
import {waitFor} from '@testing-library/react-native';
import {SEARCH_PATH} from '../../../dev/standIn/addresses';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {createTestContext} from '../../../test/testServices';
import {readNetworkActivity} from '../../database/networkActivityRepository';
import {MAX_ACTIVITY_ENTRY_COUNT} from '../../domain/networkActivity';
import {TEMPORARY_DIRECTORY} from '../fileSystem';
import {createOnlineServices} from './onlineServices';

const standIn = setUpStandIn();

function createPolicy(changes = {}, isConnected = true) {
  const isAllowed = {discovery: true, download: true, search: true, feedback: true, ...changes};
  return {isConnected, isAllowed};
}

async function createGate(policy = createPolicy()) {
  const {services, database} = await createTestContext({});
  await services.fileSystem.createDirectory(TEMPORARY_DIRECTORY);
  const {network, activityLog} = createOnlineServices(services, database);
  if (policy) {
    network.setPolicy(policy);
  }
  const url = standIn.addresses.searchUrl;
  const transfer = {
    url,
    headers: {},
    destinationPath: `${TEMPORARY_DIRECTORY}/range`,
    downloadId: 'model-1',
    validateResponse() {},
  };
  return {
    services,
    network,
    activityLog,
    requestJson: changes => network.requestJson({feature: 'search', url, ...changes}),
    downloadRange: changes =>
      network.downloadToFile({...transfer, ...changes}, new AbortController().signal),
    listEntries: async () => (await readNetworkActivity(database)).entries,
  };
}

function addFault(fault) {
  return standIn.addFault({path: SEARCH_PATH, ...fault});
}

function waitForRequest(fields = {}) {
  return waitFor(async () => expect(await standIn.listRequests()).toMatchObject([fields]));
}

describe('before a request', () => {
  test.each([
    ['no policy is set', null, 'disabled'],
    ['its feature is off', createPolicy({search: false}), 'disabled'],
    ['the device is offline', createPolicy({}, false), 'offline'],
  ])('sends and records nothing when %s', async (_condition, policy, code) => {
    const {requestJson, listEntries} = await createGate(policy);

    await expect(requestJson()).rejects.toMatchObject({code});

    expect(await standIn.listRequests()).toEqual([]);
    expect(await listEntries()).toEqual([]);
  });

  test('refuses a download when its feature is off', async () => {
    const {downloadRange} = await createGate(createPolicy({download: false}));

    await expect(downloadRange()).rejects.toMatchObject({code: 'disabled'});

    expect(await standIn.listRequests()).toEqual([]);
  });

  test('sends nothing when the feature turns off while the entry is written', async () => {
    const {network, requestJson} = await createGate();
    const response = requestJson();

    network.setPolicy(createPolicy({search: false}));

    await expect(response).rejects.toMatchObject({code: 'disabled'});
    expect(await standIn.listRequests()).toEqual([]);
  });

  test('sends nothing when the entry cannot be written', async () => {
    const {services, requestJson} = await createGate();
    services.sqlDriver.isDiskFull = true;

    await expect(requestJson()).rejects.toThrow('disk is full');

    expect(await standIn.listRequests()).toEqual([]);
  });

  test('refuses a URL with credentials before its host', async () => {
    const {requestJson} = await createGate();
    const url = standIn.addresses.searchUrl.replace('//', '//user@');

    await expect(requestJson({url})).rejects.toThrow('no credentials');
  });
});

describe('during a request', () => {
  beforeEach(() => addFault({type: 'hang'}));

  test.each([
    ['requestJson', createPolicy({search: false}), 'disabled'],
    ['requestJson', createPolicy({}, false), 'offline'],
    ['downloadRange', createPolicy({download: false}), 'disabled'],
    ['downloadRange', createPolicy({}, false), 'offline'],
  ])('closes the connection of %s under the policy %j', async (method, policy, code) => {
    const gate = await createGate();
    const response = gate[method]();
    await waitForRequest();

    gate.network.setPolicy(policy);

    await expect(response).rejects.toMatchObject({code});
    await waitForRequest({isClosed: true});
  });

  test('runs until the caller aborts when another feature turns off', async () => {
    const {network, requestJson} = await createGate();
    const controller = new AbortController();
    const response = requestJson({signal: controller.signal});
    await waitForRequest();

    network.setPolicy(createPolicy({discovery: false}));
    controller.abort();

    await expect(response).rejects.toMatchObject({code: 'aborted'});
  });
});

describe('responses', () => {
  test('resolves with the status, headers and body of an error response', async () => {
    const {requestJson} = await createGate();
    await addFault({type: 'respond', statusCode: 429, headers: {'Retry-After': '5'}, body: [1]});

    expect(await requestJson()).toMatchObject({
      statusCode: 429,
      headers: {'retry-after': '5'},
      body: [1],
    });
  });

  test('has no body when the response is HTML', async () => {
    const {requestJson} = await createGate();
    await addFault({type: 'respond', statusCode: 200, body: '<h1>Sign in</h1>'});

    expect((await requestJson()).body).toBeUndefined();
  });

  test('rejects a response above maxResponseBytes', async () => {
    const {requestJson} = await createGate();
    await addFault({type: 'respond', statusCode: 200, body: 'x'.repeat(1001)});

    await expect(requestJson({maxResponseBytes: 1000})).rejects.toMatchObject({code: 'tooLarge'});
  });

  test('keeps the headers and query out of the error of a dropped connection', async () => {
    const {requestJson} = await createGate();
    await addFault({type: 'drop'});

    const error = await requestJson({headers: {Key: 'secret'}, params: {q: 'secret'}}).catch(
      rejection => rejection,
    );

    expect(error.code).toBe('connectionFailed');
    expect(inspect(error, {showHidden: true, depth: null})).not.toContain('secret');
  });

  test('reports a dropped download as a failed connection', async () => {
    const {downloadRange} = await createGate();
    await addFault({type: 'drop'});

    await expect(downloadRange()).rejects.toMatchObject({code: 'connectionFailed'});
  });

  test('passes on the exception of validateResponse', async () => {
    const {downloadRange} = await createGate();
    const error = new RangeError('Content-Range is missing');

    const response = downloadRange({
      validateResponse() {
        throw error;
      },
    });

    await expect(response).rejects.toBe(error);
  });
});

describe('activity', () => {
  test('records only the feature, host and time of a request', async () => {
    const {requestJson, listEntries} = await createGate();

    await requestJson({params: {q: 'private question'}});

    expect(await listEntries()).toEqual([
      {id: 1, feature: 'search', host: '127.0.0.1', startedAt: expect.any(Number)},
    ]);
  });

  test('records one entry for all ranges of a download', async () => {
    const {downloadRange, listEntries} = await createGate();

    await downloadRange();
    await downloadRange();

    expect(await listEntries()).toMatchObject([{feature: 'download'}]);
  });

  test('records a new entry when an ended download is repeated', async () => {
    const {network, downloadRange, listEntries} = await createGate();
    await downloadRange();
    await network.endDownload('model-1');

    await downloadRange();

    expect(await listEntries()).toHaveLength(2);
  });

  test('deletes the oldest entry at the limit', async () => {
    const {activityLog, listEntries} = await createGate();
    await activityLog.recordRequest('feedback', standIn.baseUrl);

    for (let index = 0; index < MAX_ACTIVITY_ENTRY_COUNT; index += 1) {
      await activityLog.recordRequest('search', standIn.baseUrl);
    }

    const features = (await listEntries()).map(entry => entry.feature);
    expect(features).toEqual(Array(MAX_ACTIVITY_ENTRY_COUNT).fill('search'));
  });
});
