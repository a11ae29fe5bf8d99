import {hasText} from '../../domain/chat/incompleteReply';
import type {ContextUsage} from '../../domain/contextUsage';
import type {Message} from '../../domain/conversation';
import type {InstalledModel} from '../../domain/model';
import {computeTokenBudget} from '../../domain/prompt/tokenBudget';
import type {Generation} from '../slices/generationSlice';
import type {RootState} from '../types';
import {
  selectEditableMessage,
  selectRegenerableReply,
  selectVisibleMessages,
} from './chatSelectors';
import {selectChatModel, selectEffectiveContextSize, selectLoadFailure} from './engineSelectors';
import {selectGeneration} from './generationSelectors';
import {selectActiveModel} from './modelSelectors';

export type MessageActionName =
  'copy' | 'select' | 'edit' | 'regenerate' | 'rewrite' | 'share' | 'delete';

/** The open chat's generation, unless it is a summary. */
export function selectReplyGeneration(state: RootState): Generation | null {
  const generation = selectGeneration(state, state.chat.conversationId);
  return generation?.request.kind === 'summary' ? null : generation;
}

export function selectIsOtherChatGenerating({chat, generation}: RootState): boolean {
  return generation.active !== null && generation.active.conversationId !== chat.conversationId;
}

/** Why the open chat cannot start a reply or a summary. */
export function selectEngineUnavailableReason(state: RootState): 'busy' | 'notLoaded' | null {
  if (state.generation.active) {
    return 'busy';
  }
  return selectLoadFailure(state) ? 'notLoaded' : null;
}

export function selectIsChatEmpty(state: RootState): boolean {
  const {messages, summary} = state.chat;
  return messages.length === 0 && summary === null && selectReplyGeneration(state) === null;
}

export function selectMessage(state: RootState, messageId: string): Message | null {
  return selectVisibleMessages(state).find(({id}) => id === messageId) ?? null;
}

/** Falls back on the stored count until the model has counted the prompt. Compare with shallowEqual. */
export function selectMeterUsage(state: RootState): ContextUsage {
  const {contextUsage, conversation} = state.chat;
  if (contextUsage) {
    return contextUsage;
  }
  const budget = computeTokenBudget(selectEffectiveContextSize(state), state.settings.maxNewTokens);
  return {
    usedTokenCount: conversation?.tokenCount ?? 0,
    tokenLimit: budget.promptTokenLimit,
    startSequence: null,
    isSummaryOmitted: false,
  };
}

/** The active model, when the open chat uses another one. */
export function selectAlternativeModel(state: RootState): InstalledModel | undefined {
  const activeModel = selectActiveModel(state);
  return activeModel?.id === selectChatModel(state)?.id ? undefined : activeModel;
}

/** In the order of the menu. Compare with shallowEqual. */
export function selectMessageActionNames(state: RootState, message: Message): MessageActionName[] {
  if (message.status === 'streaming') {
    return [];
  }
  const isEditing = Boolean(state.composer.edits[message.conversationId]);
  // Only the last user message can be edited, so a new one would invalidate the edit.
  const canAppendMessage = state.generation.active === null && !isEditing;
  const candidates: [name: MessageActionName, isAvailable: boolean][] = [
    ['copy', hasText(message)],
    ['select', hasText(message)],
    ['edit', selectEditableMessage(state)?.id === message.id && !isEditing],
    ['regenerate', selectRegenerableReply(state)?.id === message.id],
    ['rewrite', hasText(message) && canAppendMessage],
    ['share', hasText(message)],
    ['delete', true],
  ];
  return candidates.filter(([, isAvailable]) => isAvailable).map(([name]) => name);
}
