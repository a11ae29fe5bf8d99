import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SPACING} from '../../theme/tokens';

interface Props {
  name: string;
  licence: string;
  onPress: () => void;
}

export function LicenceRow({name, licence, onPress}: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={name}
      accessibilityHint={licence}
      onPress={onPress}
      style={styles.row}>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1, gap: SPACING.xs / 2},
});
