import {completeText} from '../engine/completeText';
import {FakeEngine} from './fakeEngine';

function loadModel(engine) {
  return engine.load({modelPath: '/model.gguf', contextSize: 1024, allowGpu: true}, () => {});
}

async function createLoadedEngine(options) {
  const engine = new FakeEngine(options);
  await loadModel(engine);
  return engine;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('emitTokens waits for a manual completion to start', async () => {
  const engine = await createLoadedEngine({isManual: true});
  const emission = engine.emitTokens(['Havet', ' ånder']);
  const completion = completeText(engine);
  await emission;

  await engine.finishCompletion();

  expect(await completion).toMatchObject({text: 'Havet ånder', stopReason: 'endOfTurn'});
});

test('a queued reply takes precedence over manual mode', async () => {
  const engine = await createLoadedEngine({isManual: true});

  engine.queueReply('Ja');

  expect((await completeText(engine)).text).toBe('Ja');
});

test('a scripted failure follows its partial text', async () => {
  const engine = await createLoadedEngine();
  const onToken = jest.fn();

  engine.failNextCompletion('outOfMemory', 'Hej du');

  await expect(completeText(engine, {onToken})).rejects.toMatchObject({code: 'outOfMemory'});
  expect(onToken).toHaveBeenCalledTimes(2);
});

test('a context above maxContextSize is out of memory', async () => {
  await expect(createLoadedEngine({maxContextSize: 512})).rejects.toMatchObject({
    code: 'outOfMemory',
  });
});

test('a call during a held load is recorded as a violation', async () => {
  const engine = new FakeEngine();
  engine.holdNextLoad();
  loadModel(engine);
  await jest.runAllTimersAsync();

  await expect(engine.release()).rejects.toMatchObject({code: 'busy'});

  expect(engine.violations).toMatchObject([{code: 'busy'}]);
});

test('tokenDelayMs paces the reply', async () => {
  const onToken = jest.fn();
  completeText(await createLoadedEngine({tokenDelayMs: 10}), {onToken});

  await jest.advanceTimersByTimeAsync(35);

  expect(onToken).toHaveBeenCalledTimes(3);
});
