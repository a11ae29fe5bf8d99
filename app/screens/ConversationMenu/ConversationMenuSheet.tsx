import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {PinRow} from '../../components/PinRow';
import {Sheet} from '../../components/Sheet';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../redux/hooks';

export function ConversationMenuSheet({
  navigation,
  route,
}: ScreenProps<'ConversationMenu'>): ReactElement | null {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const item = useAppSelector(state =>
    state.conversationList.items.find(({id}) => id === conversationId),
  );
  if (!item) {
    return null;
  }
  const {title, isPinned} = item;

  return (
    <Sheet title={title}>
      <Card>
        <PinRow conversationId={conversationId} isPinned={isPinned} />
        <ActionRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => navigation.replace('RenameConversation', {conversationId, title})}
        />
        <ActionRow
          icon="trash-can-outline"
          tone="error"
          title={t('common.delete')}
          onPress={() => navigation.replace('DeleteConversation', {conversationId, title})}
        />
      </Card>
    </Sheet>
  );
}
