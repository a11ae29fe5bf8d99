import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  subtitle?: ReactNode;
  accessory?: ReactNode;
}

export function ScreenHeader({title, subtitle, accessory}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        variant="card"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isCentered>
          {title}
        </AppText>
        {subtitle}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: {flex: 1},
  accessory: {minWidth: MIN_TOUCH_SIZE},
});
