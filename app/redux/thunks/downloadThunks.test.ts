import fc from 'fast-check';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {listRangeOffsets} from '../../../dev/standIn/models/downloadControl';
import {getModelFiles} from '../../../dev/standIn/models/modelFiles';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {startDiscoveryStore, waitForModel} from '../../../test/modelStore';
import {restartServices, startTestStore} from '../../../test/testServices';
import {isInstalled} from '../../domain/model';
import {MIN_RANGE_BYTES} from '../../domain/models/download';
import {selectStoredModel} from '../selectors/modelSelectors';
import {downloadModel, pauseDownload} from './downloadThunks';
import {deleteModel} from './modelThunks';
import {changeSettings} from './settingsThunks';

const MODEL_ID = 'catalog:demo-q2';
const standIn = setUpStandIn();

afterEach(() => jest.useRealTimers());

function getModel(store) {
  return selectStoredModel(store.getState(), MODEL_ID);
}

/** Resolves when the first range is on disk and the server has received the second request. */
async function startStalledDownload() {
  const context = await startDiscoveryStore(standIn);
  await standIn.addFault({path: '/storage/', type: 'hang', atByte: MIN_RANGE_BYTES + 10, count: 1});
  const download = context.store.dispatch(downloadModel(MODEL_ID));
  while ((await listRangeOffsets(standIn)).length < 2) {
    await yieldToEventLoop();
  }
  return {...context, download};
}

/** Resolves to the time that the download spent waiting between attempts. */
async function downloadWithFakeTimers(store, modelId = MODEL_ID) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  const startedAt = Date.now();
  let isRunning = true;
  store.dispatch(downloadModel(modelId)).then(() => (isRunning = false));
  while (isRunning) {
    jest.runOnlyPendingTimers();
    await yieldToEventLoop();
  }
  return Date.now() - startedAt;
}

describe('a download', () => {
  test('installs the bytes that the server has', async () => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);

    await store.dispatch(downloadModel(MODEL_ID));

    expect(await fileSystem.computeSha256(getModel(store).filePath)).toBe(
      (await getModelFiles()).q2.sha256,
    );
  });

  test('leaves one file, whose name does not come from the server', async () => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);

    await store.dispatch(downloadModel(MODEL_ID));

    expect([...fileSystem.files.keys()]).toEqual([
      expect.stringMatching(/^models\/[0-9a-f-]{36}\.gguf$/),
    ]);
  });

  test('reads the trained context of a hub entry from its header', async () => {
    const {store} = await startDiscoveryStore(standIn);
    const {id} = store.getState().discovery.result.entries.find(({source}) => source === 'hub');

    await store.dispatch(downloadModel(id));

    expect(selectStoredModel(store.getState(), id)).toMatchObject({
      state: 'installed',
      trainedContext: 4096,
    });
  });

  test('runs once when it is started twice', async () => {
    const {store} = await startDiscoveryStore(standIn);

    await Promise.all([
      store.dispatch(downloadModel(MODEL_ID)),
      store.dispatch(downloadModel(MODEL_ID)),
    ]);

    expect((await listRangeOffsets(standIn)).filter(offset => offset === 0)).toHaveLength(1);
  });

  test('adds one network activity entry', async () => {
    const {store} = await startDiscoveryStore(standIn);

    await store.dispatch(downloadModel(MODEL_ID));

    const {entries} = store.getState().online.activity;
    expect(entries.filter(({feature}) => feature === 'download')).toHaveLength(1);
  });

  test('does not start with discovery off', async () => {
    const {store} = await startDiscoveryStore(standIn);
    await store.dispatch(changeSettings({discoveryEnabled: false}));

    await store.dispatch(downloadModel(MODEL_ID));

    expect(await listRangeOffsets(standIn)).toEqual([]);
  });

  test.each([
    {spareBytes: 200e6 - 1, expectedState: undefined},
    {spareBytes: 200e6, expectedState: 'installed'},
  ])('needs its size plus 200 MB: $spareBytes spare bytes', async ({spareBytes, expectedState}) => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);
    fileSystem.freeBytes = (await getModelFiles()).q2.bytes.length + spareBytes;

    await store.dispatch(downloadModel(MODEL_ID));

    expect(getModel(store)?.state).toBe(expectedState);
  });

  test('leaves no file when it is cancelled', async () => {
    const {store, fileSystem} = await startStalledDownload();

    await store.dispatch(deleteModel(MODEL_ID));

    expect(fileSystem.files.size).toBe(0);
  });
});

describe('a dropped connection', () => {
  test('at 40% resumes from the bytes on disk', async () => {
    const {store} = await startDiscoveryStore(standIn);
    const atByte = Math.round((await getModelFiles()).q2.bytes.length * 0.4);
    await standIn.addFault({path: '/storage/', type: 'drop', atByte, count: 1});

    await downloadWithFakeTimers(store);

    const expectedOffsets = [0, 1, 3, 3, 4, 6].map(count => count * MIN_RANGE_BYTES);
    expect(await listRangeOffsets(standIn)).toEqual(expectedOffsets);
    expect(getModel(store).state).toBe('installed');
  });

  test('is retried with exponential backoff', async () => {
    const {store} = await startDiscoveryStore(standIn);
    await standIn.addFault({path: '/storage/', type: 'drop', count: 3});

    const waitedMs = await downloadWithFakeTimers(store);

    expect(waitedMs).toBe(500 + 1000 + 2000);
  });

  test('at 50 seeded offsets ends with the right SHA-256', async () => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);
    const {q8} = await getModelFiles();
    for (const atByte of fc.sample(fc.noBias(fc.nat(q8.bytes.length - 1)), {
      seed: 7,
      numRuns: 50,
    })) {
      await standIn.addFault({path: '/storage/', type: 'drop', atByte, count: 1});
    }

    await downloadWithFakeTimers(store, 'catalog:demo-q8');

    const offsets = await listRangeOffsets(standIn);
    expect(offsets.length - new Set(offsets).size).toBe(50);
    const {filePath} = selectStoredModel(store.getState(), 'catalog:demo-q8');
    expect(await fileSystem.computeSha256(filePath)).toBe(q8.sha256);
  });

  test.each([
    {type: 'drop'},
    {type: 'respond', statusCode: 429},
    {type: 'respond', statusCode: 500},
  ])('or a transient error pauses the download after 7 attempts: %j', async fault => {
    const {store} = await startDiscoveryStore(standIn);
    await standIn.addFault({path: '/storage/', ...fault});

    await downloadWithFakeTimers(store);

    expect(await listRangeOffsets(standIn)).toHaveLength(7);
    expect(getModel(store)).toMatchObject({state: 'paused', pauseReason: 'serverUnreachable'});
  });

  test('that the transfer does not report appends no short body', async () => {
    const {store} = await startDiscoveryStore(standIn);
    const {q2} = await getModelFiles();
    const headers = {'Content-Range': `bytes 0-${MIN_RANGE_BYTES - 1}/${q2.bytes.length}`};
    await standIn.addFault({
      path: '/storage/',
      type: 'respond',
      statusCode: 206,
      headers,
      body: 'GGUF',
      count: 1,
    });

    await downloadWithFakeTimers(store);

    expect(getModel(store).sha256).toBe(q2.sha256);
  });
});

describe('an unfinished download', () => {
  test('pauses when the phone goes offline', async () => {
    const {store, connectivity, download} = await startStalledDownload();

    connectivity.setConnected(false);
    await download;

    expect(getModel(store)).toMatchObject({state: 'paused', downloadedBytes: MIN_RANGE_BYTES});
  });

  test('pauses when discovery is turned off', async () => {
    const {store, download} = await startStalledDownload();

    await store.dispatch(changeSettings({discoveryEnabled: false}));
    await download;

    expect(getModel(store).state).toBe('paused');
  });

  test('resumes when the network returns before the aborted transfer has settled', async () => {
    const {store, connectivity} = await startStalledDownload();
    connectivity.setConnected(false);

    connectivity.setConnected(true);

    const {sha256} = await waitForModel(store, MODEL_ID, isInstalled);
    expect(sha256).toBe((await getModelFiles()).q2.sha256);
  });

  test('resumes in the foreground after it stopped in the background', async () => {
    const {store, lifecycle} = await startDiscoveryStore(standIn);
    await standIn.addFault({path: '/storage/', type: 'drop', count: 7});
    lifecycle.setForeground(false);
    await downloadWithFakeTimers(store);

    lifecycle.setForeground(true);

    await expect(waitForModel(store, MODEL_ID, isInstalled)).resolves.toMatchObject({
      pauseReason: null,
    });
  });

  test('resumes from the bytes on disk after a restart', async () => {
    const {services} = await startStalledDownload();

    const {store} = await startTestStore({services: restartServices(services)});

    await waitForModel(store, MODEL_ID, isInstalled);
    expect((await listRangeOffsets(standIn)).slice(0, 3)).toEqual([
      0,
      MIN_RANGE_BYTES,
      MIN_RANGE_BYTES,
    ]);
  });

  test('stays paused after a restart with discovery off', async () => {
    const {services} = await startStalledDownload();

    const {store} = await startTestStore({
      services: restartServices(services),
      settings: {discoveryEnabled: false},
    });
    await yieldToEventLoop();

    expect(getModel(store)).toMatchObject({state: 'paused', downloadedBytes: MIN_RANGE_BYTES});
  });

  test('is installed after a restart between its rename and its database write', async () => {
    const {store: previousStore, services, fileSystem} = await startStalledDownload();
    fileSystem.files.clear();
    fileSystem.appendBytes(getModel(previousStore).filePath, (await getModelFiles()).q2.bytes);

    const {store} = await startTestStore({services: restartServices(services)});

    await waitForModel(store, MODEL_ID, isInstalled);
    expect(await listRangeOffsets(standIn)).toHaveLength(2);
  });

  test('pauses before it fills the disk', async () => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);
    const download = store.dispatch(downloadModel(MODEL_ID));
    await waitForModel(store, MODEL_ID, model => model.downloadedBytes > 0);

    fileSystem.freeBytes = 50e6;
    await download;

    expect(getModel(store)).toMatchObject({state: 'paused', pauseReason: 'insufficientStorage'});
  });

  test('resumes inside a range that was only partly appended', async () => {
    const {store, fileSystem} = await startDiscoveryStore(standIn);
    jest.spyOn(fileSystem, 'appendFile').mockImplementationOnce(async (sourcePath, path) => {
      fileSystem.appendBytes(path, fileSystem.getFile(sourcePath).subarray(0, 1001));
      throw new Error('ENOSPC');
    });
    await store.dispatch(downloadModel(MODEL_ID));

    await store.dispatch(downloadModel(MODEL_ID));

    expect((await listRangeOffsets(standIn)).slice(0, 2)).toEqual([0, 1001]);
    expect(getModel(store).sha256).toBe((await getModelFiles()).q2.sha256);
  });
});

describe('a download that the user paused', () => {
  async function startPausedDownload() {
    const context = await startStalledDownload();
    await context.store.dispatch(pauseDownload({modelId: MODEL_ID, pauseReason: 'user'}));
    return context;
  }

  test('resumes on request', async () => {
    const {store} = await startPausedDownload();

    await store.dispatch(downloadModel(MODEL_ID));

    expect(getModel(store).sha256).toBe((await getModelFiles()).q2.sha256);
  });

  test('stays paused when the network returns', async () => {
    const {store, connectivity} = await startPausedDownload();
    connectivity.setConnected(false);

    connectivity.setConnected(true);
    await yieldToEventLoop();

    expect(getModel(store).state).toBe('paused');
  });

  test('stays paused after a restart', async () => {
    const {services} = await startPausedDownload();

    const {store} = await startTestStore({services: restartServices(services)});
    await yieldToEventLoop();

    expect(getModel(store).state).toBe('paused');
  });

  test.each([
    ['the whole file', {type: 'ignoreRange'}],
    ['an HTML page', {type: 'respond', statusCode: 200, body: '<h1>Sign in to the Wi-Fi</h1>'}],
    [
      'another range',
      {type: 'respond', statusCode: 206, body: 'GGUF', headers: {'Content-Range': 'bytes 0-3/*'}},
    ],
    ['status 401', {type: 'respond', statusCode: 401}],
  ])('appends nothing when the server answers its next range with %s', async (_name, fault) => {
    const {store, fileSystem} = await startPausedDownload();
    await standIn.addFault({path: '/storage/', ...fault});

    await store.dispatch(downloadModel(MODEL_ID));

    expect(await fileSystem.getFileSize(`${getModel(store).filePath}.part`)).toBe(MIN_RANGE_BYTES);
    expect(getModel(store).pauseReason).toBe('invalidResponse');
  });

  test('fails when the server has replaced the file with one of the same size', async () => {
    const {store} = await startPausedDownload();
    const headers = {
      'Content-Range': `bytes ${MIN_RANGE_BYTES}-${2 * MIN_RANGE_BYTES - 1}/*`,
      ETag: '"replaced"',
    };
    await standIn.addFault({path: '/storage/', type: 'respond', statusCode: 206, headers});

    await store.dispatch(downloadModel(MODEL_ID));

    expect(getModel(store)).toMatchObject({state: 'failed', failureReason: 'fileChanged'});
  });
});
