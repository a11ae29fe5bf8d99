import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDesktopEngine} from '../../dev/engine/desktopEngine';
import {buildGguf} from '../gguf/buildGguf';
import {createTextGenerator} from '../sampleText';
import {startDesktopApp} from './desktopApp';
import {writeModelFile} from './fixtures';

const CONTEXT_SIZE = 1024;
const TURN_COUNT = 60;
const SUMMARY_TURNS = [8, 25, 50];

async function runLongChat(context) {
  const engine = createDesktopEngine();
  const completions = [];
  const complete = async (request, onToken, signal) => {
    const {chat, generation} = app.store.getState();
    const result = await engine.complete(request, onToken, signal);
    completions.push({
      ...result,
      maxNewTokens: request.maxNewTokens,
      kind: generation.active.request.kind,
      meterTokenCount: chat.contextUsage.usedTokenCount,
    });
    return result;
  };
  const app = await startDesktopApp({
    engine: {...engine, complete},
    modelPath: writeModelFile(context, buildGguf()),
    settings: {contextSize: CONTEXT_SIZE, maxNewTokens: 64},
  });

  const {createInteger, createText} = createTextGenerator(1);
  const summaryIds = new Set();
  for (let turn = 1; turn <= TURN_COUNT; turn += 1) {
    await app.chat.sendText(createText(createInteger(3, 30)));
    if (SUMMARY_TURNS.includes(turn)) {
      await app.chat.generateSummary();
      await app.chat.applySummary();
      summaryIds.add(app.store.getState().chat.summary.id);
    }
  }
  await app.close();
  return {completions, summaryIds, messages: await app.chat.readMessages()};
}

test('a 60-turn chat on llama.cpp with a context of 1,024', async context => {
  const {completions, summaryIds, messages} = await runLongChat(context);

  await context.test('completes every reply', () => {
    assert.equal(messages.filter(({status}) => status === 'done').length, 2 * TURN_COUNT);
  });

  await context.test('is summarised three times', () => {
    assert.equal(summaryIds.size, 3);
  });

  await context.test('never overflows', () => {
    const sizes = completions.map(
      ({promptTokenCount, maxNewTokens}) => promptTokenCount + maxNewTokens,
    );

    assert.deepEqual(
      sizes.filter(size => size > CONTEXT_SIZE),
      [],
    );
  });

  await context.test("has a meter within 2% of the engine's prompt count", subtest => {
    const errors = completions
      .filter(({kind}) => kind === 'send')
      .map(({meterTokenCount, promptTokenCount}) =>
        Math.abs(meterTokenCount / promptTokenCount - 1),
      );

    subtest.diagnostic(`largest relative error: ${Math.max(...errors)}`);
    assert.deepEqual(
      errors.filter(error => error > 0.02),
      [],
    );
  });
});
