import type {ReactElement} from 'react';
import type {FakeServices} from '../test/fakes/fakeServices';
import {ALL_SCENARIOS} from './scenarios/allScenarios';

interface Props {
  services: FakeServices;
  scenarioName: string | null;
}

function openScenario(name: string): void {
  location.search = name && `?scenario=${name}`;
}

export function PreviewControls({services, scenarioName}: Props): ReactElement {
  const {connectivity, engine, memory, sqlDriver} = services;
  return (
    <>
      <h2>Preview</h2>
      <p>The demo model is scripted. Set MODEL_PATH to run a real GGUF file.</p>
      <select
        aria-label="Scenario"
        value={scenarioName ?? ''}
        onChange={event => openScenario(event.target.value)}>
        <option value="">No scenario</option>
        {ALL_SCENARIOS.map(({name}) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          defaultChecked={!connectivity.isConnected}
          onChange={event => connectivity.setConnected(!event.target.checked)}
        />{' '}
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => {
            sqlDriver.isDiskFull = event.target.checked;
          }}
        />{' '}
        Disk full
      </label>
      <button onClick={() => memory.emitWarning()}>Memory warning</button>
      <button onClick={() => engine.failNextLoad()}>Fail the next load</button>
      <button onClick={() => engine.failNextCompletion()}>Fail the next reply</button>
    </>
  );
}
