import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, TONE_COLORS} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tinted: TONE_COLORS.primary,
  card: {foreground: 'primaryText', background: 'card'},
  destructive: {foreground: 'onPrimary', background: 'destructive'},
  destructiveTinted: TONE_COLORS.error,
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.field},
  label: {flexShrink: 1},
});
