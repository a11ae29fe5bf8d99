import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {createExcerpt, getPlainText} from '../../domain/chat/messageText';
import type {Message} from '../../domain/conversation';
import {useChatItem} from '../../hooks/useChatItem';
import {useDismiss} from '../../hooks/useDismiss';
import {type MessageAction, useMessageActions} from '../../hooks/useMessageActions';
import type {ScreenProps} from '../../navigation/routes';
import {selectMessage} from '../../redux/selectors/chatViewSelectors';

const EXCERPT_LENGTH = 80;

type Props = ScreenProps<'MessageMenu'>;

function MessageMenu({
  message,
  navigation,
}: Pick<Props, 'navigation'> & {message: Message}): ReactElement {
  const {t} = useTranslation();
  const dismiss = useDismiss();
  const actions = useMessageActions(message, navigation.replace);

  async function runAction(action: MessageAction): Promise<void> {
    await action.run();
    dismiss();
  }

  return (
    <Sheet
      title={t(message.role === 'user' ? 'chat.message.userTitle' : 'chat.message.replyTitle')}
      description={createExcerpt(getPlainText(message), EXCERPT_LENGTH) || t('chat.message.empty')}>
      <Card>
        {actions.map(action => (
          <ActionRow
            key={action.name}
            icon={action.icon}
            title={action.label}
            tone={action.name === 'delete' ? 'error' : 'primary'}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function MessageMenuSheet({navigation, route}: Props): ReactElement | null {
  const message = useChatItem(state => selectMessage(state, route.params.messageId));
  return message && <MessageMenu message={message} navigation={navigation} />;
}
