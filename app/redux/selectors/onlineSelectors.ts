import type {FeedbackForm} from '../../domain/feedback';
import type {NetworkPolicy} from '../../services/network/networkGate';
import type {RootState} from '../types';

export function selectIsSearchAvailable({settings, online}: RootState): boolean {
  return settings.searchEnabled && online.hasSearchKey && online.isConfigured.search;
}

/** Null unless the Feedback sheet is open for this conversation. */
export function selectFeedbackForm(state: RootState, conversationId: string): FeedbackForm | null {
  const form = state.online.feedbackForm;
  return form?.payload.conversationId === conversationId ? form : null;
}

export function selectIsFeedbackConfirmed(state: RootState, conversationId: string): boolean {
  return state.online.confirmedConversationIds.includes(conversationId);
}

export function selectNetworkPolicy(state: RootState): NetworkPolicy {
  return {
    isConnected: state.session.isConnected,
    isAllowed: {
      discovery: state.settings.discoveryEnabled,
      download: state.settings.discoveryEnabled,
      search: selectIsSearchAvailable(state),
      feedback: state.online.confirmedConversationIds.length > 0,
    },
  };
}
