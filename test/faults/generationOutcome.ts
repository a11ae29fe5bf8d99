import {selectDraft} from '../../app/redux/selectors/chatSelectors';
import type {Generation} from '../../app/redux/slices/generationSlice';
import type {RootState} from '../../app/redux/types';
import type {StoredMessage} from './messageLedger';

/** Describes the text that a generation lost or duplicated. messages are its chat's, as it ends. */
export function findOutcomeError(
  {conversationId, request}: Generation,
  state: RootState,
  messages: StoredMessage[],
): string | null {
  if (request.kind === 'send') {
    const texts = [
      selectDraft(state, conversationId).text,
      ...messages.map(({content}) => content),
    ];
    const copyCount = texts.filter(text => text.includes(request.draft.text)).length;
    return copyCount === 1 ? null : `The sent text has ${copyCount} copies, expected 1`;
  }
  if (request.kind === 'regenerate') {
    const reply = messages.at(-1);
    const hasPreviousReply = messages.some(({id}) => id === request.replacedMessageId);
    const isUsableReply =
      reply?.role === 'assistant' && reply.status !== 'error' && reply.content !== '';
    return hasPreviousReply || isUsableReply ? null : 'Regenerate left no usable reply';
  }
  return null;
}
