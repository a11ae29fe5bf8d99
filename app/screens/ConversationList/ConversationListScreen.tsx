import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';

export function ConversationListScreen({
  navigation,
}: ScreenProps<'ConversationList'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Button label={t('common.settings')} onPress={() => navigation.navigate('Settings')} />
    </Screen>
  );
}
