import {writeLoadMarker} from '../../app/database/loadMarkerRepository';
import {BUNDLED_MODEL_ID} from '../../app/domain/model';
import {MIN_CONTEXT_SIZE} from '../../app/domain/settings';
import {InsufficientStorageError} from '../../app/services/bundledModel';
import {seedModels} from './modelSamples';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';
import {
  createChatScenario,
  seedShortTrip,
  seedSummarisedTrip,
  seedTrip,
  sendQuestion,
  sendText,
  TRIP,
} from './tripChat';

const SMALLEST_CONTEXT = {contextSize: MIN_CONTEXT_SIZE};

function getOversizedText({language}: ScenarioContext): string {
  return `${TRIP[language].summary} `.repeat(12);
}

function waitForMemoryFailure(user: ScenarioUser): Promise<unknown> {
  return user.waitForText(user.t('chat.loadFailure.outOfMemory.title'));
}

function waitForLoadFailure(user: ScenarioUser): Promise<unknown> {
  return user.waitForText(user.t('chat.loadFailure.loadFailed.title'));
}

const BANNER_SCENARIOS: Scenario[] = [
  {
    name: 'chat-message-too-large',
    settings: SMALLEST_CONTEXT,
    prepare: seedShortTrip,
    async interact(user, context) {
      await sendText(user, getOversizedText(context));
      await user.waitForText(user.t('chat.banners.messageTooLarge.title'));
    },
  },
  {
    name: 'chat-rewrite-too-large',
    settings: SMALLEST_CONTEXT,
    prepare: seedShortTrip,
    async interact(user, context) {
      await user.press(user.t('chat.composer.rewrite'), 'switch');
      await sendText(user, getOversizedText(context));
      await user.waitForText(user.t('chat.banners.rewriteTooLarge.title'));
    },
  },
  {
    name: 'chat-prompt-too-large',
    settings: SMALLEST_CONTEXT,
    prepare: context =>
      seedTrip(context, {
        messages: [getOversizedText(context), ...TRIP[context.language].messages.slice(-1)],
      }),
    async interact(user) {
      await user.press(user.t('chat.actions.regenerate'));
      await user.waitForText(user.t('chat.banners.promptTooLarge.title'));
    },
  },
  {
    name: 'chat-regenerate-failed',
    prepare: seedShortTrip,
    async interact(user, {services}) {
      services.engine.failNextCompletion();
      await user.press(user.t('chat.actions.regenerate'));
      await user.waitForText(user.t('chat.banners.regenerateFailed.title'));
    },
  },
  {
    name: 'chat-model-substituted',
    prepare: context => seedTrip(context, {modelId: 'deleted', modelName: 'Demo model Q8'}),
    interact: user => user.waitForText(/Demo model Q8/),
  },
  {
    name: 'chat-low-memory',
    prepare: seedTrip,
    async interact(user, {services, language}) {
      await user.waitForText(TRIP[language].title);
      services.memory.emitWarning();
    },
  },
  {
    name: 'chat-safe-mode',
    async prepare(context) {
      await seedTrip(context);
      await seedModels(context);
      await writeLoadMarker(context.database, {
        modelId: BUNDLED_MODEL_ID,
        pendingContextSize: 4096,
        fallbackContextSize: null,
      });
    },
  },
  {
    name: 'chat-copying',
    prepare({services}) {
      services.bundledModel.copyFile = () => new Promise(() => {});
    },
    interact: sendQuestion,
  },
  {
    name: 'chat-beyond-context',
    settings: SMALLEST_CONTEXT,
    prepare: seedTrip,
    interact: user => user.waitForText(user.t('chat.banners.beyondContext')),
  },
  {
    name: 'chat-summary-omitted',
    settings: SMALLEST_CONTEXT,
    prepare: context => seedSummarisedTrip(context, getOversizedText(context)),
    interact: user => user.waitForText(user.t('chat.banners.summaryOmitted.title')),
  },
];

const LOAD_FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'chat-load-failed',
    prepare: ({services}) => services.engine.failNextLoad(),
    interact: waitForLoadFailure,
  },
  {
    name: 'chat-load-failed-card',
    async prepare(context) {
      context.services.engine.failNextLoad();
      await seedTrip(context);
    },
    interact: waitForLoadFailure,
  },
  {
    name: 'chat-out-of-memory',
    prepare: ({services}) => services.engine.failNextLoad('outOfMemory'),
    interact: waitForMemoryFailure,
  },
  {
    name: 'chat-out-of-memory-card',
    async prepare(context) {
      context.services.engine.failNextLoad('outOfMemory');
      await seedTrip(context);
    },
    interact: waitForMemoryFailure,
  },
  {
    name: 'chat-out-of-memory-smallest',
    settings: SMALLEST_CONTEXT,
    prepare: ({services}) => services.engine.failNextLoad('outOfMemory'),
    interact: waitForMemoryFailure,
  },
  {
    name: 'chat-no-space',
    prepare({services}) {
      services.bundledModel.copyFile = () => Promise.reject(new InsufficientStorageError(1.4e9, 0));
    },
    interact: user => user.waitForText(user.t('chat.loadFailure.insufficientStorage.title')),
  },
  {
    name: 'chat-no-model',
    prepare({services}) {
      services.bundledModel.manifest = null;
    },
  },
];

export const scenarios = [...BANNER_SCENARIOS, ...LOAD_FAILURE_SCENARIOS].map(createChatScenario);
