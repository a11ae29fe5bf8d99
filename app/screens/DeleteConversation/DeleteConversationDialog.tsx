import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {deleteConversation} from '../../redux/thunks/conversationThunks';

export function DeleteConversationDialog({
  navigation,
  route,
}: ScreenProps<'DeleteConversation'>): ReactElement {
  const {conversationId, title} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const action = await dispatch(deleteConversation(conversationId));
    if (deleteConversation.fulfilled.match(action)) {
      navigation.popTo('ConversationList');
    } else {
      setIsDeleting(false);
    }
  }

  return (
    <Dialog
      icon="trash-can-outline"
      title={t('list.delete.title')}
      description={t('list.delete.description', {title})}
      confirmLabel={t('common.delete')}
      isDestructive
      isConfirmDisabled={isDeleting}
      onConfirm={confirmDeletion}
    />
  );
}
