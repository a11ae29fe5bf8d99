import fc from 'fast-check';
import {compareTexts} from './textChanges';

function listChanges(originalText, rewrittenText) {
  return compareTexts(originalText, rewrittenText)
    .filter(segment => segment.type === 'changed')
    .map(change => [change.removedText, change.addedText]);
}

function expectBothTexts(segments, originalText, rewrittenText) {
  expect(segments.map(segment => segment.text ?? segment.removedText).join('')).toBe(originalText);
  expect(segments.map(segment => segment.text ?? segment.addedText).join('')).toBe(rewrittenText);
}

function createText(count, createPart) {
  return Array.from({length: count}, (_, index) => createPart(index)).join(' ');
}

test('finds each corrected word and comma', () => {
  const changes = listChanges(
    'Jeg skriver fordi radiatoren ikke virke. Jeg har ligget nøglen hos naboen så i kan komme ind.',
    'Jeg skriver, fordi radiatoren ikke virker. Jeg har lagt nøglen hos naboen, så I kan komme ind.',
  );

  expect(changes).toEqual([
    ['', ','],
    ['virke', 'virker'],
    ['ligget', 'lagt'],
    ['', ','],
    ['i', 'I'],
  ]);
});

test.each([
  ['a word with æ, ø and å', 'god blåbærgrød', 'god blåbærgrøden', ['blåbærgrød', 'blåbærgrøden']],
  ['a word with an apostrophe', 'I dont know', 'I don’t know', ['dont', 'don’t']],
  ['a flag', 'Hej 🇩🇰', 'Hej 🇩🇪', ['🇩🇰', '🇩🇪']],
  ['an emoji with a skin tone', 'Tak 👍🏻', 'Tak 👍🏽', ['👍🏻', '👍🏽']],
  ['a joined emoji', 'Os 👨‍👩‍👧', 'Os 👨‍👩‍👦', ['👨‍👩‍👧', '👨‍👩‍👦']],
  ['a line break', 'Hilsen Mette', 'Hilsen\nMette', [' ', '\n']],
  [
    'a replaced phrase',
    'Det er rigtig godt nu',
    'Det er helt fint nu',
    ['rigtig godt', 'helt fint'],
  ],
  ['a joined compound', 'et sommer hus', 'et sommerhus', ['sommer hus', 'sommerhus']],
])('reports %s as one change', (_, originalText, rewrittenText, expectedChange) => {
  expect(listChanges(originalText, rewrittenText)).toEqual([expectedChange]);
});

test('treats a decomposed å as the same letter', () => {
  expect(listChanges('pa\u030a vej', 'på vej')).toEqual([]);
});

test('keeps word-level changes in a long text with hundreds of corrections', () => {
  const originalText = createText(400, index => `Radiator ${index} virke.`);
  const rewrittenText = createText(400, index => `Radiator ${index} virker.`);

  expect(listChanges(originalText, rewrittenText)).toEqual(Array(400).fill(['virke', 'virker']));
});

test('reports a long removed passage as one change', () => {
  const passage = createText(600, index => `ord${index}`);

  expect(listChanges(`Kære Bo. ${passage} Hilsen Ida`, 'Kære Bo. Hilsen Ida')).toHaveLength(1);
});

test('reports two unrelated texts of 8,000 characters as one replacement', () => {
  const originalText = createText(1500, index => `a${index}`);
  const rewrittenText = createText(1500, index => `b${index}`);

  expect(listChanges(originalText, rewrittenText)).toEqual([[originalText, rewrittenText]]);
});

test('loses no character of either text', () => {
  const textArbitrary = fc
    .array(fc.constantFrom('på', 'ø', 'hus', ' ', ' ', ',', '\n', '🇩🇰', "'"), {
      maxLength: 600,
      size: 'max',
    })
    .map(parts => parts.join(''));

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (originalText, rewrittenText) => {
      expectBothTexts(compareTexts(originalText, rewrittenText), originalText, rewrittenText);
    }),
    {seed: 1},
  );
});
