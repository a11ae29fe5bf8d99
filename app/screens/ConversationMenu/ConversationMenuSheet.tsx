import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {pinConversation} from '../../redux/thunks/conversationThunks';

export function ConversationMenuSheet({
  navigation,
  route,
}: ScreenProps<'ConversationMenu'>): ReactElement | null {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const item = useAppSelector(state =>
    state.conversationList.items.find(({id}) => id === conversationId),
  );
  if (!item) {
    return null;
  }
  const {title, isPinned} = item;

  function togglePin(): void {
    dismiss();
    void dispatch(pinConversation({conversationId, isPinned: !isPinned}));
  }

  return (
    <Sheet title={title}>
      <Card>
        <ActionRow
          icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
          title={t(isPinned ? 'list.unpin' : 'list.pin')}
          onPress={togglePin}
        />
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
