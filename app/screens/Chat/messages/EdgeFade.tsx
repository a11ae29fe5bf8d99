import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../../theme/ThemeContext';
import {SPACING} from '../../../theme/tokens';

/** Fades the content that scrolls past an edge of the parent into the background. */
export function EdgeFade({edge}: {edge: 'top' | 'bottom'}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  top: {top: 0, height: SPACING.md},
  bottom: {bottom: 0, height: SPACING.sm},
});
