import {upsertModel} from '../../app/database/modelRepository';
import type {SqlDriver} from '../../app/database/sqlDriver';
import {getRunningStore} from '../../app/redux/runningStore';
import type {Generation} from '../../app/redux/slices/generationSlice';
import type {AppStore} from '../../app/redux/store';
import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';
import {ChatDriver} from '../chatDriver';
import type {FakeServices} from '../fakes/fakeServices';
import {IMPORTED_MODEL} from '../modelSeeds';
import {createHistory} from '../sampleText';
import {flushPromises} from '../startTestChat';
import {createTestContext, createTestServices, restartServices} from '../testServices';
import {findOutcomeError} from './generationOutcome';
import {MessageLedger, type StoredMessage} from './messageLedger';

export const CONVERSATION_IDS = ['long', 'short', 'new'];

const ENGINE_DELAYS = {loadDelayMs: 200, batchDelayMs: 5, tokenDelayMs: 100};

const BATCH_MICROTASK_COUNT = 30;

export async function waitForMicrotasks(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

/** On a phone a batch ends in a later task, so it cannot overtake the handling of an earlier read. */
function delayBatches(driver: SqlDriver): void {
  const executeBatch = driver.executeBatch.bind(driver);
  driver.executeBatch = async statements => {
    await executeBatch(statements);
    await waitForMicrotasks(BATCH_MICROTASK_COUNT);
  };
}

/** One installation of the app, across restarts. */
export class FaultSimulation {
  readonly ledger = new MessageLedger();
  readonly outcomeErrors: string[] = [];
  services: FakeServices;
  hasHadFullDisk = false;
  private conversationId = 'long';

  private constructor(services: FakeServices) {
    this.services = services;
  }

  static async create(addresses: ServiceAddresses): Promise<FaultSimulation> {
    const {services, database} = await createTestContext({
      services: {...createTestServices(), addresses},
      settings: {contextSize: 1024, maxNewTokens: 128},
      conversations: [
        {id: 'long', messages: createHistory(12, 40)},
        {id: 'short', messages: createHistory(2, 10), modelId: IMPORTED_MODEL.id},
      ],
    });
    services.searchKeyStore.key = 'stored-key';
    await upsertModel(database, IMPORTED_MODEL);
    const simulation = new FaultSimulation(services);
    await simulation.launchApp();
    return simulation;
  }

  get store(): AppStore {
    return getRunningStore(this.services);
  }

  get chat(): ChatDriver {
    return new ChatDriver(this.store, this.services.sqlDriver, this.conversationId);
  }

  /** Reads synchronously, oldest first. Without conversationId, reads those of all chats. */
  readStoredMessages(conversationId?: string): StoredMessage[] {
    const messages = this.services.sqlDriver.connection.selectObjects(
      'SELECT id, conversationId, role, content, status FROM messages ORDER BY sequence',
    ) as StoredMessage[];
    return messages.filter(message => !conversationId || message.conversationId === conversationId);
  }

  openChat(conversationId: string): Promise<unknown> {
    this.conversationId = conversationId;
    return this.chat.open();
  }

  restartApp(): Promise<void> {
    this.services = restartServices(this.services);
    this.hasHadFullDisk = false;
    return this.launchApp();
  }

  private async launchApp(): Promise<void> {
    Object.assign(this.services.engine.options, ENGINE_DELAYS);
    delayBatches(this.services.sqlDriver);
    const {store} = this;
    let previousGeneration: Generation | null = null;
    store.subscribe(() => {
      if (store !== this.store) {
        return;
      }
      const state = store.getState();
      this.ledger.observeState(state, !this.hasHadFullDisk);
      if (previousGeneration && !state.generation.active) {
        this.checkOutcome(previousGeneration);
      }
      previousGeneration = state.generation.active;
    });
    await flushPromises();
    await this.chat.open();
  }

  private checkOutcome(generation: Generation): void {
    const messages = this.readStoredMessages(generation.conversationId);
    const error = findOutcomeError(generation, this.store.getState(), messages);
    if (error !== null) {
      this.outcomeErrors.push(error);
    }
  }
}
