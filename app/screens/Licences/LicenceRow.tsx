import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';

interface Props {
  name: string;
  licence: string;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function LicenceRow({name, licence, isFirst, isLast, onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={name}
      accessibilityHint={licence}
      onPress={onPress}
      style={[styles.row, isFirst ? styles.firstRow : styles.dividedRow, isLast && styles.lastRow]}>
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {licence}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
  },
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  lastRow: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
  texts: {flex: 1, gap: SPACING.xs / 2},
}));
