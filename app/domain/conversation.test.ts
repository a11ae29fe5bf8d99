import {createDefaultTitle, isSendable} from './conversation';

test('a default title is the first 40 characters', () => {
  expect(createDefaultTitle('æ'.repeat(50))).toBe('æ'.repeat(40));
});

test('a default title is one line', () => {
  expect(createDefaultTitle('  Kære Anna,\n\ntak ')).toBe('Kære Anna, tak');
});

test.each(['😀', '🇩🇰', '👍🏽', '👨‍👩‍👧', '❤️', 'a\u030a'])(
  'a default title keeps %s whole at character 40',
  character => {
    const start = 'x'.repeat(39);

    expect(createDefaultTitle(`${start}${character}${character}`)).toBe(start + character);
  },
);

test.each([
  {description: 'whitespace', text: ' \n\t', expected: false},
  {description: '8,000 characters', text: 'x'.repeat(8000), expected: true},
  {description: '8,001 characters', text: 'x'.repeat(8001), expected: false},
])('isSendable is $expected for $description', ({text, expected}) => {
  expect(isSendable(text)).toBe(expected);
});
