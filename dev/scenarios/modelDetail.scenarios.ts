import {BUNDLED_MODEL_ID} from '../../app/domain/model';
import {IMPORTED_MODEL, LISTED_MODEL} from '../../test/modelSeeds';
import {replaceListings, SAMPLE_CATALOG, seedDownload, seedModels} from './modelSamples';
import type {Scenario} from './scenario';
import type {ScenarioUser} from './scenarioUser';

function createDetailScenario(
  name: string,
  modelId: string | null,
  fields: Partial<Scenario> = {},
): Scenario {
  return {
    name: `models-detail-${name}`,
    settings: {discoveryEnabled: true},
    routes:
      modelId === null
        ? [{name: 'Models'}]
        : [{name: 'Models'}, {name: 'ModelDetail', params: {modelId}}],
    ...fields,
  };
}

async function openListedModel(user: ScenarioUser, name: RegExp): Promise<void> {
  await user.press(user.t('models.tabs.discover'), 'tab');
  await user.press(name);
}

export const scenarios: Scenario[] = [
  createDetailScenario('bundled', BUNDLED_MODEL_ID),
  createDetailScenario('installed', IMPORTED_MODEL.id, {
    prepare: context => seedModels(context, IMPORTED_MODEL),
  }),
  createDetailScenario('delete', IMPORTED_MODEL.id, {
    prepare: context => seedModels(context, IMPORTED_MODEL),
    interact: user => user.press(user.t('common.delete')),
  }),
  createDetailScenario('available', null, {
    prepare: context => replaceListings(context, {catalog: SAMPLE_CATALOG, hub: []}),
    interact: user => openListedModel(user, /8-bit/),
  }),
  createDetailScenario('too-large', null, {
    prepare: context => replaceListings(context, {catalog: SAMPLE_CATALOG, hub: []}),
    interact: user => openListedModel(user, /32-bit/),
  }),
  createDetailScenario('not-enough-space', null, {
    async prepare(context) {
      context.services.fileSystem.freeBytes = 1.4e9;
      await replaceListings(context, {catalog: SAMPLE_CATALOG, hub: []});
    },
    interact: user => openListedModel(user, /8-bit/),
  }),
  createDetailScenario('downloading', LISTED_MODEL.id, {prepare: seedDownload}),
  createDetailScenario('discard', LISTED_MODEL.id, {
    prepare: seedDownload,
    interact: user => user.press(user.t('common.cancel')),
  }),
  createDetailScenario('verifying', LISTED_MODEL.id, {
    prepare: context => seedDownload(context, {downloadedBytes: LISTED_MODEL.sizeBytes}),
  }),
  createDetailScenario('paused', LISTED_MODEL.id, {
    prepare: context => seedDownload(context, {state: 'paused', pauseReason: 'user'}),
  }),
  createDetailScenario('discovery-off', LISTED_MODEL.id, {settings: {}, prepare: seedDownload}),
  createDetailScenario('offline', LISTED_MODEL.id, {
    async prepare(context) {
      context.services.connectivity.setConnected(false);
      await seedDownload(context);
    },
  }),
  ...(['serverUnreachable', 'invalidResponse'] as const).map(pauseReason =>
    createDetailScenario(pauseReason.replace(/[A-Z]/, '-$&').toLowerCase(), LISTED_MODEL.id, {
      async prepare(context) {
        context.services.connectivity.setConnected(false);
        await seedDownload(context, {state: 'paused', pauseReason});
      },
      // A download does not resume in the background.
      async interact(user, {services}) {
        await user.waitForText(user.t('models.status.paused'));
        services.lifecycle.setForeground(false);
        services.connectivity.setConnected(true);
      },
    }),
  ),
  createDetailScenario('failed', LISTED_MODEL.id, {
    prepare: context =>
      seedDownload(context, {
        state: 'failed',
        failureReason: 'checksumMismatch',
        downloadedBytes: 0,
      }),
  }),
  createDetailScenario('missing', 'unknown'),
];
