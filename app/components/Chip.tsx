import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it, the chip is a highlighted action. */
  isSelected?: boolean;
}

export function Chip({label, onPress, isSelected}: Props): ReactElement {
  const styles = useStyles();
  const isHighlighted = isSelected ?? true;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isHighlighted && styles.highlightedChip]}>
        <AppText variant="smallStrong" color={isHighlighted ? 'primaryText' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlightedChip: {borderColor: colors.accent, backgroundColor: colors.primaryTint},
}));
