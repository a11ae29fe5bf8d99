import {screen} from '@testing-library/dom';
import type {AppRoute} from '../../test/navigationState';
import {seedInterruptedLoad} from '../../test/seedInterruptedLoad';
import type {Scenario} from './scenario';

const routes: AppRoute[] = [{name: 'Settings'}];

async function scrollToSection(name: string): Promise<void> {
  (await screen.findByRole('heading', {name})).scrollIntoView();
}

export const scenarios: Scenario[] = [
  {name: 'settings-top', routes},
  {name: 'settings-experimental', routes, settings: {contextSize: 8192}},
  {name: 'settings-bottom', routes, interact: ({t}) => scrollToSection(t('settings.general'))},
  {
    name: 'settings-context-too-large',
    routes,
    settings: {contextSize: 16384},
    interact: ({t}) => scrollToSection(t('settings.replies')),
  },
  {
    name: 'settings-reply-length-capped',
    routes,
    settings: {contextSize: 1024, maxNewTokens: 2048},
    interact: ({t}) => scrollToSection(t('settings.replies')),
  },
  {
    name: 'settings-low-memory',
    routes,
    async interact({t}, {services}) {
      await scrollToSection(t('settings.replies'));
      services.memory.emitWarning();
    },
  },
  {
    name: 'settings-safe-mode',
    routes,
    prepare: ({database}) => seedInterruptedLoad(database, 4096),
    interact: ({t}) => scrollToSection(t('settings.replies')),
  },
  {
    name: 'settings-no-model',
    routes,
    prepare({services}) {
      services.bundledModel.manifest = null;
    },
  },
  {name: 'settings-generation', routes: [...routes, {name: 'GenerationSettings'}]},
  {name: 'settings-language', routes: [...routes, {name: 'LanguageMenu'}]},
  {name: 'settings-reset', routes: [...routes, {name: 'ResetSettings'}]},
];
