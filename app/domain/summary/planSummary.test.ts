import {computeSummaryTokenLimit, planSummary} from './planSummary';

function planForRoles(roles, overrides = {}) {
  const messages = [...roles].map((letter, sequence) => ({
    id: `m${sequence}`,
    sequence,
    role: letter === 'u' ? 'user' : 'assistant',
    tokenCount: 300,
  }));
  return planSummary({
    messages,
    previousSummaryTokenCount: 0,
    contextStartSequence: 0,
    contextSize: 4096,
    ...overrides,
  });
}

test('the default range is all but the last 4 turns', () => {
  const {ranges, defaultIndex} = planForRoles('ua'.repeat(9));

  expect(ranges[defaultIndex].turnCount).toBe(14);
});

test('ranges end only before a user message', () => {
  expect(planForRoles('uaauua').ranges.map(range => range.endSequence)).toEqual([3, 4]);
});

test('a single exchange has no range', () => {
  expect(planForRoles('ua').ranges).toEqual([]);
});

test('turns beyond the context free no tokens', () => {
  const {ranges} = planForRoles('uauaua', {contextStartSequence: 2});

  expect(ranges.map(range => range.freedTokenCount)).toEqual([0, 200]);
});

test('a summary is limited to an eighth of the context', () => {
  expect(computeSummaryTokenLimit(2048, 5000, 5000)).toBe(256);
});
