import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Logo} from '../../components/Logo';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionTitle} from '../../components/SectionTitle';
import {SettingRow} from '../../components/SettingRow';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {getAppVersion} from '../../redux/thunks/aboutThunks';
import {SPACING} from '../../theme/tokens';
import {ModelSection} from './ModelSection';

const DATA_TOPICS = [
  {name: 'storage', icon: 'shield-check-outline'},
  {name: 'tracking', icon: 'eye-off-outline'},
  {name: 'online', icon: 'web'},
] as const;

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [version] = useState(() => dispatch(getAppVersion()));
  return (
    <ScrollScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={72} />
        <View>
          <AppText variant="title" isCentered>
            {t('about.appName')}
          </AppText>
          <AppText variant="small" color="secondaryText" isCentered>
            {t('about.version', {version})}
          </AppText>
        </View>
      </View>
      <SectionTitle title={t('about.data.title')} />
      <Card>
        {DATA_TOPICS.map(({name, icon}) => (
          <SettingRow
            key={name}
            icon={icon}
            title={t(`about.data.${name}.title`)}
            description={t(`about.data.${name}.description`)}
          />
        ))}
      </Card>
      <ModelSection />
      <Card>
        <ActionRow
          icon="text-box-outline"
          title={t('about.licences.title')}
          description={t('about.licences.description')}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm},
});
