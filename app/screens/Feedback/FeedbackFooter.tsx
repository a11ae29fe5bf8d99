import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {canSendForm, type FeedbackForm} from '../../domain/feedback';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {saveFeedbackDraft} from '../../redux/thunks/feedbackThunks';

const BUTTON_LABEL_KEYS = {
  draft: 'feedback.send',
  sending: 'feedback.sending',
  sent: 'feedback.send',
  failed: 'common.retry',
} as const;

export function FeedbackFooter({form}: {form: FeedbackForm}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isConnected = useAppSelector(state => state.session.isConnected);

  function requestConfirmation(): void {
    Keyboard.dismiss();
    dispatch(saveFeedbackDraft());
    navigation.navigate('ConfirmFeedback', {conversationId: form.payload.conversationId});
  }

  return (
    <>
      {!isConnected && (
        <Banner
          icon="wifi-off"
          title={t('feedback.offline.title')}
          description={t('feedback.offline.description')}
        />
      )}
      {isConnected && form.state === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t('feedback.failed.title')}
          description={t('feedback.failed.description')}
        />
      )}
      <Button
        label={t(BUTTON_LABEL_KEYS[form.state])}
        isBusy={form.state === 'sending'}
        isDisabled={!isConnected || !canSendForm(form)}
        onPress={requestConfirmation}
      />
    </>
  );
}
