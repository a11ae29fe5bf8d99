import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, TONE_COLORS} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {FONTS, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';

export function Badge({label, tone}: {label: string; tone: Tone}): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.round,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
  },
  label: {fontFamily: FONTS.semibold},
});
