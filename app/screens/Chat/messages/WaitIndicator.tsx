import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useLoadLabel} from '../../../hooks/useLoadLabel';
import {useAppSelector} from '../../../redux/hooks';
import {useTheme} from '../../../theme/ThemeContext';
import {SPACING} from '../../../theme/tokens';
import {useBubbleStyles} from './bubbleStyles';

/** Says what the reply is waiting for. */
export function WaitIndicator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const bubbleStyles = useBubbleStyles();
  const loadLabel = useLoadLabel();
  const isSearching = useAppSelector(state => state.generation.active?.phase === 'searching');
  return (
    <View style={[bubbleStyles.bubble, bubbleStyles.reply, styles.indicator]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="secondaryText" style={styles.label}>
        {loadLabel ?? t(isSearching ? 'chat.wait.searching' : 'chat.wait.reading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
