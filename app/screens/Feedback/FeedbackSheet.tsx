import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingView} from '../../components/LoadingView';
import {Sheet} from '../../components/Sheet';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {closeFeedback, openFeedback} from '../../redux/thunks/feedbackThunks';
import {FeedbackFields} from './FeedbackFields';
import {FeedbackFooter} from './FeedbackFooter';
import {UnavailableFeedback} from './UnavailableFeedback';

export function FeedbackSheet({route}: ScreenProps<'Feedback'>): ReactElement {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const isFocused = useIsFocused();
  const isConfigured = useAppSelector(state => state.online.isConfigured.feedback);
  const form = useAppSelector(state => state.online.feedbackForm);
  const isSent = form?.state === 'sent';

  useEffect(() => {
    const opening = dispatch(openFeedback(conversationId));
    void opening.then(action => {
      // A failure listener shows the cause in a toast.
      if (openFeedback.rejected.match(action) && !action.meta.aborted) {
        dismiss();
      }
    });
    return () => {
      opening.abort();
      dispatch(closeFeedback());
    };
  }, [conversationId, dismiss, dispatch]);

  useEffect(() => {
    if (isSent && isFocused) {
      dismiss();
    }
  }, [dismiss, isFocused, isSent]);

  if (!form) {
    return (
      <Sheet title={t('feedback.title')}>
        <LoadingView label={t('feedback.loading')} />
      </Sheet>
    );
  }
  const messageCount = form.payload.messages.length;
  if (!isConfigured || messageCount === 0) {
    return (
      <Sheet title={t('feedback.title')} isScrollable={false}>
        <UnavailableFeedback cause={isConfigured ? 'empty' : 'notConfigured'} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('feedback.title')}
      description={t('feedback.description', {count: messageCount})}
      isScrollable={false}
      footer={<FeedbackFooter form={form} />}>
      <FeedbackFields form={form} />
    </Sheet>
  );
}
