import type {ReactNode} from 'react';
import {createRoot, type RootOptions} from 'react-dom/client';
import {App} from '../App';
import type {ModelManifest} from '../app/domain/model';
import {createNavigationState} from '../test/navigationState';
import {connectDatabase, seedSettings} from '../test/seedData';
import {createPreviewServices} from './createPreviewServices';
import {emulateFontScale} from './emulateFontScale';
import {createRemoteEngine} from './engine/remoteEngine';
import {PreviewControls} from './PreviewControls';
import {getScenario} from './scenarios/allScenarios';
import type {ScenarioContext} from './scenarios/scenario';
import {createScenarioUser} from './scenarios/scenarioUser';

declare global {
  interface Window {
    /** Lets end-to-end tests inspect storage and trigger device events. */
    preview: ScenarioContext;
  }
}

function renderInto(elementId: string, content: ReactNode, options?: RootOptions): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with the ID "${elementId}"`);
  }
  createRoot(element, options).render(content);
}

const query = new URLSearchParams(location.search);
const scenarioName = query.get('scenario');
const scenario = scenarioName ? getScenario(scenarioName) : undefined;
const language = (query.get('language') ?? navigator.language).startsWith('da') ? 'da' : 'en';

const services = await createPreviewServices(!scenario);
services.device.language = language;
const context: ScenarioContext = {
  services,
  language,
  database: await connectDatabase(services.sqlDriver),
};
window.preview = context;

if (scenario) {
  services.engine.options.loadDelayMs = 0;
  const textSize = query.get('textSize');
  await seedSettings(context.database, {
    ...scenario.settings,
    ...(textSize && {textSize: Number(textSize)}),
  });
  await scenario.prepare?.(context);
}

const manifest: ModelManifest | null = await (await fetch('/model-manifest.json')).json();
if (manifest) {
  services.bundledModel.manifest = manifest;
}
const appServices = manifest ? {...services, engine: createRemoteEngine()} : services;

emulateFontScale(Number(query.get('fontScale') ?? 1));
// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map(font => font.load()));
renderInto(
  'app',
  <App services={appServices} initialNavigationState={createNavigationState(scenario?.routes)} />,
  scenario?.expectsRenderError ? {onCaughtError() {}} : undefined,
);
await scenario?.interact?.(createScenarioUser(language), context);
renderInto('controls', <PreviewControls services={services} scenarioName={scenarioName} />);
document.body.dataset.ready = 'true';
