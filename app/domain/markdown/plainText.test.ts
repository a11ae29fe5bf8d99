import {convertMarkdownToPlainText} from './plainText';

test.each([
  ['removes heading markers', '## Havet\nTekst', 'Havet\n\nTekst'],
  ['removes inline markers', '**a** *b* ~~c~~ `d`', 'a b c d'],
  ['keeps the line breaks of a poem', 'Havet ånder,\nvinden bærer', 'Havet ånder,\nvinden bærer'],
  ['indents nested lists', '- a\n  - b\n- c', '• a\n  • b\n• c'],
  ['does not renumber a list of dates', '5. juni\n24. december', '5. juni\n24. december'],
  ['keeps code verbatim', '```js\nif (a) {\n  b **= 2;\n}\n```', 'if (a) {\n  b **= 2;\n}'],
  ['separates table cells with tabs', '| a | b |\n|---|---|\n| 1 | 2 |', 'a\tb\n1\t2'],
  ['omits rules and quote markers', '> a\n\n---\n\nb', 'a\n\nb'],
  ['keeps HTML as text', '<b>a</b>\n\n<!-- b -->', '<b>a</b>\n\n<!-- b -->'],
  ['decodes entities and escapes', 'a &amp; \\*b\\*', 'a & *b*'],
  [
    'appends the address of a link',
    '[Ærø](https://example.com/ærø)',
    'Ærø (https://example.com/ærø)',
  ],
  ['shows an autolink once', '<https://example.com/a%20b>', 'https://example.com/a%20b'],
  ['shows a mail address once', '<post@example.com>', 'post@example.com'],
  ['keeps an address with any scheme', '[fil](file:///a.txt)', 'fil (file:///a.txt)'],
  ['keeps a reference definition', '[1]: https://example.com', '[1]: https://example.com'],
  ['describes an image', '![kort](https://example.com/k.png)', 'kort (https://example.com/k.png)'],
  ['keeps both addresses of a linked image', '[![](a.png)](b.html)', 'a.png (b.html)'],
  ['returns an empty string for white space', ' \n\n', ''],
])('%s', (_, markdown, expectedText) => {
  expect(convertMarkdownToPlainText(markdown)).toBe(expectedText);
});
