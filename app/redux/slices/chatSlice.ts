import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MessageWindow, NewerPage, OlderPage} from '../../database/messageWindow';
import type {ContextUsage} from '../../domain/contextUsage';
import type {Conversation, Message, Summary} from '../../domain/conversation';
import {conversationDeleted, conversationSaved} from '../conversationActions';
import {generationStarted} from './generationSlice';

export interface ChatContent extends MessageWindow {
  /** Null until the first message is stored. */
  conversation: Conversation | null;
  summary: Summary | null;
  summarisedCount: number;
  /** When false, the window holds no summarised message. */
  showsSummarised: boolean;
}

/** The one chat that is open. */
interface ChatState extends ChatContent {
  conversationId: string | null;
  status: 'loading' | 'ready' | 'failed';
  /** Null until the model has counted the prompt. */
  contextUsage: ContextUsage | null;
  /** True after a trim or a summary made the engine's cache useless for the next prompt. */
  hasMovedPrefix: boolean;
  isInputFocused: boolean;
  isSearchOn: boolean;
}

const initialState: ChatState = {
  conversationId: null,
  status: 'loading',
  conversation: null,
  summary: null,
  summarisedCount: 0,
  showsSummarised: false,
  messages: [],
  hasOlderMessages: false,
  hasNewerMessages: false,
  contextUsage: null,
  hasMovedPrefix: false,
  isInputFocused: false,
  isSearchOn: false,
};

/** Has no effect when another chat was opened in the meantime. */
type ChatAction<Payload> = PayloadAction<{conversationId: string} & Payload>;

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatOpened: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      conversationId: action.payload,
    }),
    chatClosed: (state, action: PayloadAction<string>) =>
      state.conversationId === action.payload ? initialState : state,
    chatLoaded(state, {payload}: ChatAction<ChatContent>) {
      return state.conversationId === payload.conversationId
        ? {...state, ...payload, status: 'ready'}
        : state;
    },
    chatLoadFailed(state, action: PayloadAction<string>) {
      if (state.conversationId === action.payload) {
        state.status = 'failed';
      }
    },
    olderPageLoaded(state, {payload}: PayloadAction<OlderPage & {anchorId: string}>) {
      if (state.messages[0]?.id === payload.anchorId) {
        state.messages.unshift(...payload.messages);
        state.hasOlderMessages = payload.hasOlderMessages;
      }
    },
    newerPageLoaded(state, {payload}: PayloadAction<NewerPage & {anchorId: string}>) {
      if (state.messages.at(-1)?.id === payload.anchorId) {
        state.messages.push(...payload.messages);
        state.hasNewerMessages = payload.hasNewerMessages;
      }
    },
    messageSaved(state, {payload: message}: PayloadAction<Message>) {
      const index = state.messages.findIndex(({id}) => id === message.id);
      if (index >= 0) {
        state.messages[index] = message;
      } else if (state.conversationId === message.conversationId && !state.hasNewerMessages) {
        state.messages.push(message);
      }
    },
    messageRemoved(state, action: PayloadAction<Message>) {
      const {id, conversationId, summarised} = action.payload;
      if (state.conversationId === conversationId) {
        state.messages = state.messages.filter(message => message.id !== id);
        state.summarisedCount -= summarised ? 1 : 0;
      }
    },
    contextMeasured(state, {payload}: ChatAction<{usage: ContextUsage}>) {
      if (state.conversationId === payload.conversationId) {
        state.hasMovedPrefix ||=
          state.contextUsage !== null &&
          state.contextUsage.startSequence !== payload.usage.startSequence;
        state.contextUsage = payload.usage;
      }
    },
    summaryStored(state) {
      state.hasMovedPrefix = true;
    },
    inputFocusChanged(state, action: PayloadAction<boolean>) {
      state.isInputFocused = action.payload;
    },
    searchToggled(state) {
      state.isSearchOn = !state.isSearchOn;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(conversationSaved, (state, {payload: conversation}) => {
        if (state.conversationId === conversation.id) {
          state.conversation = conversation;
        }
      })
      .addCase(conversationDeleted, (state, action) =>
        state.conversationId === action.payload ? initialState : state,
      )
      .addCase(generationStarted, state => {
        state.hasMovedPrefix = false;
      }),
});

export const {
  chatOpened,
  chatClosed,
  chatLoaded,
  chatLoadFailed,
  olderPageLoaded,
  newerPageLoaded,
  messageSaved,
  messageRemoved,
  contextMeasured,
  summaryStored,
  inputFocusChanged,
  searchToggled,
} = chatSlice.actions;
