import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Dialog} from '../../components/Dialog';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {sendFeedback} from '../../redux/thunks/feedbackThunks';

/** Opens above the Feedback sheet, which shows the progress and the result. */
export function ConfirmFeedbackDialog({
  route,
}: ScreenProps<'ConfirmFeedback'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const payload = useAppSelector(state => state.online.feedbackForm?.payload);

  function confirmFeedback(): void {
    dispatch(sendFeedback(route.params.conversationId));
    dismiss();
  }

  if (!payload) {
    return null;
  }
  const contentKey = payload.comment.trim() === '' ? 'messages' : 'messagesAndComment';
  return (
    <Dialog
      icon="send-outline"
      title={t('feedback.confirm.title')}
      description={t(`feedback.confirm.${contentKey}`, {count: payload.messages.length})}
      confirmLabel={t('feedback.confirm.action')}
      onConfirm={confirmFeedback}>
      {payload.publishConsent ? (
        <Banner icon="earth" title={t('feedback.confirm.withConsent')} />
      ) : (
        <Banner icon="lock-outline" tone="success" title={t('feedback.confirm.withoutConsent')} />
      )}
    </Dialog>
  );
}
