import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createThemedStyles} from '../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  card: 'primaryText',
  tinted: 'primaryText',
  primary: 'onPrimary',
} satisfies Record<string, ColorName>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize,
  isDisabled,
  isChecked,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  card: {backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}`},
  tinted: {backgroundColor: colors.primaryTint},
  primary: {backgroundColor: colors.primary},
}));
