import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const isTitle = variant === 'title' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], {color: colors[color]}, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({...TYPOGRAPHY, centered: {textAlign: 'center'}});
