import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useChatItem} from '../../hooks/useChatItem';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {removeSummary} from '../../redux/thunks/summaryThunks';

/** Closes when the summary is gone, so it stays open after a failed write. */
export function RemoveSummaryDialog({route}: ScreenProps<'RemoveSummary'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const summary = useChatItem(state => state.chat.summary);
  return (
    summary && (
      <Dialog
        icon="text-box-remove-outline"
        title={t('summary.remove.title')}
        description={t('summary.remove.description')}
        confirmLabel={t('summary.remove.action')}
        isDestructive
        onConfirm={() => dispatch(removeSummary(route.params.conversationId))}
      />
    )
  );
}
