import {selectChatBanner} from './chatBannerSelectors';

const SEARCH_NOTICE = {kind: 'searchFailed', failure: 'offline'};

function selectKind({notice = null, engineNotice = null, usage}) {
  const contextUsage = {
    usedTokenCount: 0,
    tokenLimit: 100,
    startSequence: null,
    isSummaryOmitted: false,
    ...usage,
  };
  const state = {
    chat: {contextUsage},
    composer: {notices: {chat: notice}},
    engine: {notice: engineNotice, status: {kind: 'ready'}},
  };
  return selectChatBanner(state, 'chat')?.kind;
}

test('has no banner below 85% of the limit', () => {
  expect(selectKind({usage: {usedTokenCount: 84}})).toBeUndefined();
});

test('offers a summary at 85% of the limit', () => {
  expect(selectKind({usage: {usedTokenCount: 85}})).toBe('almostFull');
});

test.each([
  ['promptTooLarge', 'lowMemory', {notice: {kind: 'promptTooLarge'}, engineNotice: 'lowMemory'}],
  ['lowMemory', 'searchFailed', {notice: SEARCH_NOTICE, engineNotice: 'lowMemory'}],
  ['searchFailed', 'summaryOmitted', {notice: SEARCH_NOTICE, usage: {isSummaryOmitted: true}}],
  ['summaryOmitted', 'beyondContext', {usage: {isSummaryOmitted: true, startSequence: 2}}],
  ['beyondContext', 'almostFull', {usage: {startSequence: 2, usedTokenCount: 90}}],
])('ranks %s above %s', (expectedKind, _otherKind, conditions) => {
  expect(selectKind(conditions)).toBe(expectedKind);
});
