import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {collapseWhitespace} from '../../domain/text';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {renameConversation} from '../../redux/thunks/conversationThunks';

const MAX_TITLE_LENGTH = 120;

export function RenameConversationDialog({route}: ScreenProps<'RenameConversation'>): ReactElement {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const [title, setTitle] = useState(route.params.title);
  const titleLength = collapseWhitespace(title).length;
  const isTooLong = titleLength > MAX_TITLE_LENGTH;
  const isValid = titleLength > 0 && !isTooLong;

  async function saveTitle(): Promise<void> {
    const action = await dispatch(renameConversation({conversationId, title}));
    if (renameConversation.fulfilled.match(action)) {
      dismiss();
    }
  }

  return (
    <Dialog
      icon="pencil-outline"
      title={t('list.rename.title')}
      confirmLabel={t('common.save')}
      isConfirmDisabled={!isValid}
      onConfirm={saveTitle}>
      <TextField
        label={t('list.rename.label')}
        placeholder={t('list.rename.label')}
        value={title}
        onChangeText={setTitle}
        errorText={isTooLong ? t('list.rename.tooLong', {maxLength: MAX_TITLE_LENGTH}) : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={isValid ? saveTitle : undefined}
      />
    </Dialog>
  );
}
