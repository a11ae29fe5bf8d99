import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Draft} from '../../domain/conversation';

/** What the user asked for. A `draft` is pending: it is not stored until it has been counted. */
export type GenerationRequest =
  | {kind: 'send' | 'rewrite'; draft: Draft}
  | {kind: 'regenerate'; replacedMessageId: string}
  | {kind: 'edit' | 'continue' | 'summary'};

/** `preparing` lasts until the model is loaded and the messages are stored. */
export type GenerationPhase = 'preparing' | 'searching' | 'reading' | 'writing';

export interface Generation {
  conversationId: string;
  request: GenerationRequest;
  phase: GenerationPhase;
  /** The streaming message. Null while preparing, and for a summary. */
  replyId: string | null;
}

interface GenerationState {
  active: Generation | null;
  /** Outside `active`, so that a token renders only the component that selects it. */
  replyText: string;
  pendingDeletionCount: number;
}

const initialState: GenerationState = {active: null, replyText: '', pendingDeletionCount: 0};

export const generationSlice = createSlice({
  name: 'generation',
  initialState,
  reducers: {
    generationStarted(
      state,
      action: PayloadAction<Pick<Generation, 'conversationId' | 'request'>>,
    ) {
      state.active = {...action.payload, phase: 'preparing', replyId: null};
    },
    replyStarted(state, action: PayloadAction<{replyId: string; text: string}>) {
      if (state.active) {
        state.active.replyId = action.payload.replyId;
        state.active.phase = 'reading';
        state.replyText = action.payload.text;
      }
    },
    phaseChanged(state, action: PayloadAction<GenerationPhase>) {
      if (state.active) {
        state.active.phase = action.payload;
      }
    },
    replyTextChanged(state, action: PayloadAction<string>) {
      if (state.active) {
        state.active.phase = 'writing';
        state.replyText = action.payload;
      }
    },
    generationEnded(state) {
      state.active = null;
      state.replyText = '';
    },
    deletionStarted(state) {
      state.pendingDeletionCount += 1;
    },
    deletionEnded(state) {
      state.pendingDeletionCount -= 1;
    },
  },
});

export const {
  generationStarted,
  replyStarted,
  phaseChanged,
  replyTextChanged,
  generationEnded,
  deletionStarted,
  deletionEnded,
} = generationSlice.actions;
