import {INSTRUCTIONS} from '../../app/domain/prompt/instructions';
import {completeText} from '../../test/engine/completeText';
import {createDemoEngine} from './demoEngine';

const {da, en} = INSTRUCTIONS;
let engine;

async function getReply(systemText, turns, replyPrefix) {
  const messages = [
    {role: 'system', content: systemText},
    ...turns.map((content, index) => ({role: index % 2 === 0 ? 'user' : 'assistant', content})),
  ];
  return (await completeText(engine, {prompt: {messages, replyPrefix}, maxNewTokens: 512})).text;
}

beforeEach(async () => {
  engine = createDemoEngine();
  Object.assign(engine.options, {loadDelayMs: 0, batchDelayMs: 0, tokenDelayMs: 0});
  await engine.load({modelPath: '/demo.gguf', contextSize: 4096, allowGpu: false}, () => {});
});

test('replies in the language of the message', async () => {
  expect(await getReply(en.system, ['Skriv et digt om havet'])).toMatch(/^## Havet/);
});

test('gives another reply to a repeated request', async () => {
  const firstReply = await getReply(en.system, ['Write a poem']);

  expect(await getReply(en.system, ['Write a poem'])).not.toBe(firstReply);
});

test('continues a reply from its prefix', async () => {
  const reply = await getReply(da.system, ['Skriv et digt']);

  expect(await getReply(da.system, ['Skriv et digt'], reply.slice(0, 30))).toBe(reply.slice(30));
});

test.each([
  ['correct', 'Jeg skriver, fordi radiatoren ikke virker.'],
  ['formalise', 'Jeg henvender mig, fordi radiatoren ikke fungerer.'],
  ['translate', 'I am writing, because the radiator does not work.'],
])('derives the %s rewrite from the text', async (action, expectedText) => {
  const message = `${da.rewrite[action]}\n\njeg skriver fordi radiatoren ikke virke`;

  expect(await getReply(da.rewriteSystem, [message])).toBe(expectedText);
});

test.each([
  ['shorten', 'We require additional time.'],
  ['simplify', 'We really need more time.'],
])('derives the English %s rewrite from the text', async (action, expectedText) => {
  const message = `${en.rewrite[action]}\n\nWe really require additional time.`;

  expect(await getReply(en.rewriteSystem, [message])).toBe(expectedText);
});

test('extends the previous summary with the history', async () => {
  const systemText = `${en.system}\n\n${en.summaryHeading}\nThe budget is 400.`;

  const summary = await getReply(systemText, ['Is Friday free?', 'Yes.', en.summarise]);

  expect(summary).toMatch(/^The budget is 400\..*Is Friday free\?/);
});

test('answers from search results', async () => {
  const message = `When is the ferry?\n\n${en.searchHeading}\n1. Timetable: It leaves at 08:30.`;

  expect(await getReply(en.system, [message])).toContain('- **Timetable:** It leaves at 08:30.');
});
