import uniqueId from 'lodash/uniqueId';
import {CONTEXT_SIZES} from '../../app/domain/settings';
import {
  selectEditableMessage,
  selectVisibleMessages,
} from '../../app/redux/selectors/chatSelectors';
import {inputFocusChanged, searchToggled} from '../../app/redux/slices/chatSlice';
import {editChanged} from '../../app/redux/slices/composerSlice';
import {deleteMessage} from '../../app/redux/thunks/chatThunks';
import {deleteConversation} from '../../app/redux/thunks/conversationThunks';
import {deleteModel} from '../../app/redux/thunks/modelThunks';
import {continueReply, regenerateReply, sendEdit} from '../../app/redux/thunks/replyThunks';
import {changeSettings} from '../../app/redux/thunks/settingsThunks';
import {removeSummary} from '../../app/redux/thunks/summaryThunks';
import {IMPORTED_MODEL} from '../modelSeeds';
import {createTextGenerator} from '../sampleText';
import {CONVERSATION_IDS, type FaultSimulation} from './faultSimulation';

/** choice is a random natural number. The simulation does not wait for a step's work to end. */
type Step = (simulation: FaultSimulation, choice: number) => unknown;

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Each text is unique, so that its copies can be counted. */
function createText(choice: number): string {
  const wordCount = pickItem([2, 10, 30, 60, 400], choice) ?? 1;
  return `${uniqueId().padStart(8, '0')} ${createTextGenerator(choice).createText(wordCount)}`;
}

export const FAULT_STEPS: Record<string, Step> = {
  send: ({chat}, choice) => chat.sendText(createText(choice)),
  rewrite: ({chat}, choice) => chat.sendText(createText(choice), 'correct'),
  stop: ({chat}) => chat.stopGeneration(),
  regenerate: ({store}) => store.dispatch(regenerateReply()),
  continue: ({store}) => store.dispatch(continueReply()),
  edit({store, chat: {conversationId}}, choice) {
    const message = selectEditableMessage(store.getState());
    if (message) {
      store.dispatch(
        editChanged({conversationId, edit: {messageId: message.id, text: createText(choice)}}),
      );
      store.dispatch(sendEdit(conversationId));
    }
  },
  deleteMessage({store, ledger}, choice) {
    const message = pickItem(selectVisibleMessages(store.getState()), choice);
    if (message) {
      ledger.allowDeletion(message.id);
      store.dispatch(deleteMessage(message));
    }
  },
  async deleteConversation(simulation) {
    const {store, ledger, chat} = simulation;
    ledger.allowDeletion(chat.conversationId);
    await store.dispatch(deleteConversation(chat.conversationId));
    await simulation.openChat(`${chat.conversationId}+`);
  },
  async summarise({chat}) {
    await chat.generateSummary();
    await chat.applySummary();
  },
  removeSummary: ({store, chat}) => store.dispatch(removeSummary(chat.conversationId)),
  switchChat: (simulation, choice) => simulation.openChat(pickItem(CONVERSATION_IDS, choice) ?? ''),
  focusInput: ({store}) => store.dispatch(inputFocusChanged(true)),
  toggleSearch: ({store}) => store.dispatch(searchToggled()),
  changeContextSize: ({store}, choice) =>
    store.dispatch(changeSettings({contextSize: pickItem(CONTEXT_SIZES, choice)})),
  changeReplyLength: ({store}, choice) =>
    store.dispatch(changeSettings({maxNewTokens: choice % 2100})),
  deleteModel: ({store}) => store.dispatch(deleteModel(IMPORTED_MODEL.id)),
  warnOfMemory: ({services}) => services.memory.emitWarning(),
  toggleForeground: ({services, store}) =>
    services.lifecycle.setForeground(!store.getState().session.isInForeground),
  toggleDiskFull(simulation) {
    simulation.services.sqlDriver.isDiskFull = !simulation.services.sqlDriver.isDiskFull;
    simulation.hasHadFullDisk = true;
  },
  failCompletion: ({services}) => services.engine.failNextCompletion('generationFailed', 'Hav'),
  failLoad: ({services}) => services.engine.failNextLoad(),
};
