import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SettingSlider} from '../../components/SettingSlider';
import {DEFAULT_SETTINGS, type SamplingSettings} from '../../domain/settings';
import {SPACING} from '../../theme/tokens';

const SLIDERS: {name: keyof SamplingSettings; icon: IconName}[] = [
  {name: 'temperature', icon: 'thermometer'},
  {name: 'topP', icon: 'chart-bell-curve'},
  {name: 'topK', icon: 'format-list-numbered'},
  {name: 'repeatPenalty', icon: 'repeat-off'},
];

export function GenerationSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('settings.generation.title')}>
      <AppText variant="small" color="secondaryText" style={styles.introduction}>
        {t('settings.generation.introduction')}
      </AppText>
      <Card>
        {SLIDERS.map(({name, icon}) => (
          <SettingSlider
            key={name}
            name={name}
            icon={icon}
            renderFooter={() => (
              <AppText variant="footnote" color="secondaryText">
                {t(`settings.${name}.description`)}{' '}
                {t('settings.generation.default', {value: DEFAULT_SETTINGS[name]})}
              </AppText>
            )}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({introduction: {marginHorizontal: SPACING.xs}});
