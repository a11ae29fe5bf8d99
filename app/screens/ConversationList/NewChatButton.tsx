import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '../../components/Button';
import {useAppDispatch} from '../../redux/hooks';
import {getNewConversationId} from '../../redux/thunks/conversationThunks';

export function NewChatButton({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  async function openNewChat(): Promise<void> {
    const action = await dispatch(getNewConversationId());
    if (getNewConversationId.fulfilled.match(action)) {
      navigation.navigate('Chat', {conversationId: action.payload});
    }
  }

  return <Button icon="plus" label={t('common.newChat')} onPress={openNewChat} style={style} />;
}
