import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import type {Summary} from '../../domain/conversation';
import {findSummaryTextError, MAX_SUMMARY_LENGTH} from '../../domain/summary/summaryText';
import {useChatItem} from '../../hooks/useChatItem';
import {useDismiss} from '../../hooks/useDismiss';
import {useAppDispatch} from '../../redux/hooks';
import {editSummary} from '../../redux/thunks/summaryThunks';

function SummaryEditor({summary: {conversationId, content}}: {summary: Summary}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dismiss = useDismiss();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [text, setText] = useState(content);
  const [isSaved, setIsSaved] = useState(false);
  // The navigation that waits for the user to confirm that their changes are discarded.
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const error = findSummaryTextError(text);

  usePreventRemove(text !== content && !isSaved, ({data}) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      dismiss();
    }
  }, [dismiss, isSaved]);

  async function saveText(): Promise<void> {
    setIsSaved(editSummary.fulfilled.match(await dispatch(editSummary(text))));
  }

  const footer = blockedAction ? (
    <>
      <Banner icon="alert-outline" title={t('summary.edit.discardQuestion')} />
      <ButtonRow>
        <Button
          label={t('summary.discard')}
          variant="destructiveTinted"
          onPress={() => navigation.dispatch(blockedAction)}
        />
        <Button label={t('summary.edit.keepEditing')} onPress={() => setBlockedAction(null)} />
      </ButtonRow>
    </>
  ) : (
    <ButtonRow>
      <Button
        label={t('summary.remove.action')}
        variant="destructiveTinted"
        onPress={() => navigation.navigate('RemoveSummary', {conversationId})}
      />
      <Button label={t('common.save')} isDisabled={error !== null} onPress={saveText} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('summary.edit.title')}
      description={isKeyboardVisible ? undefined : t('summary.edit.description')}
      footer={footer}>
      <TextField
        label={t('summary.card.title')}
        multiline
        value={text}
        onChangeText={setText}
        errorText={error ? t(`summary.edit.${error}`, {maxLength: MAX_SUMMARY_LENGTH}) : undefined}
        style={isKeyboardVisible ? styles.shortInput : styles.input}
      />
    </Sheet>
  );
}

export function EditSummarySheet(): ReactElement | null {
  const summary = useChatItem(state => state.chat.summary);
  return summary && <SummaryEditor summary={summary} />;
}

const styles = StyleSheet.create({
  input: {minHeight: 140, maxHeight: 280},
  // Fits above the keyboard of a small phone, so that the input's own scrolling keeps the cursor visible.
  shortInput: {height: 140},
});
