import fc from 'fast-check';
import {ControlTokenEscaper} from './controlTokenEscaper';

const CONTROL_TOKENS = ['<|turn>', '<turn|>', '<<s>>', '<s>', '[INST]'];
const escaper = new ControlTokenEscaper(CONTROL_TOKENS);
const texts = fc
  .array(fc.constantFrom(...CONTROL_TOKENS, '<', '>', '|', 'turn', 's', ' ', 'ø', '🌊'))
  .map(parts => parts.join(''));

test('leaves text without a control token unchanged', () => {
  const text = 'if (a < b) return <table>[1]</table>; 🇩🇰';

  expect(escaper.escapeText(text)).toBe(text);
});

test('leaves no control token in any text', () => {
  fc.assert(
    fc.property(texts, text =>
      CONTROL_TOKENS.every(token => !escaper.escapeText(text).includes(token)),
    ),
    {seed: 1},
  );
});

test('restores escaped text that is streamed one character at a time', () => {
  fc.assert(
    fc.property(texts, text => {
      const pieces = [...escaper.escapeText(text)];

      expect(pieces.map(escaper.createUnescaper()).join('')).toBe(text);
    }),
    {seed: 1},
  );
});

test('keeps a zero-width space that is no separator', () => {
  expect(escaper.createUnescaper()('sommer\u200bhus')).toBe('sommer\u200bhus');
});
