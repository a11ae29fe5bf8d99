import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDismiss} from '../hooks/useDismiss';
import {useAppDispatch} from '../redux/hooks';
import {pinConversation} from '../redux/thunks/conversationThunks';
import {ActionRow} from './ActionRow';

interface Props {
  conversationId: string;
  isPinned: boolean;
}

/** The menu row that pins or unpins a conversation and closes its menu. */
export function PinRow({conversationId, isPinned}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();

  function togglePin(): void {
    dismiss();
    dispatch(pinConversation({conversationId, isPinned: !isPinned}));
  }

  return (
    <ActionRow
      icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
      title={t(isPinned ? 'list.unpin' : 'list.pin')}
      onPress={togglePin}
    />
  );
}
