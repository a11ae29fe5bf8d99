import {type ReactElement, useState} from 'react';
import {useAppSelector} from '../../../redux/hooks';
import {RowList} from './RowList';
import {useReplyAnnouncement} from './useReplyAnnouncement';

interface Props {
  conversationId: string;
  /** The message to open at and highlight. */
  messageId: string | undefined;
}

export function MessageList({conversationId, messageId}: Props): ReactElement {
  const showsSummarised = useAppSelector(state => state.chat.showsSummarised);
  const [anchorKey, setAnchorKey] = useState(messageId);
  useReplyAnnouncement();
  return (
    <RowList
      // Showing or hiding the summarised turns replaces the loaded rows, so the list mounts again.
      key={String(showsSummarised)}
      conversationId={conversationId}
      anchorKey={anchorKey}
      onAnchorChange={setAnchorKey}
    />
  );
}
