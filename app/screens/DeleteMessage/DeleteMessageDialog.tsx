import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import type {Message} from '../../domain/conversation';
import {useChatItem} from '../../hooks/useChatItem';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {selectMessage} from '../../redux/selectors/chatViewSelectors';
import {deleteMessage} from '../../redux/thunks/chatThunks';

/** Closes when the message is gone, so it stays open after a failed write. */
export function DeleteMessageDialog({route}: ScreenProps<'DeleteMessage'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const message = useChatItem(state => selectMessage(state, route.params.messageId));
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(confirmedMessage: Message): Promise<void> {
    setIsDeleting(true);
    await dispatch(deleteMessage(confirmedMessage));
    setIsDeleting(false);
  }

  return (
    message && (
      <Dialog
        icon="trash-can-outline"
        title={t('chat.deleteMessage.title')}
        description={t(
          message.summarised
            ? 'chat.deleteMessage.summarisedDescription'
            : 'chat.deleteMessage.description',
        )}
        confirmLabel={t('common.delete')}
        isDestructive
        isConfirmDisabled={isDeleting}
        onConfirm={() => confirmDeletion(message)}
      />
    )
  );
}
