import type {ParseKeys} from 'i18next';
import {IMPORTED_MODEL, LISTED_MODEL} from '../../test/modelSeeds';
import {connectStandIn} from '../standIn/standInClient';
import {replaceListings, SAMPLE_CATALOG, seedDownload, seedModels} from './modelSamples';
import type {Scenario} from './scenario';

const MODELS_SCREEN = {
  routes: [{name: 'Models'}],
  settings: {discoveryEnabled: true},
} satisfies Partial<Scenario>;

function createDiscoverScenario(
  name: string,
  expectedKey: ParseKeys,
  fields: Partial<Scenario>,
): Scenario {
  return {
    name: `models-discover-${name}`,
    ...MODELS_SCREEN,
    async interact(user) {
      await user.press(user.t('models.tabs.discover'), 'tab');
      await user.waitForText(user.t(expectedKey));
    },
    ...fields,
  };
}

export const scenarios: Scenario[] = [
  {name: 'models-fresh-install', routes: [{name: 'Models'}]},
  {
    name: 'models-installed',
    ...MODELS_SCREEN,
    async prepare(context) {
      await seedModels(context, IMPORTED_MODEL);
      await seedDownload(context);
    },
  },
  {
    name: 'models-paused-and-failed',
    ...MODELS_SCREEN,
    async prepare(context) {
      await seedDownload(context, {state: 'paused', pauseReason: 'user'});
      await seedModels(context, {
        ...LISTED_MODEL,
        id: 'hub:failed',
        name: 'demo-model-instruct-2026-10-long-context-q8_0',
        filePath: 'models/failed.gguf',
        state: 'failed',
        failureReason: 'familyMismatch',
      });
    },
  },
  {
    name: 'models-none',
    ...MODELS_SCREEN,
    prepare({services}) {
      services.bundledModel.manifest = null;
    },
  },
  {
    name: 'models-importing',
    ...MODELS_SCREEN,
    prepare({services: {documentPicker}}) {
      documentPicker.nextDocument = {fileName: IMPORTED_MODEL.fileName, bytes: new Uint8Array(1)};
      documentPicker.copyDocument = () => new Promise(() => {});
    },
    interact: user => user.press(user.t('models.import.title')),
  },
  {
    name: 'models-import-failed',
    ...MODELS_SCREEN,
    prepare({services: {documentPicker}}) {
      documentPicker.nextDocument = {fileName: 'notes.pdf', bytes: new Uint8Array(64)};
    },
    interact: user => user.press(user.t('models.import.title')),
  },
  createDiscoverScenario('list', 'models.fit.fits', {
    prepare: context => replaceListings(context, {catalog: SAMPLE_CATALOG, hub: []}),
  }),
  createDiscoverScenario('source-failed', 'models.discover.sourceFailed.hub', {
    prepare: context => replaceListings(context, {catalog: SAMPLE_CATALOG, hub: 429}),
  }),
  createDiscoverScenario('empty', 'models.discover.empty.title', {
    prepare: context => replaceListings(context, {catalog: [], hub: []}),
  }),
  createDiscoverScenario('error', 'models.discover.failed', {
    prepare: context => replaceListings(context, {catalog: 500, hub: 500}),
  }),
  createDiscoverScenario('loading', 'models.discover.loading', {
    prepare: ({services}) =>
      connectStandIn(services.addresses).addFault({path: '/models.json', type: 'hang', count: 1}),
  }),
  createDiscoverScenario('off', 'models.discover.off.title', {settings: {}}),
  createDiscoverScenario('offline', 'models.discover.offline.title', {
    prepare: ({services}) => services.connectivity.setConnected(false),
  }),
  createDiscoverScenario('not-configured', 'models.discover.notConfigured.title', {
    prepare({services}) {
      services.addresses = {...services.addresses, catalogUrl: null, hubUrl: null};
    },
  }),
];
