import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {TextField} from '../../components/TextField';
import {
  type FeedbackForm,
  isCommentTooLong,
  isFormEditable,
  MAX_COMMENT_LENGTH,
} from '../../domain/feedback';
import {useAppDispatch} from '../../redux/hooks';
import {feedbackEdited} from '../../redux/slices/onlineSlice';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {ConsentCheckbox} from './ConsentCheckbox';
import {FeedbackPreview} from './FeedbackPreview';

/** The preview takes what the fields leave of this height, which shrinks on a small screen. */
const FORM_HEIGHT = 440;

export function FeedbackFields({form}: {form: FeedbackForm}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Above the keyboard, the preview would push the comment field out of view.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {messages, comment, publishConsent} = form.payload;
  const isEditable = isFormEditable(form);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={!isKeyboardVisible && styles.formWithPreview}
      contentContainerStyle={styles.content}>
      {!isKeyboardVisible && <FeedbackPreview messages={messages} />}
      <TextField
        label={t('feedback.comment.label')}
        placeholder={t('feedback.comment.placeholder')}
        value={comment}
        onChangeText={text => dispatch(feedbackEdited({comment: text}))}
        readOnly={!isEditable}
        multiline
        errorText={
          isCommentTooLong(comment)
            ? t('feedback.comment.tooLong', {length: comment.length, limit: MAX_COMMENT_LENGTH})
            : undefined
        }
        style={styles.comment}
      />
      <ConsentCheckbox
        isChecked={publishConsent}
        isDisabled={!isEditable}
        onChange={isChecked => dispatch(feedbackEdited({publishConsent: isChecked}))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  formWithPreview: {height: FORM_HEIGHT},
  content: {flexGrow: 1, gap: SPACING.md},
  comment: {minHeight: 2 * MIN_TOUCH_SIZE, maxHeight: 3 * MIN_TOUCH_SIZE, paddingRight: SPACING.sm},
});
