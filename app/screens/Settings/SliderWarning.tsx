import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {FONTS, SPACING} from '../../theme/tokens';

/** Says why the value of the slider above it will not apply as it is set. */
export function SliderWarning({
  text,
  color,
}: {
  text: string;
  color: 'warning' | 'error';
}): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-outline" size={18} color={color} />
      <AppText variant="footnote" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm},
  text: {flex: 1, fontFamily: FONTS.medium},
});
