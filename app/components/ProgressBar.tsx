import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {RADII} from '../theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({label, fraction, color = 'accent', style}: Props): ReactElement {
  const {colors} = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, {backgroundColor: colors.border}, style]}>
      <View style={[styles.track, {width: `${percentage}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: RADII.round, overflow: 'hidden'},
});
