import fc from 'fast-check';
import {DEFAULT_SETTINGS, normalizeSettings, SETTING_RANGES} from './settings';

test.each([
  ['textSize', 12, 24],
  ['maxNewTokens', 64, 2048],
  ['contextSize', 512, 16384],
  ['temperature', 0, 2],
  ['topP', 0.05, 1],
  ['topK', 1, 200],
  ['repeatPenalty', 1, 1.5],
])('limits %s to the range from %d to %d', (name, min, max) => {
  expect(normalizeSettings({[name]: -1})).toEqual({[name]: min});
  expect(normalizeSettings({[name]: 100_000})).toEqual({[name]: max});
});

test('removes the rounding error of a 32-bit float', () => {
  expect(normalizeSettings({topP: Math.fround(0.9)})).toEqual({topP: 0.9});
});

test('snaps the context size to the nearest offered size', () => {
  expect(normalizeSettings({contextSize: 8000})).toEqual({contextSize: 8192});
});

test('leaves the defaults unchanged', () => {
  expect(normalizeSettings(DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test('adds no setting to the changes', () => {
  expect(normalizeSettings({themeMode: 'dark'})).toStrictEqual({themeMode: 'dark'});
});

test.each(Object.entries(SETTING_RANGES))(
  'leaves a normalised %s unchanged',
  (name, {min, max}) => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 1000}), permille => {
        const changes = normalizeSettings({[name]: min + ((max - min) * permille) / 1000});

        expect(normalizeSettings(changes)).toEqual(changes);
      }),
      {seed: 1},
    );
  },
);
