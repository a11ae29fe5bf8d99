import {DARK_COLORS, LIGHT_COLORS, TONE_COLORS} from './colors';

// The thresholds and formulas are those of WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({foreground, background})),
  );
}

const TEXT_PAIRS = [
  ...listPairs(['text', 'secondaryText'], ['background', 'card', 'primaryTint', 'border']),
  ...listPairs(['primaryText', 'error', 'warning', 'success'], ['background', 'card']),
  ...listPairs(['onPrimary'], ['primary', 'destructive']),
  ...Object.values(TONE_COLORS),
];

test('computes the contrast of black on white as 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    'has AA contrast for $foreground on $background',
    ({foreground, background}) => {
      expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['background', 'card'])(
    'has AA contrast for tracks and the cursor on %s',
    background => {
      expect(computeContrast(colors.accent, colors[background])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
