import {listPrefixes} from '../../../test/markdown/replies';
import {createIncrementalParser} from './incrementalParser';
import {parseMarkdown} from './parseMarkdown';
import {formatBlocks} from './plainText';

const REPLIES = Object.entries({
  poem: '## Ved Vesterhavet\n\nHavet ånder tungt mod land,\nog vinden bærer *salt* og **sand**.\n\nHer findes intet _før_.',
  emphasis:
    'Det er ***meget vigtigt***, **fed med *kursiv* i**, *kursiv med **fed** i*, ~~forkert~~ og __stærkt__.',
  punctuation: '**Bemærk:** Han sagde **"ja"** (*måske*) til **[Bornholm](https://example.com)**.',
  bullets:
    'Tre steder:\n- **Museum**, nær Gudhjem\n  - åbent *hver* dag\n    * gratis\n- Røgeri\n\n+ Strand',
  numbers:
    'Sådan gør du:\n\n1. **Kog** vandet\n2. Tilsæt `salt`\n   1. rør\n   2. vent\n\n10) Servér',
  quote: 'Han skrev:\n\n> At rejse er at **leve**.\n>\n> - H.C. Andersen\n\nSlut.',
  rules: 'Før\n\n---\n\nMellem\n\n***\n\n_ _ _\n\nEfter',
  setext: 'Overskrift\n==========\n\nUnderoverskrift\n---------------\nTekst',
  fence:
    'Kør `npm test` eller ``a`b``:\n\n```python\ndef f(*args, **kwargs):\n    return a_b[0]\n```\n\n~~~\nx\n~~~\nSlut.',
  nestedFence: '1. Installér:\n   ```sh\n   npm ci\n   ```\n2. Start',
  table: 'Priser:\n| By | **Pris** |\n|:---|---:|\n| *Rønne* | 120 |\n| `Nexø` | **95** |\n\nSlut.',
  links:
    'Se [færgen](https://example.com/a_b_c), <https://example.com/x> og ![et kort](https://example.com/k.png).',
  entities: 'Salt &amp; peber&nbsp;til 5 &#8364;.',
});

function getStreamedText(text) {
  return formatBlocks(parseMarkdown(text, true));
}

test.each(REPLIES)('shows only the start of the final text for each prefix of: %s', (_, reply) => {
  const finalText = formatBlocks(parseMarkdown(reply));
  const parseText = createIncrementalParser();

  const shownTexts = listPrefixes(reply, 1).map(prefix => formatBlocks(parseText(prefix, true)));

  expect(shownTexts.filter(text => !finalText.startsWith(text.trimEnd()))).toEqual([]);
});

test.each(REPLIES)('never removes text that it has shown for: %s', (_, reply) => {
  const shownTexts = listPrefixes(reply, 1).map(prefix => getStreamedText(prefix).trimEnd());

  expect(shownTexts.filter((text, index) => !text.startsWith(shownTexts[index - 1] ?? ''))).toEqual(
    [],
  );
});

test('formats emphasis before its closing marker arrives', () => {
  expect(parseMarkdown('Havet **ånder', true)).toEqual(parseMarkdown('Havet **ånder**'));
});

test('shows a table row before its line is complete', () => {
  expect(getStreamedText('| By | Pris |\n|---|---|\n| Rønne | **12')).toBe('By\tPris\nRønne\t12');
});

test('does not make a heading of a paragraph while a list marker arrives', () => {
  expect(parseMarkdown('Tre steder:\n-', true)).toEqual(parseMarkdown('Tre steder:'));
});

test.each(['2 * 3 er 6', 'a <b og c', 'snake_case_name', 'Det koster $$5', '20~25 grader'])(
  'leaves the literal text "%s" unchanged',
  text => {
    expect(getStreamedText(text)).toBe(text);
  },
);
