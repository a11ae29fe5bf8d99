import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccessibilityProps} from 'react-native';
import type {Message} from '../../../domain/conversation';
import {useMessageActions} from '../../../hooks/useMessageActions';
import {useAppDispatch} from '../../../redux/hooks';
import {triggerHaptic} from '../../../redux/thunks/deviceThunks';

export interface MessageControls {
  /** Undefined while the message has no actions. */
  onLongPress: (() => void) | undefined;
  /** Offers the actions of the menu to screen readers. */
  accessibilityProps: AccessibilityProps;
}

export function useMessageControls(message: Message, isHighlighted: boolean): MessageControls {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const actions = useMessageActions(message, navigate);

  function openMenu(): void {
    dispatch(triggerHaptic());
    navigate('MessageMenu', {messageId: message.id});
  }

  return {
    onLongPress: actions.length > 0 ? openMenu : undefined,
    accessibilityProps: {
      accessibilityHint: isHighlighted ? t('chat.message.searchMatch') : undefined,
      accessibilityActions: actions.map(({name, label}) => ({name, label})),
      onAccessibilityAction: ({nativeEvent}) =>
        actions.find(({name}) => name === nativeEvent.actionName)?.run(),
    },
  };
}
