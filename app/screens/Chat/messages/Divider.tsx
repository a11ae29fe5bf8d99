import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {ColorName} from '../../../theme/colors';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {SPACING} from '../../../theme/tokens';

interface Props {
  color?: ColorName;
  children: ReactNode;
}

export function Divider({color = 'secondaryText', children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" color={color} isCentered style={styles.label}>
        {children}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: {flexGrow: 1, height: 1, backgroundColor: colors.border},
  label: {flexShrink: 1},
}));
