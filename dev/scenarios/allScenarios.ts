import type {Scenario} from './scenario';

const scenariosByFile = import.meta.glob<Scenario[]>('./*.scenarios.ts', {
  eager: true,
  import: 'scenarios',
});

export const ALL_SCENARIOS = Object.values(scenariosByFile).flat();

export function getScenario(name: string): Scenario {
  const scenario = ALL_SCENARIOS.find(candidate => candidate.name === name);
  if (!scenario) {
    throw new Error(`No scenario is named "${name}"`);
  }
  return scenario;
}
