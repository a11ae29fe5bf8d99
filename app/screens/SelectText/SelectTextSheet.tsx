import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {AppTextInput} from '../../components/AppTextInput';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {getPlainText} from '../../domain/chat/messageText';
import {useChatItem} from '../../hooks/useChatItem';
import {useMessageTextStyle} from '../../hooks/useMessageTextStyle';
import type {ScreenProps} from '../../navigation/routes';
import {selectMessage} from '../../redux/selectors/chatViewSelectors';
import {SPACING} from '../../theme/tokens';

/**
 * On iOS a selectable Text can only be copied whole, and a read-only TextInput has selection handles.
 * On Android a read-only TextInput is disabled, and a selectable Text has the handles.
 */
function SelectableText({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const textStyle = useMessageTextStyle();
  return Platform.OS === 'ios' ? (
    <AppTextInput
      label={t('chat.actions.select')}
      value={text}
      multiline
      readOnly
      scrollEnabled={false}
      style={textStyle}
    />
  ) : (
    <AppText selectable style={textStyle}>
      {text}
    </AppText>
  );
}

export function SelectTextSheet({route}: ScreenProps<'SelectText'>): ReactElement | null {
  const {t} = useTranslation();
  const message = useChatItem(state => selectMessage(state, route.params.messageId));
  return (
    message && (
      <Sheet title={t('chat.actions.select')} description={t('chat.selectHint')}>
        <Card style={styles.card}>
          <SelectableText text={getPlainText(message)} />
        </Card>
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({card: {padding: SPACING.lg}});
