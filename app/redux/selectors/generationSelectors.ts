import type {Draft} from '../../domain/conversation';
import type {Generation} from '../slices/generationSlice';
import type {RootState} from '../types';

export function selectGeneratingConversationId(state: RootState): string | null {
  return state.generation.active?.conversationId ?? null;
}

export function selectGeneration(
  state: RootState,
  conversationId: string | null,
): Generation | null {
  const {active} = state.generation;
  return active?.conversationId === conversationId ? active : null;
}

/** A sent message that waits for the model to load and count it. */
export function selectPendingMessage(state: RootState, conversationId: string): Draft | null {
  const generation = selectGeneration(state, conversationId);
  return generation?.phase === 'preparing' && 'draft' in generation.request
    ? generation.request.draft
    : null;
}
