import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Replaces label as the accessible name where label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'primaryText',
  accessibilityLabel = label,
}: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}>
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="smallStrong"
        color={color}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
