import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII, SPACING} from '../../../theme/tokens';

/** A touch that scrolls within this time does not show the bubble as pressed. */
export const PRESS_DELAY_MS = 120;

export const useBubbleStyles = createThemedStyles(colors => ({
  bubble: {
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    gap: SPACING.xs,
    borderBottomRightRadius: RADII.tight,
    backgroundColor: colors.primary,
  },
  reply: {
    borderBottomLeftRadius: RADII.tight,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  highlighted: {boxShadow: `0 0 0 2px ${colors.background}, 0 0 0 4px ${colors.warningAccent}`},
  pressed: {opacity: 0.8},
}));
