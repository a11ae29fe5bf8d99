import {createSnippet, splitAtMatches} from './highlights';
import {parseSearchTerms} from './searchTerms';

function markMatches(text: string, query: string) {
  return splitAtMatches(text, parseSearchTerms(query))
    .map(segment => (segment.isMatch ? `<${segment.text}>` : segment.text))
    .join('');
}

function createReplySnippet(content: string, query: string) {
  return createSnippet({role: 'assistant', content}, parseSearchTerms(query));
}

test.each([
  ['Ærø og ærø', 'ÆRØ', '<Ærø> og <ærø>'],
  ['en ø i søen', 'ø', 'en <ø> i søen'],
  ['sommerhus', 'sommer sommerhus', '<sommerhus>'],
  ['a (b.*) c', '(b.*)', 'a <(b.*)> c'],
])('highlights %j for the query %j', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test('starts a snippet at a word shortly before the match', () => {
  const content = `${'indledning '.repeat(500)}færgen til Ærø sejler`;

  expect(createReplySnippet(content, 'ærø')).toBe('…indledning færgen til Ærø sejler');
});

test('shows a reply without its Markdown markers', () => {
  expect(createReplySnippet('# Tur\n\nTag til **Ærø**.', 'ærø')).toBe('Tur Tag til Ærø.');
});

test('keeps the markers when the query is one', () => {
  expect(createReplySnippet('Tag til **Ærø**.', '*')).toBe('Tag til **Ærø**.');
});

test('does not start a snippet inside an emoji', () => {
  expect(createReplySnippet(`${'😀'.repeat(300)}.Ærø`, 'ærø')).toBe('…Ærø');
});
