import {type ContextUsage, isContextAlmostFull} from '../../domain/contextUsage';
import type {ChatNotice} from '../slices/composerSlice';
import type {EngineNotice} from '../slices/engineSlice';
import type {RootState} from '../types';

export type ChatBanner =
  ChatNotice | {kind: EngineNotice | 'copying' | 'summaryOmitted' | 'beyondContext' | 'almostFull'};

/** These explain why the user's last action had no effect. */
const REFUSAL_KINDS: ChatNotice['kind'][] = [
  'messageTooLarge',
  'rewriteTooLarge',
  'promptTooLarge',
  'regenerateFailed',
];

function getContextBanner(usage: ContextUsage): ChatBanner | null {
  if (usage.isSummaryOmitted) {
    return {kind: 'summaryOmitted'};
  }
  if (usage.startSequence !== null) {
    return {kind: 'beyondContext'};
  }
  return isContextAlmostFull(usage) ? {kind: 'almostFull'} : null;
}

/** The most urgent banner of the open chat. Compare with shallowEqual. */
export function selectChatBanner(
  {chat, composer, engine}: RootState,
  conversationId: string,
): ChatBanner | null {
  const notice = composer.notices[conversationId];
  if (notice && REFUSAL_KINDS.includes(notice.kind)) {
    return notice;
  }
  if (engine.notice) {
    return {kind: engine.notice};
  }
  if (engine.status.kind === 'copying') {
    return {kind: 'copying'};
  }
  return notice ?? (chat.contextUsage && getContextBanner(chat.contextUsage));
}
