import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {useDismiss} from '../../hooks/useDismiss';

/** The menu of a chat that has no stored conversation yet. */
export function NewChatMenu(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const dismiss = useDismiss();

  function openScreen(name: 'Models' | 'Settings'): void {
    dismiss();
    navigate(name);
  }

  return (
    <Sheet title={t('common.newChat')} description={t('chat.menu.emptyDescription')}>
      <Card>
        <ActionRow
          icon="cube-outline"
          title={t('chat.openModels')}
          hasChevron
          onPress={() => openScreen('Models')}
        />
        <ActionRow
          icon="cog-outline"
          title={t('chat.openSettings')}
          hasChevron
          onPress={() => openScreen('Settings')}
        />
      </Card>
    </Sheet>
  );
}
