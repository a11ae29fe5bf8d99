import type {Database} from '../../app/database/database';
import type {Language} from '../../app/domain/language';
import type {Settings} from '../../app/domain/settings';
import type {FakeServices} from '../../test/fakes/fakeServices';
import type {AppRoute} from '../../test/navigationState';
import type {ScenarioUser} from './scenarioUser';

export interface ScenarioContext {
  services: FakeServices;
  database: Database;
  /** The interface language, for choosing sample content. */
  language: Language;
}

/** A state of the app that `?scenario=NAME` opens. Each `*.scenarios.ts` file exports a list. */
export interface Scenario {
  name: string;
  settings?: Partial<Settings>;
  /** Stacked on the conversation list. */
  routes?: AppRoute[];
  /** Keeps React from logging the error that the error boundary catches. */
  expectsRenderError?: boolean;
  /** Seeds data and configures the fakes before the app starts. */
  prepare?(context: ScenarioContext): unknown;
  /** Operates the running app, and resolves when it shows the state. */
  interact?(user: ScenarioUser, context: ScenarioContext): Promise<unknown>;
}
