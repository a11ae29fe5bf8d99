import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StateView} from '../../components/StateView';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {chatClosed} from '../../redux/slices/chatSlice';
import {openChat} from '../../redux/thunks/chatThunks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SPACING} from '../../theme/tokens';
import {ChatContent} from './ChatContent';
import {ChatHeader} from './ChatHeader';

export function ChatScreen({route}: ScreenProps<'Chat'>): ReactElement {
  const {conversationId, messageId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const status = useAppSelector(({chat}) =>
    chat.conversationId === conversationId ? chat.status : 'closed',
  );

  useEffect(() => {
    dispatch(openChat({conversationId, messageId}));
    return () => {
      dispatch(chatClosed(conversationId));
    };
  }, [dispatch, conversationId, messageId]);

  return (
    // The keyboard covers the bottom inset, so the offset removes it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.sm - bottomInset}
      style={styles.container}>
      <Screen>
        {status === 'ready' ? (
          <>
            <ChatHeader conversationId={conversationId} />
            <ChatContent conversationId={conversationId} messageId={messageId} />
          </>
        ) : (
          <ScreenHeader title={status === 'loading' ? t('chat.opening') : t('chat.untitled')} />
        )}
        {status === 'failed' && (
          <StateView
            icon="alert-circle-outline"
            tone="error"
            title={t('chat.openFailed.title')}
            description={t('chat.openFailed.description')}>
            <Button label={t('common.retry')} onPress={() => dispatch(openChat(route.params))} />
          </StateView>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, backgroundColor: colors.background},
}));
