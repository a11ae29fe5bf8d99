import {subDays} from 'date-fns/subDays';
import {MAX_MESSAGE_LENGTH, type Message} from '../../app/domain/conversation';
import {failStatements} from '../../test/sqlFaults';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';
import {
  CHAT_PARAMS,
  CHAT_ROUTE,
  createChatScenario,
  seedShortTrip,
  seedSummarisedTrip,
  seedTrip,
  sendQuestion,
  sendText,
  TRIP,
} from './tripChat';

const SAMPLES = {
  en: {
    poemRequest: 'Write a poem about the sea',
    poemStart:
      '## By the North Sea\n\nThe sea breathes slowly on the shore,\nthe wind brings salt and little more.\nA gull hangs white against the sky\nwhile quiet waves go rolling by.\n\nThere is no *then*, there is no *soon*,\njust footprints under',
    misspeltText:
      'i am writing becuase the radiator doesnt work. I have left teh key with the neighbour.',
    partialReply: 'Three good places indoors are **Bornholm Art Museum**, the science centre and',
  },
  da: {
    poemRequest: 'Skriv et digt om havet',
    poemStart:
      '## Ved Vesterhavet\n\nHavet ånder tungt mod land,\nog vinden bærer salt og sand.\nEn måge hænger, hvid og fri,\nmens bølgerne går tyst forbi.\n\nHer findes intet *før* og *snart*,\nkun lyset, der',
    misspeltText:
      'Jeg skriver fordi radiatoren i stuen ikke virke. Jeg har ligget nøglen hos naboen så i kan komme ind.',
    partialReply: 'Tre gode steder indendørs er **Bornholms Kunstmuseum**, oplevelsescentret og',
  },
};

const LAST_QUESTION = {messageId: 'trip-12'};
const LAST_REPLY = {messageId: 'trip-13'};
const SUMMARISED_MESSAGE = {messageId: 'trip-5'};

function seedIncompleteReply(context: ScenarioContext, fields: Partial<Message>): Promise<string> {
  const {language} = context;
  const reply = {content: SAMPLES[language].partialReply, ...fields};
  return seedTrip(context, {messages: [...TRIP[language].messages.slice(-4, -1), reply]});
}

/** Seeds several pages of numbered messages. */
function seedLongTrip(context: ScenarioContext): Promise<string> {
  const texts = Array.from({length: 10}, () => TRIP[context.language].messages).flat();
  return seedTrip(context, {messages: texts.map((text, index) => `(${index + 1}) ${text}`)});
}

async function startManualReply(user: ScenarioUser, context: ScenarioContext): Promise<void> {
  context.services.engine.options.isManual = true;
  await sendText(user, SAMPLES[context.language].poemRequest);
  await context.services.engine.waitForCompletion();
}

const CHAT_SCENARIOS: Scenario[] = [
  {name: 'chat-new'},
  {name: 'chat-starter', interact: user => user.press(user.t('chat.start.brainstorm.title'))},
  {
    name: 'chat-history',
    prepare: context =>
      seedTrip(context, {
        messages: TRIP[context.language].messages.map((content, index, {length}) => ({
          content,
          createdAt: subDays(Date.now(), Math.floor((length - 1 - index) / 2)).getTime(),
        })),
      }),
  },
  {name: 'chat-paged', prepare: seedLongTrip},
  {
    name: 'chat-old-message',
    prepare: seedLongTrip,
    routes: [{name: 'Chat', params: {...CHAT_PARAMS, messageId: 'trip-40'}}],
  },
  {
    name: 'chat-loading',
    prepare({services}) {
      services.engine.options.loadDelayMs = 20_000;
    },
    async interact(user, context) {
      await sendQuestion(user, context);
      await user.waitForText(/10\s?%/);
    },
  },
  {name: 'chat-reading', interact: startManualReply},
  {
    name: 'chat-streaming',
    async interact(user, context) {
      await startManualReply(user, context);
      await context.services.engine.emitTokens([SAMPLES[context.language].poemStart]);
    },
  },
  {name: 'chat-stopped', prepare: context => seedIncompleteReply(context, {status: 'stopped'})},
  {
    name: 'chat-stopped-empty',
    prepare: context => seedIncompleteReply(context, {status: 'stopped', content: ''}),
  },
  {
    name: 'chat-length-limit',
    prepare: context => seedIncompleteReply(context, {reachedLengthLimit: true}),
  },
  {name: 'chat-reply-failed', prepare: context => seedIncompleteReply(context, {status: 'error'})},
  {
    name: 'chat-rewrite',
    async interact(user, {language}) {
      await user.press(user.t('chat.start.rewrite.title'));
      await sendText(user, SAMPLES[language].misspeltText);
      await user.press(/\d/, 'tab');
    },
  },
  {
    name: 'chat-too-long',
    prepare: seedShortTrip,
    interact: (user, {language}) =>
      user.enterText(
        user.t('chat.composer.label'),
        ''.padEnd(MAX_MESSAGE_LENGTH + 412, `${TRIP[language].summary} `),
      ),
  },
  {
    name: 'chat-other-generating',
    async interact(user, context) {
      await startManualReply(user, context);
      await user.press(user.t('common.back'));
      await user.press(user.t('common.newChat'));
      await user.waitForText(user.t('chat.composer.busy'));
    },
  },
  {
    name: 'chat-highlighted-message',
    prepare: seedSummarisedTrip,
    routes: [{name: 'Chat', params: {...CHAT_PARAMS, ...SUMMARISED_MESSAGE}}],
  },
  {
    name: 'chat-open-failed',
    prepare: ({services}) => failStatements(services.sqlDriver, '"summaries"'),
  },
  {
    name: 'chat-menu',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'ChatMenu', params: CHAT_PARAMS}],
  },
  {name: 'chat-menu-new', routes: [CHAT_ROUTE, {name: 'ChatMenu', params: CHAT_PARAMS}]},
  {
    name: 'chat-message-menu',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'MessageMenu', params: LAST_REPLY}],
  },
  {
    name: 'chat-edit',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'MessageMenu', params: LAST_QUESTION}],
    interact: user => user.press(user.t('chat.actions.edit')),
  },
  {
    name: 'chat-rewrite-menu',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'RewriteMenu', params: LAST_REPLY}],
  },
  {
    name: 'chat-select-text',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'SelectText', params: LAST_REPLY}],
  },
  {
    name: 'chat-delete-message',
    prepare: seedTrip,
    routes: [CHAT_ROUTE, {name: 'DeleteMessage', params: LAST_REPLY}],
  },
  {
    name: 'chat-delete-summarised',
    prepare: seedSummarisedTrip,
    routes: [
      {name: 'Chat', params: {...CHAT_PARAMS, ...SUMMARISED_MESSAGE}},
      {name: 'DeleteMessage', params: SUMMARISED_MESSAGE},
    ],
  },
];

export const scenarios = CHAT_SCENARIOS.map(createChatScenario);
