import {createHistory} from '../../../test/sampleText';
import {flushPromises, startTestChat} from '../../../test/startTestChat';
import {chatClosed, inputFocusChanged} from '../slices/chatSlice';
import {deleteMessage} from './chatThunks';
import {changeSettings} from './settingsThunks';

jest.useFakeTimers();

const LONG_CHAT = {messages: createHistory(30, 50)};
const SMALL_CONTEXT = {contextSize: 512, maxNewTokens: 128};

async function focusInput({store}) {
  store.dispatch(inputFocusChanged(true));
  await flushPromises();
}

/** Resolves to the number of prompt tokens that the engine evaluates for this turn. */
async function countEvaluatedTokens({chat, engine}, text) {
  const countBefore = engine.evaluatedTokenCount;
  await chat.sendText(text);
  return engine.evaluatedTokenCount - countBefore;
}

describe('context', () => {
  test('30 sends complete in a context of 512', async () => {
    const {chat} = await startTestChat({settings: SMALL_CONTEXT});

    for (const text of createHistory(30, 20)) {
      await chat.sendText(text);
    }

    expect((await chat.readMessages()).map(({status}) => status)).toEqual(Array(60).fill('done'));
  });

  test('startSequence names the first message in the prompt', async () => {
    const {chat, engine, store} = await startTestChat({
      conversation: LONG_CHAT,
      settings: {contextSize: 2048},
    });

    await chat.sendText('Hej');

    const {startSequence} = store.getState().chat.contextUsage;
    expect(engine.completions[0].prompt.messages[1].content).toBe(
      LONG_CHAT.messages[startSequence],
    );
  });

  test('a larger context reloads the engine and restores older turns', async () => {
    const {engine, store} = await startTestChat({conversation: LONG_CHAT, settings: SMALL_CONTEXT});

    await store.dispatch(changeSettings({contextSize: 4096}));
    await flushPromises();

    expect(engine.loadedParameters.contextSize).toBe(4096);
    expect(store.getState().chat.contextUsage.startSequence).toBeNull();
  });

  test('a reply length above the context leaves room for the message', async () => {
    const {chat, engine} = await startTestChat({settings: {contextSize: 512, maxNewTokens: 2048}});

    await chat.sendText('Hej');

    expect(engine.completions[0]).toMatchObject({
      maxNewTokens: 256,
      prompt: {messages: [{}, {content: 'Hej'}]},
    });
  });

  test('deleting a message lowers the meter', async () => {
    const {store} = await startTestChat({
      conversation: {messages: ['Hej', 'Ja', 'Tæl', '1'.repeat(500)]},
    });

    await store.dispatch(deleteMessage(store.getState().chat.messages[3]));
    await flushPromises();

    expect(store.getState().chat.contextUsage.usedTokenCount).toBeLessThan(100);
  });

  test("counts from another model's tokenizer are replaced", async () => {
    const {chat} = await startTestChat({
      conversation: {messages: [{content: '123', tokenCount: 900, tokenizerModelId: 'other'}]},
    });

    expect((await chat.readMessages())[0].tokenCount).toBe(3);
  });

  test('a chat whose model is gone uses the active one, with a notice', async () => {
    const {store} = await startTestChat({
      conversation: {messages: ['Hej'], modelId: 'deleted', modelName: 'Old model'},
    });

    const {chat, composer} = store.getState();
    expect(chat.conversation.modelId).toBe('bundled');
    expect(composer.notices.chat).toEqual({
      kind: 'modelSubstituted',
      previousModelName: 'Old model',
    });
  });
});

describe('prefill', () => {
  test('a chat that is only read evaluates nothing', async () => {
    const {engine} = await startTestChat({conversation: LONG_CHAT, settings: {contextSize: 2048}});

    await jest.advanceTimersByTimeAsync(10_000);

    expect(engine.evaluatedTokenCount).toBe(0);
  });

  test('after the input gains focus, Send evaluates only the new message', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});

    await focusInput(app);

    expect(await countEvaluatedTokens(app, '1'.repeat(20))).toBe(25);
  });

  test('a trim that the draft causes is evaluated in a typing pause', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});
    const text = '1'.repeat(1500);

    app.chat.enterText(text);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await countEvaluatedTokens(app, text)).toBe(1);
  });

  test('a draft that grows after causing a trim keeps the evaluated history', async () => {
    const {chat, engine, store} = await startTestChat({
      conversation: {messages: createHistory(34, 0).map(text => text.padEnd(97, '1'))},
    });
    const {tokenLimit, usedTokenCount} = store.getState().chat.contextUsage;
    const overflowingText = '2'.repeat(tokenLimit - usedTokenCount + 1);
    chat.enterText(overflowingText);
    await jest.advanceTimersByTimeAsync(1000);

    const tokenCount = await countEvaluatedTokens(
      {chat, engine},
      overflowingText + '3'.repeat(200),
    );

    expect(tokenCount).toBe(205);
  });

  test('Send pre-empts a prefill and evaluates no token twice', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});
    app.engine.options.batchDelayMs = 10;
    app.engine.options.isManual = true;
    await focusInput(app);
    await jest.advanceTimersByTimeAsync(200);

    app.chat.sendText('Hej');
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.engine.evaluatedTokenCount).toBe(
      app.store.getState().chat.contextUsage.usedTokenCount,
    );
  });

  test('leaving the chat stops a prefill at the next batch', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});
    app.engine.options.batchDelayMs = 10;
    await focusInput(app);

    app.store.dispatch(chatClosed('chat'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.engine.evaluatedTokenCount).toBe(32);
  });

  test.each([
    ['in the background', ({lifecycle}) => lifecycle.setForeground(false)],
    ['in low-power mode', ({device}) => (device.hasLowPowerMode = true)],
    ['after a memory warning', ({memory}) => memory.emitWarning()],
    ['for a rewrite', ({chat}) => chat.enterText('Hej', 'correct')],
  ])('does not run %s', async (_description, arrange) => {
    const app = await startTestChat({conversation: LONG_CHAT});
    arrange(app);

    await focusInput(app);

    expect(app.engine.prefills).toEqual([]);
  });
});

describe('work', () => {
  test('most turns past a full context evaluate only their new tokens', async () => {
    const app = await startTestChat({conversation: {messages: createHistory(80, 50)}});
    app.device.hasLowPowerMode = true;
    const counts = [];

    for (const text of createHistory(20, 80)) {
      counts.push(await countEvaluatedTokens(app, text));
    }

    expect(counts.filter(count => count < 200).length).toBeGreaterThanOrEqual(16);
  });

  test('opening a chat of 1,000 messages tokenizes about one context', async () => {
    const {engine} = await startTestChat({conversation: {messages: createHistory(1000, 50)}});

    expect(engine.tokenizedCharacterCount).toBeLessThan(4096 * 4);
  });

  test('a send does not tokenize the history again', async () => {
    const {chat, engine} = await startTestChat({conversation: LONG_CHAT});
    engine.tokenizedCharacterCount = 0;

    await chat.sendText('Hej');

    expect(engine.tokenizedCharacterCount).toBeLessThan(500);
  });

  test('ten seconds of streaming cause about ten writes', async () => {
    const {chat, engine, sqlDriver} = await startTestChat();
    engine.options.tokenDelayMs = 33;
    engine.queueReply('1'.repeat(500));
    chat.sendText('Hej');
    await flushPromises();
    sqlDriver.writeCount = 0;

    await jest.advanceTimersByTimeAsync(10_000);

    expect(sqlDriver.writeCount).toBeGreaterThanOrEqual(9);
    expect(sqlDriver.writeCount).toBeLessThanOrEqual(11);
  });
});
