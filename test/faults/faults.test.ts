import fc from 'fast-check';
import takeRight from 'lodash/takeRight';
import {Socket} from 'node:net';
import {selectVisibleMessages} from '../../app/redux/selectors/chatSelectors';
import {setUpStandIn} from '../../dev/standIn/setUpStandIn';
import {flushPromises} from '../startTestChat';
import {FaultSimulation, waitForMicrotasks} from './faultSimulation';
import {FAULT_STEPS} from './faultSteps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 2000;

const standIn = setUpStandIn();

const steps = fc.array(
  fc.record({
    name: fc.oneof(
      {weight: 3, arbitrary: fc.constantFrom(...Object.keys(FAULT_STEPS), 'restart')},
      fc.constantFrom('send', 'regenerate', 'stop'),
    ),
    choice: fc.nat({max: 9999}),
    // A few microtasks leave the step's work unfinished when the next step starts.
    pause: fc.oneof(fc.record({microtaskCount: fc.nat({max: 150})}), {
      weight: 3,
      arbitrary: fc.record({durationMs: fc.constantFrom(0, 100, 400, 3000)}),
    }),
  }),
  {maxLength: 30, size: 'max'},
);

async function waitForPause({microtaskCount = 0, durationMs}) {
  await waitForMicrotasks(microtaskCount);
  if (durationMs !== undefined) {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(durationMs);
  }
}

function expectInvariants(simulation) {
  const {services, store, ledger, outcomeErrors, hasHadFullDisk} = simulation;
  const state = store.getState();
  const storedMessages = simulation.readStoredMessages();
  // A full disk can prevent the stored status from changing until the next reply or launch.
  const settledMessages = [
    ...selectVisibleMessages(state),
    ...(hasHadFullDisk ? [] : storedMessages),
  ];
  const orphanedReplies = settledMessages.filter(
    ({status}) => status === 'streaming' && !state.generation.active,
  );

  expect({
    lostMessages: ledger.findLostMessages(storedMessages),
    outcomeErrors,
    orphanedReplies,
    engineViolations: services.engine.violations,
    connectionCount: Socket.prototype.connect.mock.calls.length,
    hasUnexpectedError: state.toast.latest?.textKey === 'common.actionFailed',
  }).toEqual({
    lostMessages: [],
    outcomeErrors: [],
    orphanedReplies: [],
    engineViolations: [],
    connectionCount: 0,
    hasUnexpectedError: false,
  });
}

/** Requires that no query is pending. */
function expectNewestMessagesShown(simulation) {
  const {conversationId, messages} = simulation.store.getState().chat;
  const storedIds = simulation.readStoredMessages(conversationId).map(({id}) => id);

  expect(messages.map(({id}) => id)).toEqual(takeRight(storedIds, messages.length));
}

async function runSequence(sequence) {
  const simulation = await FaultSimulation.create(standIn.addresses);
  for (const {name, choice, pause} of sequence) {
    if (name === 'restart') {
      await simulation.restartApp();
    } else {
      FAULT_STEPS[name](simulation, choice);
    }
    await waitForPause(pause);
    expectInvariants(simulation);
    if (pause.durationMs !== undefined) {
      expectNewestMessagesShown(simulation);
    }
  }

  await waitForPause({durationMs: 600_000});
  expectInvariants(simulation);
  expectNewestMessagesShown(simulation);
  expect(simulation.store.getState().generation.active).toBeNull();
  simulation.services.sqlDriver.connection.close();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Socket.prototype, 'connect');
});

afterEach(() => jest.useRealTimers());

test(
  'random sequences of actions and faults keep the invariants',
  async () => {
    await fc.assert(fc.asyncProperty(steps, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
