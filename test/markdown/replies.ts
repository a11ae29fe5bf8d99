import fc from 'fast-check';

const LINE_PREFIXES = ['', '', '', ' ', '  ', '    ', '\t', '> ', '- ', '* ', '1. ', '7) ', '  - '];
const LINE_CONTENTS = [
  ...['', '', 'Havet ånder', 'blåbærgrød 🇩🇰', '**fed', 'fed** og *kursiv*', '`kode', 'slut\\'],
  ...['# Titel', '#', '#1', '---', '===', '-', '2.', '***', '```', '```js', '````', '~~~'],
  ...['| a | b |', 'a | b', '|---|:-:|', '--- | ---', '| c |', '|-|', '|'],
  ...['[a](https://example.com)', '[a]', '[a]: https://example.com', '![a](b)', '<div>'],
];

const lineArbitrary = fc
  .tuple(
    fc.constantFrom(...LINE_PREFIXES),
    fc.constantFrom(...LINE_CONTENTS),
    fc.constantFrom('\n', '\n', '\n', '\n', '\n\n', '\r\n', '\r', ''),
  )
  .map(parts => parts.join(''));

export function listPrefixes(text: string, chunkLength: number): string[] {
  const chunkCount = Math.ceil(text.length / chunkLength);
  return Array.from({length: chunkCount}, (_, index) => text.slice(0, (index + 1) * chunkLength));
}

const listItemArbitrary = fc
  .tuple(
    fc.constantFrom('- a\n', '1. a\n', '- a\n  - b\n'),
    fc.array(lineArbitrary, {maxLength: 6}),
  )
  .map(([firstLines, lines]) => firstLines + lines.map(line => `   ${line}`).join(''));

/** Mostly malformed Markdown, with the successive texts in which it is streamed. */
export const streamedReplyArbitrary = fc
  .tuple(
    fc.array(fc.oneof({arbitrary: lineArbitrary, weight: 4}, listItemArbitrary), {
      maxLength: 12,
      size: 'max',
    }),
    fc.integer({min: 1, max: 20}),
  )
  .map(([lines, chunkLength]) => {
    const text = lines.join('');
    return {text, prefixes: listPrefixes(text, chunkLength)};
  });

/** Replies that consist of opening and any number of repetitions of unit. */
export const REPETITIVE_REPLIES = [
  {name: 'paragraphs', opening: '', unit: 'Havet ånder **tungt** mod land.\n\n'},
  {name: 'one bullet list', opening: '', unit: '- Havet ånder **tungt** mod land\n'},
  {name: 'one numbered list', opening: '', unit: '1. Havet ånder\n   - mod land\n\n'},
  {name: 'one nested list', opening: '1. Idéer\n', unit: '   - Havet ånder **tungt**\n'},
  {name: 'code in a list item', opening: '- Kør:\n  ```sh\n', unit: '  npm test\n'},
  {name: 'one code block', opening: '```js\n', unit: 'const total = price * count;\n'},
  {name: 'one table', opening: '| By | Pris |\n|---|---|\n', unit: '| **Rønne** | 120 kr. |\n'},
];
