import type {AppStore} from '../../app/redux/store';
import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';
import {ChatDriver} from '../chatDriver';
import type {FakeServices} from '../fakes/fakeServices';
import {createHistory} from '../sampleText';
import {createTestContext, createTestServices, restartServices} from '../testServices';
import {MessageLedger} from './messageLedger';
import {getRunningStore} from '../../app/redux/runningStore';
import {flushPromises} from '../startTestChat';
import {IMPORTED_MODEL} from '../modelSeeds';
import {upsertModel} from '../../app/database/modelRepository';

export const CONVERSATION_IDS = ['long', 'short', 'new'];

const ENGINE_DELAYS = {loadDelayMs: 200, batchDelayMs: 5, tokenDelayMs: 100};

/** One installation of the app, across restarts. */
export class FaultSimulation {
  readonly ledger = new MessageLedger();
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
    const {store} = this;
    store.subscribe(() => {
      if (store === this.store) {
        this.ledger.observeState(store.getState(), !this.hasHadFullDisk);
      }
    });
    await flushPromises();
    await this.chat.open();
  }
}
