import type {NetworkPolicy} from '../../services/network/networkGate';
import type {RootState} from '../types';

export function selectIsSearchAvailable({settings, online}: RootState): boolean {
  return settings.searchEnabled && online.hasSearchKey && online.isConfigured.search;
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
