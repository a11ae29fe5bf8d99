import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SettingSlider} from '../../components/SettingSlider';
import {THEME_MODES} from '../../domain/settings';
import {createMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {SPACING} from '../../theme/tokens';

export function ReadingSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(state => state.settings.themeMode);
  return (
    <>
      <SectionTitle title={t('settings.reading')} />
      <Card>
        <SettingSlider
          name="textSize"
          icon="format-size"
          formatValue={size => t('settings.textSize.value', {size})}
          renderFooter={size => (
            <AppText style={createMessageTextStyle(size)}>{t('settings.textSize.sample')}</AppText>
          )}
        />
        <View style={styles.theme}>
          <SegmentedControl
            label={t('settings.theme.title')}
            options={THEME_MODES.map(mode => ({value: mode, label: t(`settings.theme.${mode}`)}))}
            value={themeMode}
            onChange={mode => dispatch(changeSettings({themeMode: mode}))}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  theme: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
