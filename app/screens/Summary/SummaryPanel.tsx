import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS, RADII, SPACING} from '../../theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
}

export function SummaryPanel({title, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <AppText variant="caption" color="primaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  title: {fontFamily: FONTS.semibold},
}));
