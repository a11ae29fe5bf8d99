import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, TONE_COLORS} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {RADII} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

const ICON_SIZES = {small: 19, medium: 28, large: 36};

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({icon, tone = 'primary', size = 'small'}: Props): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  small: {width: 34, height: 34, borderRadius: RADII.tile},
  medium: {width: 56, height: 56, borderRadius: RADII.card},
  large: {width: 72, height: 72, borderRadius: RADII.composer},
});
