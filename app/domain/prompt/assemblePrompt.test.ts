import fc from 'fast-check';
import {tokenizePrompt} from '../../../test/fakes/fakeTokenizer';
import {CONTEXT_SIZES} from '../settings';
import {assemblePrompt} from './assemblePrompt';
import {computeTokenBudget} from './tokenBudget';

const OVERHEAD = {baseTokenCount: 14, exchangeTokenCount: 10};
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};

/** The fake tokenizer gives each digit one token. */
function createText(tokenCount, digit = '0') {
  return {content: digit.repeat(tokenCount), tokenCount};
}

function createInput(overrides) {
  return {
    system: createText(30),
    systemWithSummary: null,
    history: [],
    newestMessage: createText(10, '9'),
    overhead: OVERHEAD,
    tokenLimit: 1000,
    ...overrides,
  };
}

function createHistory(turnCount, tokenCount) {
  return Array.from({length: turnCount}, (_, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    ...createText(tokenCount),
  }));
}

const tokenCounts = fc.oneof(
  {weight: 5, arbitrary: fc.integer({min: 1, max: 200})},
  fc.integer({min: 1, max: 6000}),
);
const cases = fc
  .record({
    contextSize: fc.constantFrom(...CONTEXT_SIZES),
    maxNewTokens: fc.integer({min: 64, max: 2048}),
    summaryTokenCount: fc.option(tokenCounts),
    newestTokenCount: tokenCounts,
    turns: fc.array(fc.tuple(fc.constantFrom('user', 'assistant'), tokenCounts), {
      maxLength: 60,
      size: 'max',
    }),
  })
  .map(({contextSize, maxNewTokens, summaryTokenCount, newestTokenCount, turns}) => {
    const {promptTokenLimit, replyTokenLimit} = computeTokenBudget(contextSize, maxNewTokens);
    const input = createInput({
      systemWithSummary: summaryTokenCount && createText(30 + summaryTokenCount),
      history: turns.map(([role, tokenCount]) => ({role, ...createText(tokenCount)})),
      newestMessage: createText(newestTokenCount, '9'),
      tokenLimit: promptTokenLimit,
    });
    return {contextSize, replyTokenLimit, input, prompt: assemblePrompt(input)};
  });
const readyCases = cases.filter(({prompt}) => prompt.status === 'ready');

test('the prompt and the reply fit the context', () => {
  fc.assert(
    fc.property(
      readyCases,
      ({prompt, replyTokenLimit, contextSize}) =>
        tokenizePrompt(prompt).length + replyTokenLimit <= contextSize,
    ),
    PROPERTY_OPTIONS,
  );
});

test('tokenCount equals the size of the tokenized prompt', () => {
  fc.assert(
    fc.property(readyCases, ({prompt}) => prompt.tokenCount === tokenizePrompt(prompt).length),
    PROPERTY_OPTIONS,
  );
});

test('the prompt ends with the newest message', () => {
  fc.assert(
    fc.property(readyCases, ({prompt, input}) =>
      prompt.messages.at(-1).content.endsWith(input.newestMessage.content),
    ),
    PROPERTY_OPTIONS,
  );
});

test('roles alternate after one system message', () => {
  fc.assert(
    fc.property(readyCases, ({prompt}) =>
      /^system,(user,assistant,)*user$/.test(prompt.messages.map(({role}) => role).join()),
    ),
    PROPERTY_OPTIONS,
  );
});

test('the result is promptTooLarge exactly when the newest message alone cannot fit', () => {
  fc.assert(
    fc.property(cases, ({prompt, input}) => {
      const messages = [
        {role: 'system', ...input.system},
        {role: 'user', ...input.newestMessage},
      ];
      return (
        (prompt.status === 'promptTooLarge') ===
        tokenizePrompt({messages}).length > input.tokenLimit
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps a history that fills the limit exactly', () => {
  const prompt = assemblePrompt(createInput({history: createHistory(20, 45), tokenLimit: 1054}));

  expect(prompt).toMatchObject({tokenCount: 1054, trimmedTurnCount: 0});
});

test('trims an overflowing history to about 70% of the limit', () => {
  const prompt = assemblePrompt(createInput({history: createHistory(20, 45)}));

  expect(prompt).toMatchObject({tokenCount: 654, trimmedTurnCount: 8});
});

test('keeps the previous exchange above 70% when it fits the limit', () => {
  const prompt = assemblePrompt(createInput({history: createHistory(4, 400)}));

  expect(prompt.trimmedTurnCount).toBe(2);
});

test('omits a summary that leaves no room for the newest message', () => {
  const prompt = assemblePrompt(createInput({systemWithSummary: createText(990)}));

  expect(prompt).toMatchObject({isSummaryOmitted: true, tokenCount: 54});
});
