import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {IconName} from '../components/Icon';
import {getPlainText} from '../domain/chat/messageText';
import type {Message} from '../domain/conversation';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  type MessageActionName,
  selectMessageActionNames,
} from '../redux/selectors/chatViewSelectors';
import {editChanged} from '../redux/slices/composerSlice';
import {copyText, shareText} from '../redux/thunks/deviceThunks';
import {regenerateReply} from '../redux/thunks/replyThunks';

const APPEARANCES = {
  copy: {icon: 'content-copy', labelKey: 'common.copy'},
  select: {icon: 'cursor-text', labelKey: 'chat.actions.select'},
  edit: {icon: 'pencil-outline', labelKey: 'chat.actions.edit'},
  regenerate: {icon: 'refresh', labelKey: 'chat.actions.regenerate'},
  rewrite: {icon: 'auto-fix', labelKey: 'chat.actions.rewrite'},
  share: {icon: 'export-variant', labelKey: 'chat.actions.share'},
  delete: {icon: 'trash-can-outline', labelKey: 'common.delete'},
} satisfies Record<MessageActionName, {icon: IconName; labelKey: ParseKeys}>;

export interface MessageAction {
  name: MessageActionName;
  icon: IconName;
  label: string;
  /** Returns a promise when the presenting route has to stay open until it resolves. */
  run: () => unknown;
}

type OpenRoute = (
  name: 'SelectText' | 'RewriteMenu' | 'DeleteMessage',
  params: {messageId: string},
) => void;

/** The actions that a message currently offers in its menu, its action row and to screen readers. */
export function useMessageActions(message: Message, openRoute: OpenRoute): MessageAction[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const names = useAppSelector(state => selectMessageActionNames(state, message), shallowEqual);
  const {id: messageId, conversationId, content} = message;

  const handlers: Record<MessageActionName, MessageAction['run']> = {
    copy: () => dispatch(copyText(getPlainText(message))),
    select: () => openRoute('SelectText', {messageId}),
    edit: () => dispatch(editChanged({conversationId, edit: {messageId, text: content}})),
    regenerate: () => {
      dispatch(regenerateReply());
    },
    rewrite: () => openRoute('RewriteMenu', {messageId}),
    share: () => dispatch(shareText(getPlainText(message))),
    delete: () => openRoute('DeleteMessage', {messageId}),
  };

  return names.map(name => {
    const {icon, labelKey} = APPEARANCES[name];
    return {name, icon, label: t(labelKey), run: handlers[name]};
  });
}
