import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDesktopEngine} from '../../dev/engine/desktopEngine';
import {buildGguf} from '../gguf/buildGguf';
import {completeText, createPrompt} from './completeText';
import {writeModelFile} from './fixtures';

const prompt = createPrompt('Havet ånder tungt mod land. '.repeat(15));

async function loadEngine(context, options = {}, file = buildGguf()) {
  const engine = createDesktopEngine({threadCount: 1, ...options});
  const modelPath = writeModelFile(context, file);
  await engine.load({modelPath, contextSize: 512, allowGpu: false}, () => {});
  context.after(() => engine.release());
  return engine;
}

async function abortPrefillInFirstBatch(context) {
  const controller = new AbortController();
  const engine = await loadEngine(context, {batchSize: 64, onBatch: () => controller.abort()});
  await engine.prefill(prompt, controller.signal);
  return engine;
}

test('an aborted prefill ends after its current batch', async context => {
  const engine = await abortPrefillInFirstBatch(context);

  assert.equal(engine.evaluatedTokenCount, 64);
});

test('a completion reuses the work of an aborted prefill', async context => {
  const engine = await abortPrefillInFirstBatch(context);

  const {promptTokenCount} = await completeText(engine, {prompt});

  assert.equal(engine.evaluatedTokenCount, promptTokenCount);
});

test('a generated model emits visible text until the token limit', async context => {
  const engine = await loadEngine(context);
  const sampling = {temperature: 1, topK: 40, topP: 0.9, repeatPenalty: 1.1};

  const {text} = await completeText(engine, {maxNewTokens: 200, sampling});

  assert.match(text, /^[\p{L} .,]{200,}$/u);
});

test('a truncated file fails to load with its cause', async context => {
  const load = loadEngine(context, {}, buildGguf().subarray(0, -100));

  await assert.rejects(load, {code: 'loadFailed', message: /truncated/});
});
