import {MIN_CONTEXT_SIZE} from '../../app/domain/settings';
import {MAX_SUMMARY_LENGTH} from '../../app/domain/summary/summaryText';
import type {AppRoute} from '../../test/navigationState';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';
import {
  ALMOST_FULL_SETTINGS,
  CHAT_PARAMS,
  CHAT_ROUTE,
  createChatScenario,
  seedShortTrip,
  seedSummarisedTrip,
  seedTrip,
  sendQuestion,
  TRIP,
} from './tripChat';

const EDIT_ROUTES: AppRoute[] = [CHAT_ROUTE, {name: 'EditSummary', params: CHAT_PARAMS}];

const DEFAULTS: Omit<Scenario, 'name'> = {
  settings: ALMOST_FULL_SETTINGS,
  prepare: seedTrip,
  routes: [CHAT_ROUTE, {name: 'Summary', params: CHAT_PARAMS}],
};

async function startSummary(user: ScenarioUser, {services}: ScenarioContext): Promise<void> {
  services.engine.options.isManual = true;
  await user.waitForText(/^[1-9]\d* \/ /);
  await user.press(user.t('summary.summarise'));
  await services.engine.waitForCompletion();
}

async function streamSummary(user: ScenarioUser, context: ScenarioContext): Promise<void> {
  await startSummary(user, context);
  const words = TRIP[context.language].summary.split(' ');
  await context.services.engine.emitTokens([words.slice(0, -5).join(' ')]);
}

async function finishSummary(user: ScenarioUser, context: ScenarioContext): Promise<void> {
  await startSummary(user, context);
  await context.services.engine.emitTokens([TRIP[context.language].summary]);
  await context.services.engine.finishCompletion();
}

const SUMMARY_SCENARIOS: Scenario[] = [
  {
    name: 'summary-almost-full',
    routes: [CHAT_ROUTE],
    interact: user => user.waitForText(user.t('chat.banners.almostFull')),
  },
  {name: 'summary-choice', interact: user => user.waitForText(/tokens\.$/)},
  {name: 'summary-too-short', prepare: seedShortTrip},
  {
    name: 'summary-busy',
    routes: [CHAT_ROUTE],
    async interact(user, context) {
      context.services.engine.options.isManual = true;
      await sendQuestion(user, context);
      await user.press(user.t('chat.menu.label'));
      await user.press(user.t('summary.summarise'));
    },
  },
  {
    name: 'summary-not-loaded',
    async prepare(context) {
      context.services.engine.failNextLoad();
      await seedTrip(context);
    },
    interact: user => user.waitForText(user.t('summary.unavailable.notLoaded.title')),
  },
  {name: 'summary-live', interact: streamSummary},
  {
    name: 'summary-passes',
    settings: {contextSize: MIN_CONTEXT_SIZE, showSummaryWhileGenerating: false},
    async interact(user, context) {
      await finishSummary(user, context);
      await context.services.engine.waitForCompletion();
    },
  },
  {name: 'summary-finished', interact: finishSummary},
  {
    name: 'summary-failed',
    async interact(user, context) {
      await startSummary(user, context);
      await context.services.engine.failCompletion();
    },
  },
  {
    name: 'summary-empty-result',
    async interact(user, context) {
      await startSummary(user, context);
      await context.services.engine.finishCompletion();
    },
  },
  {
    name: 'summary-no-room-freed',
    prepare: context =>
      seedTrip(context, {
        messages: ['Bornholm?', 'Bornholm!', ...TRIP[context.language].messages.slice(-2)],
      }),
    interact: finishSummary,
  },
  {
    name: 'summary-interrupted',
    async interact(user, context) {
      await streamSummary(user, context);
      context.services.lifecycle.setForeground(false);
      await user.waitForText(user.t('summary.failed.interrupted.title'));
      context.services.lifecycle.setForeground(true);
    },
  },
  {name: 'summary-card', prepare: seedSummarisedTrip, routes: [CHAT_ROUTE]},
  {
    name: 'summary-card-long',
    prepare(context) {
      const {summary, messages} = TRIP[context.language];
      const content = [summary, messages[3], messages[5]].join(' ');
      return seedTrip(context, {summary: {content, messageCount: messages.length - 2}});
    },
    routes: [CHAT_ROUTE],
  },
  {
    name: 'summary-turns-shown',
    prepare: seedSummarisedTrip,
    routes: [CHAT_ROUTE],
    interact: user => user.press(new RegExp(`${user.t('summary.card.show')}$`)),
  },
  {name: 'summary-edit', prepare: seedSummarisedTrip, routes: EDIT_ROUTES},
  {
    name: 'summary-edit-too-long',
    prepare: seedSummarisedTrip,
    routes: EDIT_ROUTES,
    interact: (user, {language}) =>
      user.enterText(
        user.t('summary.card.title'),
        ''.padEnd(MAX_SUMMARY_LENGTH, ` ${TRIP[language].summary}`),
      ),
  },
  {
    name: 'summary-edit-discard',
    prepare: seedSummarisedTrip,
    routes: EDIT_ROUTES,
    async interact(user) {
      await user.enterText(user.t('summary.card.title'), ' Hammershus.');
      await user.press(user.t('common.close'));
    },
  },
  {
    name: 'summary-remove',
    prepare: seedSummarisedTrip,
    routes: EDIT_ROUTES,
    interact: user => user.press(user.t('summary.remove.action')),
  },
];

export const scenarios = SUMMARY_SCENARIOS.map(scenario =>
  createChatScenario({...DEFAULTS, ...scenario}),
);
