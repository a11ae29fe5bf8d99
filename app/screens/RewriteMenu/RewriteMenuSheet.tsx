import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {getPlainText} from '../../domain/chat/messageText';
import {REWRITE_ACTIONS, type RewriteAction} from '../../domain/conversation';
import {useChatItem} from '../../hooks/useChatItem';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {selectMessage} from '../../redux/selectors/chatViewSelectors';
import {rewriteText} from '../../redux/thunks/replyThunks';

const ICONS: Record<RewriteAction, IconName> = {
  correct: 'spellcheck',
  shorten: 'arrow-collapse-vertical',
  formalise: 'briefcase-outline',
  simplify: 'feather',
  translate: 'translate',
};

export function RewriteMenuSheet({route}: ScreenProps<'RewriteMenu'>): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const message = useChatItem(state => selectMessage(state, route.params.messageId));

  function startRewrite(text: string, rewriteAction: RewriteAction): void {
    dismiss();
    dispatch(rewriteText({text, rewriteAction}));
  }

  return (
    message && (
      <Sheet title={t('chat.actions.rewrite')} description={t('chat.rewrite.description')}>
        <Card>
          {REWRITE_ACTIONS.map(action => (
            <ActionRow
              key={action}
              icon={ICONS[action]}
              title={t(`chat.rewrite.${action}.title`)}
              onPress={() => startRewrite(getPlainText(message), action)}
            />
          ))}
        </Card>
      </Sheet>
    )
  );
}
