import {createMessage} from '../conversation';
import {buildChatRows} from './chatRows';

const TODAY = new Date(2026, 4, 12).getTime();
const YESTERDAY = new Date(2026, 4, 11, 23, 59).getTime();
const SUMMARY = {id: 'summary', conversationId: 'chat', content: 'Earlier turns'};

function buildRows(messageFields, input = {}) {
  const messages = messageFields.map((fields, index) =>
    createMessage({
      id: `message-${index}`,
      conversationId: 'chat',
      sequence: index,
      role: index % 2 === 0 ? 'user' : 'assistant',
      content: `Text ${index}`,
      createdAt: TODAY,
      ...fields,
    }),
  );
  return buildChatRows({
    messages,
    hasOlderMessages: false,
    hasNewerMessages: false,
    summary: null,
    contextStartSequence: null,
    pendingMessage: null,
    isWaiting: false,
    startOfToday: TODAY,
    ...input,
  });
}

function buildTypes(messageFields, input) {
  return buildRows(messageFields, input).map(row => row.type);
}

describe('dates', () => {
  test('starts each day with a date row', () => {
    expect(buildTypes([{createdAt: YESTERDAY}, {}, {}])).toEqual([
      'date',
      'userMessage',
      'date',
      'reply',
      'userMessage',
    ]);
  });

  test('has no date row at the start of a page that follows older messages', () => {
    expect(buildTypes([{}], {hasOlderMessages: true})).toEqual(['userMessage']);
  });

  test('keeps the keys unique when the clock was set back', () => {
    const keys = buildRows([{}, {createdAt: YESTERDAY}, {}]).map(row => row.key);

    expect(new Set(keys).size).toBe(6);
  });
});

describe('context divider', () => {
  test('precedes the first message in the context, also after a deletion at that sequence', () => {
    const types = buildTypes([{}, {}, {sequence: 4}], {contextStartSequence: 2});

    expect(types).toEqual(['date', 'userMessage', 'reply', 'contextStart', 'userMessage']);
  });

  test('is absent when the context starts before the loaded messages', () => {
    const types = buildTypes([{sequence: 40}], {contextStartSequence: 10, hasOlderMessages: true});

    expect(types).toEqual(['userMessage']);
  });
});

describe('summary', () => {
  test('comes first while the summarised turns are hidden', () => {
    expect(buildTypes([{}], {summary: SUMMARY})).toEqual(['summary', 'userMessage']);
  });

  test('follows the summarised turns while they are shown', () => {
    const types = buildTypes([{summarised: true}, {summarised: true}, {}], {summary: SUMMARY});

    expect(types).toEqual(['date', 'userMessage', 'reply', 'summary', 'userMessage']);
  });

  test('remains when every message is deleted', () => {
    expect(buildTypes([], {summary: SUMMARY})).toEqual(['summary']);
  });

  test.each([
    ['before', {}, {hasOlderMessages: true}],
    ['after', {summarised: true}, {hasNewerMessages: true}],
  ])('is absent when its position is %s the loaded messages', (_position, fields, input) => {
    expect(buildTypes([fields], {summary: SUMMARY, ...input})).not.toContain('summary');
  });
});

describe('waiting', () => {
  const pendingInput = {isWaiting: true, pendingMessage: {text: 'Hej', rewriteAction: null}};

  test('ends with the pending message and the wait', () => {
    expect(buildTypes([], pendingInput)).toEqual(['date', 'pendingMessage', 'wait']);
  });

  test('replaces a reply that has no token yet', () => {
    const types = buildTypes([{}, {status: 'streaming', content: ''}], {isWaiting: true});

    expect(types).toEqual(['date', 'userMessage', 'wait']);
  });

  test('adds no row after a page that is not the newest', () => {
    expect(buildTypes([{}], {...pendingInput, hasNewerMessages: true})).toEqual([
      'date',
      'userMessage',
    ]);
  });
});

describe('changes view', () => {
  const CORRECTION = {rewriteAction: 'correct'};

  test("compares a finished rewrite with the user's text", () => {
    expect(buildRows([CORRECTION, CORRECTION]).at(-1).originalText).toBe('Text 0');
  });

  test.each([
    ['an ordinary reply', {}, {}],
    ['a translation', {rewriteAction: 'translate'}, {rewriteAction: 'translate'}],
    ['a stopped rewrite', CORRECTION, {...CORRECTION, status: 'stopped'}],
    [
      'a rewrite that reached the reply length',
      CORRECTION,
      {...CORRECTION, reachedLengthLimit: true},
    ],
    ['a rewrite whose original is deleted', {...CORRECTION, role: 'assistant'}, CORRECTION],
  ])('is absent for %s', (_description, previousFields, replyFields) => {
    expect(buildRows([previousFields, replyFields]).at(-1).originalText).toBeNull();
  });
});
