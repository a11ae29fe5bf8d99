import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {useAppSelector} from '../../redux/hooks';

export function GeneralSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useAppSelector(state => state.settings.language);
  return (
    <>
      <SectionTitle title={t('settings.general')} />
      <Card>
        <ActionRow
          icon="translate"
          title={t('settings.language.title')}
          description={t(`settings.language.${language}`)}
          hasChevron
          onPress={() => navigation.navigate('LanguageMenu')}
        />
        <ActionRow
          icon="tray-arrow-up"
          title={t('settings.backup.title')}
          description={t('settings.backup.description')}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ActionRow
          icon="information-outline"
          title={t('about.title')}
          description={t('about.description')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </>
  );
}
