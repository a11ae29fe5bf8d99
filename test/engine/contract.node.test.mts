import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createDesktopEngine} from '../../dev/engine/desktopEngine';
import {createRemoteEngine} from '../../dev/engine/remoteEngine';
import {FakeEngine} from '../fakes/fakeEngine';
import {buildGguf} from '../gguf/buildGguf';
import {completeText, createPrompt} from './completeText';
import {startBridge, writeModelFile} from './fixtures';

const CONTEXT_SIZE = 512;
const LONG_TEXT = 'Havet ånder tungt mod land. '.repeat(15);
const {signal: activeSignal} = new AbortController();

function createFake({fixedReply = 'ord '.repeat(1000)}) {
  const createReply = ({prompt}) => fixedReply.slice(prompt.replyPrefix?.length);
  return new FakeEngine({createReply});
}

const IN_PROCESS_ENGINES = {
  'fake engine': createFake,
  'llama.cpp': () => createDesktopEngine({threadCount: 1}),
};
const ALL_ENGINES = {
  ...IN_PROCESS_ENGINES,
  'llama.cpp over the bridge': async ({context, modelPath}) =>
    createRemoteEngine(await startBridge(context, modelPath)),
};

async function loadEngine(context, createEngine, fixedReply?) {
  const modelPath = writeModelFile(context, buildGguf({fixedReply}));
  const engine = await createEngine({context, modelPath, fixedReply});
  const parameters = {modelPath, contextSize: CONTEXT_SIZE, allowGpu: false};
  const fractions = [];
  const loadResult = await engine.load(parameters, fraction => fractions.push(fraction));
  context.after(() => engine.release());
  return {engine, parameters, fractions, loadResult};
}

for (const [name, createEngine] of Object.entries(ALL_ENGINES)) {
  describe(name, () => {
    test('reports load progress up to 1', async context => {
      const {fractions} = await loadEngine(context, createEngine);

      assert.equal(fractions.at(-1), 1);
    });

    test('uses no GPU when allowGpu is false', async context => {
      const {loadResult} = await loadEngine(context, createEngine);

      assert.deepEqual(loadResult, {usesGpu: false});
    });

    test('rejects a second load', async context => {
      const {engine, parameters} = await loadEngine(context, createEngine);

      await assert.rejects(
        engine.load(parameters, () => {}),
        {code: 'busy'},
      );
    });

    test('rejects a completion after release', async context => {
      const {engine} = await loadEngine(context, createEngine);

      await engine.release();

      await assert.rejects(completeText(engine), {code: 'notLoaded'});
    });

    test('loads again after release', async context => {
      const {engine, parameters} = await loadEngine(context, createEngine, 'Hej');
      await engine.release();

      await engine.load(parameters, () => {});

      assert.equal((await completeText(engine)).text, 'Hej');
    });

    test('ends at the end-of-turn token', async context => {
      const {engine} = await loadEngine(context, createEngine, 'Hej du');

      const {text, stopReason} = await completeText(engine);

      assert.deepEqual({text, stopReason}, {text: 'Hej du', stopReason: 'endOfTurn'});
    });

    test('emits whole characters', async context => {
      const {engine} = await loadEngine(context, createEngine, 'ø€🌊');

      assert.deepEqual((await completeText(engine)).tokens, ['ø', '€', '🌊']);
    });

    test('continues replyPrefix without repeating it', async context => {
      const {engine} = await loadEngine(context, createEngine, 'Nr: 1');

      const {text} = await completeText(engine, {prompt: createPrompt('Skriv', 'Nr:')});

      assert.equal(text, ' 1');
    });

    test('stops at maxNewTokens', async context => {
      const {engine} = await loadEngine(context, createEngine);

      const {tokens, stopReason} = await completeText(engine, {maxNewTokens: 5});

      assert.deepEqual([tokens.length, stopReason], [5, 'length']);
    });

    test('stops when the context is full', async context => {
      const {engine} = await loadEngine(context, createEngine);

      const result = await completeText(engine, {
        prompt: createPrompt(LONG_TEXT),
        maxNewTokens: 2048,
      });

      assert.equal(result.stopReason, 'length');
      assert.equal(result.promptTokenCount + result.tokens.length, CONTEXT_SIZE);
    });

    test('counts a prompt as a completion does', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const prompt = createPrompt('Blåbærgrød 🇩🇰 <turn|>', 'Ja');

      const tokenCount = await engine.countPromptTokens(prompt);

      assert.equal(tokenCount, (await completeText(engine, {prompt})).promptTokenCount);
    });

    test('counts text without BOS or template markers', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const emptyCount = await engine.countPromptTokens(createPrompt(''));
      const fullCount = await engine.countPromptTokens(createPrompt(LONG_TEXT));

      assert.equal(await engine.countTextTokens(LONG_TEXT), fullCount - emptyCount);
    });

    test('treats a control token in a message as text', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const emptyCount = await engine.countPromptTokens(createPrompt(''));

      const tokenCount = await engine.countPromptTokens(createPrompt('<turn|>'));

      assert.ok(tokenCount > emptyCount + 1);
    });

    test('rejects a prompt that exceeds the context', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const prompt = createPrompt(LONG_TEXT.repeat(10));

      await assert.rejects(completeText(engine, {prompt}), {code: 'promptTooLarge'});
    });

    test('rejects a concurrent completion without disturbing the running one', async context => {
      const {engine} = await loadEngine(context, createEngine, 'Hej');
      const runningCompletion = completeText(engine);

      await assert.rejects(completeText(engine), {code: 'busy'});

      assert.equal((await runningCompletion).text, 'Hej');
    });

    test('emits nothing after an abort', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const controller = new AbortController();

      const {tokens, stopReason} = await completeText(engine, {
        signal: controller.signal,
        onToken: () => controller.abort(),
      });

      assert.deepEqual([tokens.length, stopReason], [1, 'aborted']);
    });

    test('emits nothing when aborted before the prompt is evaluated', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const controller = new AbortController();
      const completion = completeText(engine, {signal: controller.signal});

      controller.abort();

      const {text, stopReason} = await completion;
      assert.deepEqual({text, stopReason}, {text: '', stopReason: 'aborted'});
    });

    test('completes normally after an abort', async context => {
      const {engine} = await loadEngine(context, createEngine, 'Hej du');
      const controller = new AbortController();
      await completeText(engine, {signal: controller.signal, onToken: () => controller.abort()});

      assert.equal((await completeText(engine)).text, 'Hej du');
    });
  });
}

for (const [name, createEngine] of Object.entries(IN_PROCESS_ENGINES)) {
  describe(`${name} prefix cache`, () => {
    const prompt = createPrompt(LONG_TEXT);

    test('a prefill evaluates every token of a new prompt', async context => {
      const {engine} = await loadEngine(context, createEngine);

      await engine.prefill(prompt, activeSignal);

      assert.equal(engine.evaluatedTokenCount, await engine.countPromptTokens(prompt));
    });

    test('a completion evaluates only the last token of a prefilled prompt', async context => {
      const {engine} = await loadEngine(context, createEngine);
      await engine.prefill(prompt, activeSignal);
      engine.evaluatedTokenCount = 0;

      await completeText(engine, {prompt});

      assert.equal(engine.evaluatedTokenCount, 1);
    });

    test('a completion evaluates only the tokens after the common prefix', async context => {
      const {engine} = await loadEngine(context, createEngine);
      await completeText(engine, {prompt});
      engine.evaluatedTokenCount = 0;

      await completeText(engine, {prompt: createPrompt(`${LONG_TEXT}Tak`)});

      assert.ok(engine.evaluatedTokenCount < 20, `${engine.evaluatedTokenCount} tokens`);
    });

    test('the next turn reuses the generated reply', async context => {
      const {engine} = await loadEngine(context, createEngine);
      const {text} = await completeText(engine, {prompt, maxNewTokens: 100});
      const newMessages = [
        {role: 'assistant', content: text},
        {role: 'user', content: 'Tak'},
      ];
      engine.evaluatedTokenCount = 0;

      await completeText(engine, {prompt: {messages: [...prompt.messages, ...newMessages]}});

      assert.ok(engine.evaluatedTokenCount < 30, `${engine.evaluatedTokenCount} tokens`);
    });
  });
}
