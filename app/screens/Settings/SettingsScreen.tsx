import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../redux/hooks';
import {selectActiveModel} from '../../redux/selectors/modelSelectors';
import {GeneralSection} from './GeneralSection';
import {OnlineSection} from './OnlineSection';
import {ReadingSection} from './ReadingSection';
import {RepliesSection} from './RepliesSection';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const model = useAppSelector(selectActiveModel);
  return (
    <ScrollScreen title={t('common.settings')}>
      <Card>
        <ActionRow
          icon="cube-outline"
          title={t('settings.models.title')}
          description={
            model ? t('settings.models.active', {name: model.name}) : t('settings.models.none')
          }
          hasChevron
          onPress={() => navigation.navigate('Models')}
        />
      </Card>
      <ReadingSection />
      <RepliesSection />
      <OnlineSection />
      <GeneralSection />
      <Button
        label={t('settings.reset.action')}
        variant="destructiveTinted"
        onPress={() => navigation.navigate('ResetSettings')}
      />
    </ScrollScreen>
  );
}
