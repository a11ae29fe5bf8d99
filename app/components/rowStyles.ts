import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';

/** A row of a card, and the column of text that fills it. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1, gap: SPACING.xs / 2},
});
