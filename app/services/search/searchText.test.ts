import {convertToPlainText, createQuery} from './searchText';

describe('createQuery', () => {
  test('joins the lines of a message', () => {
    expect(createQuery('  Hvornår sejler\n\nfærgen? ')).toBe('Hvornår sejler færgen?');
  });

  test('keeps the first 50 words', () => {
    expect(createQuery('ø '.repeat(60)).split(' ')).toHaveLength(50);
  });

  test('keeps the first 400 characters', () => {
    expect(createQuery('a'.repeat(8000))).toHaveLength(400);
  });

  test('does not split a surrogate pair at the limit', () => {
    expect(createQuery(`${'a'.repeat(399)}🌊`)).toBe('a'.repeat(399));
  });
});

describe('convertToPlainText', () => {
  test.each([
    ['removes tags', 'From <strong class="a">Ystad</strong>', 'From Ystad'],
    ['decodes entities', 'R&oslash;nne &amp; it&#x27;s', "Rønne & it's"],
    ['keeps an escaped tag as text', 'Use &lt;div&gt;', 'Use <div>'],
    ['keeps comparison signs', '1 < 2 and 3 > 2', '1 < 2 and 3 > 2'],
    ['keeps a query string', '?a=1&copy=2', '?a=1&copy=2'],
    ['replaces line breaks and control characters', 'a\n\nb\u0000c\u202ed', 'a b c d'],
  ])('%s', (_behaviour, html, expectedText) => {
    expect(convertToPlainText(html, 100)).toBe(expectedText);
  });

  test('ends a truncated text with an ellipsis within maxLength', () => {
    expect(convertToPlainText('abcdefgh', 5)).toBe('abcd…');
  });
});
