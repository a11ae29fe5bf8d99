import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {Icon, type IconName} from './Icon';

interface Props extends AppTextInputProps {
  icon?: IconName;
  accessory?: ReactNode;
  errorText?: string;
}

export function TextField({
  icon,
  accessory,
  errorText,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorText !== undefined;
  useAnnouncement(errorText);
  return (
    <View style={styles.container}>
      <View
        style={[styles.field, isFocused && styles.focusedField, hasError && styles.invalidField]}>
        {icon && <Icon name={icon} />}
        <AppTextInput
          {...inputProps}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="footnote" color="error">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {gap: SPACING.xs},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedField: {borderColor: colors.accent},
  invalidField: {borderColor: colors.error},
  input: {flex: 1, paddingRight: SPACING.sm, paddingVertical: SPACING.md},
}));
