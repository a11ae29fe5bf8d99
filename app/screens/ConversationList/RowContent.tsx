import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MAX_COMPACT_FONT_SCALE, SPACING} from '../../theme/tokens';

interface Props {
  title: ReactNode;
  titleLineCount?: number;
  dateText: string;
  /** The lines below the title. */
  children: ReactNode;
}

export function RowContent({title, titleLineCount = 1, dateText, children}: Props): ReactElement {
  return (
    <View style={styles.content}>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount} style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {dateText}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.xs / 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
});
