import {tokenizePrompt} from '../../../test/fakes/fakeTokenizer';
import {createHistory} from '../../../test/sampleText';
import {flushPromises, restartTestChat, startTestChat} from '../../../test/startTestChat';
import {findSummary} from '../../database/summaryRepository';
import {applySummary, discardSummary, editSummary, removeSummary} from './summaryThunks';

jest.useFakeTimers();

const LONG_CHAT = {messages: createHistory(18, 110)};
const SUMMARISED_CHAT = {...LONG_CHAT, summary: {content: 'Budget: 4000 kr.', messageCount: 6}};

async function expectNoStoredSummary({chat, database}) {
  expect(await findSummary(database, 'chat')).toBeNull();
  expect((await chat.readMessages()).filter(message => message.summarised)).toEqual([]);
}

async function summariseAndApply({chat, store}) {
  await chat.generateSummary();
  await store.dispatch(applySummary());
  await flushPromises();
}

function joinPromptText({completions}) {
  return completions.flatMap(({prompt}) => prompt.messages.map(({content}) => content)).join('\n');
}

describe('using a summary', () => {
  test('marks all but the last 4 turns', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});

    await summariseAndApply(app);

    const marks = (await app.chat.readMessages()).map(message => message.summarised);
    expect(marks).toEqual([...Array(14).fill(true), ...Array(4).fill(false)]);
  });

  test('lowers the meter to the value that the proposal showed', async () => {
    const {chat, store} = await startTestChat({conversation: LONG_CHAT});
    await chat.generateSummary();
    const {usageBefore, usageAfter} = store.getState().summary.run.proposal;

    await store.dispatch(applySummary());
    await flushPromises();

    expect(store.getState().chat.contextUsage).toEqual(usageAfter);
    expect(usageAfter.usedTokenCount).toBeLessThan(usageBefore.usedTokenCount / 3);
  });

  test('prefills the new prefix', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});
    app.engine.queueReply('Færgen går fredag.');

    await summariseAndApply(app);

    expect(app.engine.prefills.at(-1).messages[0].content).toContain('Færgen går fredag.');
  });

  test('replaces the previous summary, which its request included', async () => {
    const app = await startTestChat({conversation: SUMMARISED_CHAT});
    app.engine.queueReply('Nyt resumé.');

    await summariseAndApply(app);

    expect(joinPromptText(app.engine)).toContain('Budget: 4000 kr.');
    expect((await findSummary(app.database, 'chat')).content).toBe('Nyt resumé.');
  });
});

describe('the request', () => {
  test("reuses the active chat's cache", async () => {
    const {chat, engine} = await startTestChat({conversation: LONG_CHAT});
    await chat.sendText('Hej');
    engine.evaluatedTokenCount = 0;

    await chat.generateSummary();

    expect(engine.evaluatedTokenCount).toBeLessThan(80);
  });

  test("has an instruction in the language of the user's messages, at temperature 0", async () => {
    const {chat, engine} = await startTestChat({conversation: LONG_CHAT});

    await chat.generateSummary();

    const [{prompt, sampling}] = engine.completions;
    expect(prompt.messages.at(-1).content).toMatch(/^Opsummer/);
    expect(sampling.temperature).toBe(0);
  });
});

describe.each([
  ['a history three times the context', {messages: createHistory(40, 50)}],
  [
    'a message larger than the context',
    {messages: ['Hej', createHistory(60, 30).join(' '), 'a', 'b', 'c', 'd']},
  ],
  [
    'a previous summary larger than the context',
    {
      messages: ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'],
      summary: {content: createHistory(40, 30).join(' '), messageCount: 2},
    },
  ],
])('%s', (_description, conversation) => {
  async function summarise() {
    const {chat, engine, store} = await startTestChat({
      conversation,
      settings: {contextSize: 1024},
    });
    await chat.generateSummary();
    return {engine, run: store.getState().summary.run};
  }

  test('is summarised in passes that fit the context', async () => {
    const {engine, run} = await summarise();

    const sizes = engine.completions.map(
      ({prompt, maxNewTokens}) => tokenizePrompt(prompt).length + maxNewTokens,
    );
    expect(run.status).toBe('finished');
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1024);
  });

  test('reaches the model whole and in order', async () => {
    const {engine} = await summarise();

    const expectedText = [
      conversation.summary?.content,
      ...conversation.messages.slice(0, -4),
    ].join(' ');
    expect(joinPromptText(engine).match(/#\d+/g)).toEqual(expectedText.match(/#\d+/g));
  });
});

describe('nothing is stored', () => {
  test('after Cancel', async () => {
    const app = await startTestChat({conversation: LONG_CHAT});
    app.engine.options.isManual = true;
    app.chat.generateSummary();
    await app.engine.emitTokens(['Færgen']);

    await app.store.dispatch(discardSummary());
    await app.store.dispatch(applySummary());

    await expectNoStoredSummary(app);
  });

  test('when the process ends before the confirmation', async () => {
    const {chat, services} = await startTestChat({conversation: LONG_CHAT});
    await chat.generateSummary();

    await expectNoStoredSummary(await restartTestChat(services));
  });

  test.each([
    ['generationFailed', engine => engine.failNextCompletion('generationFailed', 'Færgen')],
    ['emptyResult', engine => engine.queueReply(' \n')],
    ['noRoomFreed', engine => engine.queueReply('1'.repeat(45))],
  ])('for the failure %s', async (cause, scriptEngine) => {
    const app = await startTestChat({conversation: {messages: createHistory(6, 3)}});
    scriptEngine(app.engine);

    await summariseAndApply(app);

    expect(app.store.getState().summary.run).toEqual({status: 'failed', cause});
    await expectNoStoredSummary(app);
  });
});

describe('a stored summary', () => {
  test('reaches the next prompt as the user edited it', async () => {
    const {chat, engine, store} = await startTestChat({conversation: SUMMARISED_CHAT});

    await store.dispatch(editSummary('Budget: 5000 kr.'));
    await chat.sendText('Hej');

    expect(engine.completions[0].prompt.messages[0].content).toMatch(/Budget: 5000 kr\.$/);
  });

  test('returns its turns when it is removed', async () => {
    const app = await startTestChat({conversation: SUMMARISED_CHAT});

    await app.store.dispatch(removeSummary('chat'));

    await expectNoStoredSummary(app);
  });
});
