import type {ComponentProps, ReactElement, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY} from '../theme/tokens';

export interface AppTextInputProps extends ComponentProps<typeof TextInput> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A TextInput without a border, in the theme's font and colours. */
export function AppTextInput({label, style, ...inputProps}: AppTextInputProps): ReactElement {
  const {colors, scheme} = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {verticalAlign: 'top'},
});
