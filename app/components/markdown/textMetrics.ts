import {PixelRatio} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme/tokens';

/** The size of code and table text, relative to the body text. */
export const COMPACT_TEXT_SCALE = 0.875;

/** The width of a tabular digit in Inter, in em. The average letter is narrower. */
const CHARACTER_WIDTH = 0.65;

/** Includes the system font scale, which React Native applies to text but not to widths. */
export function estimateTextWidth(characterCount: number, fontSize: number): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return Math.ceil(characterCount * CHARACTER_WIDTH * fontSize * fontScale);
}
