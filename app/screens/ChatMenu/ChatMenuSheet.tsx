import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {PinRow} from '../../components/PinRow';
import {Sheet} from '../../components/Sheet';
import type {ChatLabels} from '../../domain/chat/chatMarkdown';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectAlternativeModel} from '../../redux/selectors/chatViewSelectors';
import {switchToActiveModel} from '../../redux/thunks/chatThunks';
import {shareChat} from '../../redux/thunks/shareChat';
import {NewChatMenu} from './NewChatMenu';

export function ChatMenuSheet({navigation, route}: ScreenProps<'ChatMenu'>): ReactElement {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const conversation = useAppSelector(state => state.chat.conversation);
  const alternativeModel = useAppSelector(selectAlternativeModel);
  if (conversation?.id !== conversationId) {
    return <NewChatMenu />;
  }
  const {title, isPinned, modelName} = conversation;
  const labels: ChatLabels = {
    user: t('chat.message.user'),
    assistant: t('chat.message.assistant'),
    sources: t('chat.message.sourcesHeading'),
    getRewriteLabel: action => t(`chat.rewrite.${action}.title`),
  };

  function switchModel(): void {
    dismiss();
    dispatch(switchToActiveModel(conversationId));
  }

  return (
    <Sheet title={title}>
      <Card>
        <ActionRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => navigation.replace('RenameConversation', {conversationId, title})}
        />
        <ActionRow
          icon="text-box-minus-outline"
          title={t('summary.summarise')}
          onPress={() => navigation.replace('Summary', {conversationId})}
        />
        <PinRow conversationId={conversationId} isPinned={isPinned} />
        <ActionRow
          icon="export-variant"
          title={t('chat.menu.share')}
          onPress={() => dispatch(shareChat({conversation, labels})).then(dismiss)}
        />
        <ActionRow
          icon="message-alert-outline"
          title={t('chat.menu.feedback')}
          onPress={() => navigation.replace('Feedback', {conversationId})}
        />
        {alternativeModel && (
          <ActionRow
            icon="swap-horizontal"
            title={t('chat.menu.useModel', {modelName: alternativeModel.name})}
            description={t('chat.menu.currentModel', {modelName})}
            onPress={switchModel}
          />
        )}
        <ActionRow
          icon="trash-can-outline"
          tone="error"
          title={t('common.delete')}
          onPress={() => navigation.replace('DeleteConversation', {conversationId, title})}
        />
      </Card>
    </Sheet>
  );
}
