import fc from 'fast-check';
import {
  listPrefixes,
  REPETITIVE_REPLIES,
  streamedReplyArbitrary,
} from '../../../test/markdown/replies';
import {createIncrementalParser} from './incrementalParser';
import {markdownIt} from './markdownIt';
import {parseMarkdown} from './parseMarkdown';

/** Counts the characters that markdown-it receives while addedText is streamed after text. */
function countParsedCharacters(text, addedText) {
  const parseText = createIncrementalParser();
  parseText(text, true);
  const parseSpy = jest.spyOn(markdownIt, 'parse');
  listPrefixes(addedText, 3).forEach(prefix => parseText(text + prefix, true));
  const characterCount = parseSpy.mock.calls.reduce((sum, [source]) => sum + source.length, 0);
  parseSpy.mockRestore();
  return characterCount;
}

test('returns the blocks of one full parse for a finished reply', () => {
  fc.assert(
    fc.property(streamedReplyArbitrary, ({text, prefixes}) => {
      const parseText = createIncrementalParser();
      prefixes.forEach(prefix => parseText(prefix, true));

      expect(parseText(text, false)).toEqual(parseMarkdown(text));
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.each(REPETITIVE_REPLIES)(
  'parses as little late in $name as early in it',
  ({opening, unit}) => {
    const earlyCount = countParsedCharacters(opening + unit.repeat(3), unit.repeat(3));

    const lateCount = countParsedCharacters(opening + unit.repeat(300), unit.repeat(3));

    expect(lateCount).toBe(earlyCount);
  },
);

test.each(REPETITIVE_REPLIES)('joins the separately parsed parts of $name', ({opening, unit}) => {
  const text = opening + unit.repeat(5);
  const parseText = createIncrementalParser();

  listPrefixes(text, 1).forEach(prefix => parseText(prefix, true));

  expect(parseText(text, false)).toEqual(parseMarkdown(text));
});

test('starts again when the text does not extend the previous one', () => {
  const parseText = createIncrementalParser();
  parseText('First reply\n\nwith\n\nparagraphs\n', true);

  expect(parseText('Second reply', true)).toEqual(parseMarkdown('Second reply'));
});

test('continues a reply that was stopped inside emphasis', () => {
  const parseText = createIncrementalParser();
  parseText('- one\n- **tw', false);

  expect(parseText('- one\n- **two**\n', true)).toEqual(parseMarkdown('- one\n- **two**'));
});
