import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../theme/createThemedStyles';
import {ANIMATION_DURATION_MS, RADII} from '../theme/tokens';
import {SettingRow, type SettingRowProps} from './SettingRow';
import {Touchable} from './Touchable';

const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = 20;

interface Props extends Omit<SettingRowProps, 'accessory'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one accessible name. */
export function SwitchRow({value, onChange, isDisabled, ...rowProps}: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: ANIMATION_DURATION_MS})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <SettingRow
        {...rowProps}
        accessory={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADII.round,
    backgroundColor: colors.inactiveTrack,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.onPrimary,
  },
}));
