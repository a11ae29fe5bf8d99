import {useIsFocused} from '@react-navigation/native';
import clamp from 'lodash/clamp';
import {type ReactElement, type RefObject, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type TextInput, View} from 'react-native';
import {AppTextInput} from '../../../components/AppTextInput';
import {isSendable} from '../../../domain/conversation';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectDraft} from '../../../redux/selectors/chatSelectors';
import {inputFocusChanged} from '../../../redux/slices/chatSlice';
import {draftChanged, editChanged} from '../../../redux/slices/composerSlice';
import {sendEdit, sendMessage} from '../../../redux/thunks/replyThunks';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MAX_COMPACT_FONT_SCALE, RADII, SPACING, TYPOGRAPHY} from '../../../theme/tokens';
import {ComposerToolbar} from './ComposerToolbar';
import {EditHeader} from './EditHeader';
import {RewriteChips} from './RewriteChips';
import {SendHint} from './SendHint';

/** The input shares a small screen with the keyboard, so it follows the text size only this far. */
const MAX_FONT_SIZE = 19;
const MAX_INPUT_HEIGHT = 136;

interface Props {
  conversationId: string;
  inputRef: RefObject<TextInput | null>;
}

/** Shows the draft, or the edit of the last user message while there is one. */
export function Composer({conversationId, inputRef}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const textSize = useAppSelector(state => state.settings.textSize);
  const draft = useAppSelector(state => selectDraft(state, conversationId));
  const edit = useAppSelector(state => state.composer.edits[conversationId]);
  const isInputFocused = useAppSelector(state => state.chat.isInputFocused);
  const isBlurringAfterSend = useRef(false);
  const isEditing = Boolean(edit);
  const {text} = edit ?? draft;
  const rewriteAction = isEditing ? null : draft.rewriteAction;

  useEffect(() => {
    if (isEditing && isScreenFocused) {
      inputRef.current?.focus();
    }
  }, [inputRef, isEditing, isScreenFocused]);

  const sendText = useCallback(() => {
    isBlurringAfterSend.current = isInputFocused;
    Keyboard.dismiss();
    dispatch(isEditing ? sendEdit(conversationId) : sendMessage(conversationId));
  }, [conversationId, dispatch, isEditing, isInputFocused]);

  function changeFocus(isFocused: boolean): void {
    isBlurringAfterSend.current = false;
    dispatch(inputFocusChanged(isFocused));
  }

  function changeText(newText: string): void {
    // iOS applies a pending autocorrection just before onBlur, which would restore the sent text.
    if (isBlurringAfterSend.current) {
      return;
    }
    dispatch(
      edit
        ? editChanged({conversationId, edit: {...edit, text: newText}})
        : draftChanged({conversationId, draft: {...draft, text: newText}}),
    );
  }

  return (
    <View style={styles.container}>
      {rewriteAction && (
        <RewriteChips conversationId={conversationId} selectedAction={rewriteAction} />
      )}
      <View style={styles.card}>
        {isEditing && <EditHeader conversationId={conversationId} />}
        <AppTextInput
          ref={inputRef}
          label={t('chat.composer.label')}
          placeholder={t(
            rewriteAction
              ? `chat.rewrite.${rewriteAction}.placeholder`
              : 'chat.composer.placeholder',
          )}
          multiline
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          value={text}
          onChangeText={changeText}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            {fontSize: clamp(textSize, TYPOGRAPHY.body.fontSize, MAX_FONT_SIZE)},
          ]}
        />
        <SendHint textLength={text.length} />
        <ComposerToolbar
          conversationId={conversationId}
          isEditing={isEditing}
          isRewriting={rewriteAction !== null}
          hasSendableText={isSendable(text)}
          onSend={sendText}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flexShrink: 1, gap: SPACING.sm, paddingTop: SPACING.sm},
  card: {
    flexShrink: 1,
    marginHorizontal: SPACING.md,
    borderRadius: RADII.composer,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  input: {
    flexShrink: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
}));
