import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme/tokens';

/** The space that keeps content clear of the home indicator and the screen's bottom edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}
