import type {SearchFailure} from '../../app/domain/webSearch';
import {SEARCH_PATH, STAND_IN_SEARCH_KEY} from '../standIn/addresses';
import {connectStandIn} from '../standIn/standInClient';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';
import {CHAT_ROUTE, sendQuestion} from './tripChat';

const REPLIES = {
  en: 'The first ferry from **Ystad** usually leaves at 8.30, and the crossing to Rønne takes 80 minutes.',
  da: 'Den første færge fra **Ystad** går som regel klokken 8.30, og turen til Rønne tager 80 minutter.',
};

type ConfigureSearch = (context: ScenarioContext) => unknown;

function hangSearch({services}: ScenarioContext): Promise<unknown> {
  return connectStandIn(services.addresses).addFault({path: SEARCH_PATH, type: 'hang'});
}

function respondWith(statusCode: number): ConfigureSearch {
  return ({services}) =>
    connectStandIn(services.addresses).addFault({
      path: SEARCH_PATH,
      type: 'respond',
      statusCode,
      body: {},
    });
}

function createSearchScenario(
  name: string,
  reachState: (user: ScenarioUser) => Promise<unknown>,
  configureSearch?: ConfigureSearch,
): Scenario {
  return {
    name,
    routes: [CHAT_ROUTE],
    settings: {searchEnabled: true},
    async prepare(context) {
      context.services.engine.queueReply(REPLIES[context.language]);
      await context.services.searchKeyStore.writeKey(STAND_IN_SEARCH_KEY);
      await configureSearch?.(context);
    },
    async interact(user, context) {
      await user.press(user.t('chat.composer.search'), 'switch');
      await sendQuestion(user, context);
      await reachState(user);
    },
  };
}

function createFailureScenario(
  name: string,
  failure: SearchFailure,
  configureSearch: ConfigureSearch,
): Scenario {
  async function reachState(user: ScenarioUser): Promise<void> {
    await user.waitForText(user.t(`chat.searchFailed.${failure}`));
    await user.waitForText(/80 minut/);
  }
  return createSearchScenario(name, reachState, configureSearch);
}

export const scenarios: Scenario[] = [
  createSearchScenario(
    'chat-searching',
    user => user.waitForText(user.t('chat.wait.searching')),
    hangSearch,
  ),
  createSearchScenario('chat-sources', user =>
    user.press(user.t('chat.message.sources', {count: 3})),
  ),
  createFailureScenario('chat-search-key-rejected', 'keyRejected', respondWith(401)),
  createFailureScenario('chat-search-timeout', 'timeout', hangSearch),
  createFailureScenario('chat-search-offline', 'offline', ({services}) =>
    services.connectivity.setConnected(false),
  ),
  createFailureScenario('chat-search-rate-limited', 'rateLimited', respondWith(429)),
  createFailureScenario('chat-search-no-results', 'noResults', respondWith(200)),
  createFailureScenario('chat-search-failed', 'failed', respondWith(500)),
];
