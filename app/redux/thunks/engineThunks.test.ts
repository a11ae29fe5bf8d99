import {
  flushPromises,
  restartTestChat,
  startStreamingReply,
  startTestChat,
} from '../../../test/startTestChat';
import {createTestServices, restartServices} from '../../../test/testServices';
import {readSettings} from '../../database/settingsRepository';
import {InsufficientStorageError} from '../../services/bundledModel';
import {selectLoadFailure, selectSmallerContextSize} from '../selectors/engineSelectors';
import {openChat} from './chatThunks';
import {clearEngineLimits} from './engineThunks';
import {retryLoad} from './prepareChat';
import {changeSettings} from './settingsThunks';

jest.useFakeTimers();

function createServicesWithMemory(gibibytes) {
  const services = createTestServices();
  services.memory.totalBytes = gibibytes * 2 ** 30;
  return services;
}

/** Resolves to the services of the launch after the crash. */
async function crashDuringLoad(services = createTestServices(), settings = {}) {
  services.engine.holdNextLoad();
  await startTestChat({services, settings});
  return restartServices(services);
}

describe('loading', () => {
  test('five chats opened during a load share it', async () => {
    const services = createTestServices();
    services.engine.options.loadDelayMs = 2000;
    const {engine, store} = await startTestChat({services});

    for (const conversationId of ['a', 'b', 'c', 'd', 'e']) {
      await store.dispatch(openChat({conversationId}));
    }
    await jest.advanceTimersByTimeAsync(10_000);

    expect(engine.loads).toHaveLength(1);
    expect(engine.violations).toEqual([]);
  });

  test('first launch on a 4 GiB phone chooses a smaller context', async () => {
    const {store} = await startTestChat({
      services: createServicesWithMemory(4),
      isFirstLaunch: true,
    });

    expect(store.getState().settings.contextSize).toBeLessThan(4096);
  });

  test('a context that cannot fit is refused without a load', async () => {
    const {engine, store} = await startTestChat({
      services: createServicesWithMemory(4),
      settings: {contextSize: 16384},
    });

    expect(selectLoadFailure(store.getState())).toEqual({cause: 'outOfMemory'});
    expect(engine.loads).toEqual([]);
  });

  test('the offered smaller context loads', async () => {
    const {store} = await startTestChat({
      services: createServicesWithMemory(4),
      settings: {contextSize: 16384},
    });

    await store.dispatch(changeSettings({contextSize: selectSmallerContextSize(store.getState())}));
    await flushPromises();

    expect(store.getState().engine.status.kind).toBe('ready');
  });

  test('Retry loads the model after an interrupted copy', async () => {
    const services = createTestServices();
    services.bundledModel.copyFile = () => Promise.reject(new Error('EIO'));
    const {store} = await startTestChat({services});
    const failure = selectLoadFailure(store.getState());

    store.dispatch(retryLoad());
    await flushPromises();

    expect([failure.cause, store.getState().engine.status.kind]).toEqual(['loadFailed', 'ready']);
  });

  test('a copy without free storage reports the required size', async () => {
    const services = createTestServices();
    services.bundledModel.copyFile = () => Promise.reject(new InsufficientStorageError(900, 100));

    const {store} = await startTestChat({services});

    expect(selectLoadFailure(store.getState())).toEqual({
      cause: 'insufficientStorage',
      requiredBytes: 900,
    });
  });
});

describe('after a load ended the process', () => {
  test('the next load uses the CPU and half the context', async () => {
    const {engine} = await startTestChat({services: await crashDuringLoad()});

    expect(engine.loads).toMatchObject([{allowGpu: false, contextSize: 2048}]);
  });

  test('later launches keep the safer parameters', async () => {
    const {services} = await startTestChat({services: await crashDuringLoad()});

    const {engine} = await restartTestChat(services);

    expect(engine.loads).toMatchObject([{allowGpu: false, contextSize: 2048}]);
  });

  test('the user can try the GPU again', async () => {
    const {engine, store} = await startTestChat({services: await crashDuringLoad()});

    await store.dispatch(clearEngineLimits());
    await flushPromises();

    expect(engine.loadedParameters).toMatchObject({allowGpu: true, contextSize: 4096});
  });

  test('a crash with the safest parameters stops automatic loading', async () => {
    const services = await crashDuringLoad(await crashDuringLoad(undefined, {contextSize: 1024}));

    const {engine, store} = await startTestChat({services});

    expect(engine.loads).toEqual([]);
    expect(selectLoadFailure(store.getState())).toEqual({cause: 'loadFailed'});
  });
});

describe('a memory warning', () => {
  test('halves the context once for a burst', async () => {
    const {engine, memory} = await startTestChat();

    memory.emitWarning();
    memory.emitWarning();
    await flushPromises();

    expect(engine.loadedParameters.contextSize).toBe(2048);
  });

  test('never lowers the context below 512', async () => {
    const {engine, memory} = await startTestChat({settings: {contextSize: 1536}});

    memory.emitWarning();
    await jest.advanceTimersByTimeAsync(60_000);
    memory.emitWarning();
    await flushPromises();

    expect(engine.loads.map(load => load.contextSize)).toEqual([1536, 768, 512]);
  });

  test('does not repeat a load that ended the process with the safest parameters', async () => {
    const services = await crashDuringLoad(await crashDuringLoad(undefined, {contextSize: 1024}));
    const {engine, memory} = await startTestChat({services});

    memory.emitWarning();
    await flushPromises();
    services.lifecycle.setForeground(false);
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(engine.loads).toEqual([]);
  });

  test('leaves the stored setting unchanged', async () => {
    const {database, memory} = await startTestChat();

    memory.emitWarning();
    await flushPromises();

    expect((await readSettings(database)).contextSize).toBe(4096);
  });

  test('keeps the partial reply', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet', ' ånder']);

    app.memory.emitWarning();
    await flushPromises();

    expect((await app.chat.readMessages())[1]).toMatchObject({
      content: 'Havet ånder',
      status: 'stopped',
    });
  });

  test('caps a reply length of 2,048 at half of the lowered context', async () => {
    const {chat, engine, memory} = await startTestChat({settings: {maxNewTokens: 2048}});
    memory.emitWarning();

    await chat.sendText('Hej');

    expect(engine.completions[0].maxNewTokens).toBe(1024);
  });

  test('is also detected by polling before a send', async () => {
    const {chat, engine, memory} = await startTestChat();
    memory.hasLowMemory = true;

    await chat.sendText('Hej');

    expect(engine.loadedParameters.contextSize).toBe(2048);
  });
});

describe('backgrounding mid-reply', () => {
  test('on iOS keeps the text and releases the model', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet', ' ånder']);

    app.lifecycle.setForeground(false);
    await flushPromises();

    expect((await app.chat.readMessages())[1]).toMatchObject({
      content: 'Havet ånder',
      status: 'stopped',
    });
    expect(app.engine.loadedParameters).toBeNull();
  });

  test('on iOS leaves a working engine in the foreground', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);
    app.lifecycle.setForeground(false);
    await flushPromises();

    app.lifecycle.setForeground(true);
    await app.chat.sendText('Hej');

    expect((await app.chat.readMessages())[3].status).toBe('done');
  });

  test('on Android lets the reply finish', async () => {
    const app = await startTestChat();
    app.lifecycle.allowsBackgroundInference = true;
    await startStreamingReply(app, ['Havet']);

    app.lifecycle.setForeground(false);
    await app.engine.finishCompletion();
    await flushPromises();

    expect((await app.chat.readMessages())[1].status).toBe('done');
  });
});
