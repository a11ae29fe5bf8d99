import {MAX_COMMENT_LENGTH} from '../../app/domain/feedback';
import type {AppRoute} from '../../test/navigationState';
import {seedConversation} from '../../test/seedData';
import {interceptStatements} from '../../test/sqlFaults';
import {FEEDBACK_PATH} from '../standIn/addresses';
import {connectStandIn} from '../standIn/standInClient';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';

const SAMPLES = {
  en: {
    title: 'A weekend on Bornholm',
    comment: 'Good ideas, but the smokehouse is closed in winter.',
    messages: [
      'What do we do on Sunday if it rains?',
      'Three good places indoors:\n\n- **Bornholm Art Museum**, near Gudhjem\n- **NaturBornholm**, good for children\n- A long lunch at a smokehouse',
      'And if the sun comes out?',
      'Cycle north to **Hammershus**. The ruin is free to visit, and the view is best towards evening.',
    ],
  },
  da: {
    title: 'En weekend på Bornholm',
    comment: 'Gode idéer, men røgeriet har lukket om vinteren.',
    messages: [
      'Hvad laver vi søndag, hvis det regner?',
      'Tre gode steder indendørs:\n\n- **Bornholms Kunstmuseum** ved Rø\n- **NaturBornholm**, godt for børn\n- En lang frokost på et røgeri',
      'Og hvis solen kommer frem?',
      'Tag cyklen til **Hammershus**. Ruinen er gratis at besøge, og udsigten er bedst hen under aften.',
    ],
  },
};

const params = {conversationId: 'weekend'};
const routes: AppRoute[] = [
  {name: 'Chat', params},
  {name: 'Feedback', params},
];

async function seedChat({database, language}: ScenarioContext, repeatCount = 1): Promise<void> {
  const {title, messages} = SAMPLES[language];
  await seedConversation(database, {
    id: params.conversationId,
    title,
    language,
    messages: Array.from({length: repeatCount}, () => messages).flat(),
  });
}

function waitForForm({t, waitForText}: ScenarioUser): Promise<unknown> {
  return waitForText(t('feedback.consent.description'));
}

async function requestConfirmation(user: ScenarioUser, {language}: ScenarioContext): Promise<void> {
  await user.enterText(user.t('feedback.comment.label'), SAMPLES[language].comment);
  await user.press(user.t('feedback.send'));
  await user.waitForText(user.t('feedback.confirm.title'));
}

export const scenarios: Scenario[] = [
  {name: 'feedback-draft', routes, prepare: seedChat, interact: waitForForm},
  {
    name: 'feedback-long-chat',
    routes,
    prepare: context => seedChat(context, 500),
    interact: ({t, press}) => press(t('feedback.consent.title'), 'checkbox'),
  },
  {
    name: 'feedback-long-comment',
    routes,
    prepare: seedChat,
    interact: ({t, enterText}, {language}) =>
      enterText(
        t('feedback.comment.label'),
        ''.padEnd(MAX_COMMENT_LENGTH + 120, `${SAMPLES[language].comment} `),
      ),
  },
  {name: 'feedback-confirm', routes, prepare: seedChat, interact: requestConfirmation},
  {
    name: 'feedback-confirm-publication',
    routes,
    prepare: seedChat,
    async interact(user, context) {
      await user.press(user.t('feedback.consent.title'), 'checkbox');
      await requestConfirmation(user, context);
    },
  },
  {
    name: 'feedback-sending',
    routes,
    prepare: seedChat,
    async interact(user, context) {
      const standIn = connectStandIn(context.services.addresses);
      await standIn.addFault({path: FEEDBACK_PATH, type: 'hang', count: 1});
      await requestConfirmation(user, context);
      await user.press(user.t('feedback.confirm.action'));
      await user.waitForText(user.t('feedback.sending'));
    },
  },
  {
    name: 'feedback-failed',
    routes,
    prepare: seedChat,
    async interact(user, context) {
      const standIn = connectStandIn(context.services.addresses);
      await standIn.addFault({path: FEEDBACK_PATH, type: 'respond', statusCode: 500, count: 1});
      await requestConfirmation(user, context);
      await user.press(user.t('feedback.confirm.action'));
      await user.waitForText(user.t('feedback.failed.title'));
    },
  },
  {
    name: 'feedback-offline',
    routes,
    prepare(context) {
      context.services.connectivity.setConnected(false);
      return seedChat(context);
    },
    interact: waitForForm,
  },
  {
    name: 'feedback-not-configured',
    routes,
    prepare(context) {
      context.services.addresses.feedbackUrl = null;
      return seedChat(context);
    },
    interact: ({t, waitForText}) => waitForText(t('feedback.notConfigured.title')),
  },
  {
    name: 'feedback-loading',
    routes,
    async prepare(context) {
      await seedChat(context);
      interceptStatements(
        context.services.sqlDriver,
        'select "role", "content"',
        () => new Promise(() => {}),
      );
    },
  },
  {
    name: 'feedback-empty',
    routes,
    interact: ({t, waitForText}) => waitForText(t('feedback.empty.title')),
  },
];
