import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatRow} from '../../../domain/chat/chatRows';
import {DateDivider} from './DateDivider';
import {Divider} from './Divider';
import {Reply} from './Reply';
import {SummarisedTurnsToggle} from './SummarisedTurnsToggle';
import {SummaryCard} from './SummaryCard';
import {UserBubble, UserMessage} from './UserMessage';
import {WaitIndicator} from './WaitIndicator';

interface Props {
  row: ChatRow;
  isHighlighted: boolean;
  /** Called before the summary or its turns expand or collapse. */
  onSummaryToggle: () => void;
}

export function ChatRowView({row, isHighlighted, onSummaryToggle}: Props): ReactElement {
  const {t} = useTranslation();
  switch (row.type) {
    case 'date':
      return <DateDivider timestamp={row.timestamp} />;
    case 'contextStart':
      return <Divider color="warning">{t('chat.contextStart')}</Divider>;
    case 'summary':
      return (
        <>
          <SummarisedTurnsToggle
            conversationId={row.summary.conversationId}
            onToggle={onSummaryToggle}
          />
          <SummaryCard summary={row.summary} onToggle={onSummaryToggle} />
        </>
      );
    case 'userMessage':
      return <UserMessage message={row.message} isHighlighted={isHighlighted} />;
    case 'reply':
      return (
        <Reply
          message={row.message}
          originalText={row.originalText}
          isHighlighted={isHighlighted}
        />
      );
    case 'pendingMessage':
      return <UserBubble text={row.draft.text.trim()} rewriteAction={row.draft.rewriteAction} />;
    case 'wait':
      return <WaitIndicator />;
  }
}
