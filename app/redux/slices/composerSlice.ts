import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Draft} from '../../domain/conversation';
import type {SearchFailure} from '../../domain/webSearch';
import {conversationDeleted} from '../conversationActions';
import {generationStarted} from './generationSlice';

export type ChatNotice =
  /** The text was not sent. maxLength is the approximate number of characters that fit. */
  | {kind: 'messageTooLarge' | 'rewriteTooLarge'; maxLength: number}
  /** Regenerate or Continue does not fit the current context. */
  | {kind: 'promptTooLarge'}
  /** Regenerate failed, and the previous reply was kept. */
  | {kind: 'regenerateFailed'}
  | {kind: 'searchFailed'; failure: SearchFailure}
  | {kind: 'modelSubstituted'; previousModelName: string};

/** Replaces the draft in the composer while the user edits their last message. */
export interface MessageEdit {
  messageId: string;
  text: string;
}

/** By conversation ID, because a generation can end while its chat is closed. */
interface ComposerState {
  drafts: Record<string, Draft | undefined>;
  edits: Record<string, MessageEdit | null>;
  notices: Record<string, ChatNotice | null>;
}

type ConversationAction<Payload> = PayloadAction<{conversationId: string} & Payload>;

const initialState: ComposerState = {drafts: {}, edits: {}, notices: {}};

export const composerSlice = createSlice({
  name: 'composer',
  initialState,
  reducers: {
    draftLoaded(state, {payload}: ConversationAction<{draft: Draft}>) {
      state.drafts[payload.conversationId] ??= payload.draft;
    },
    draftChanged(state, {payload}: ConversationAction<{draft: Draft}>) {
      state.drafts[payload.conversationId] = payload.draft;
    },
    editChanged(state, {payload}: ConversationAction<{edit: MessageEdit | null}>) {
      state.edits[payload.conversationId] = payload.edit;
    },
    noticeChanged(state, {payload}: ConversationAction<{notice: ChatNotice | null}>) {
      state.notices[payload.conversationId] = payload.notice;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(generationStarted, (state, {payload: {conversationId, request}}) => {
        state.notices[conversationId] = null;
        if (request.kind === 'send') {
          state.drafts[conversationId] = {...request.draft, text: ''};
        }
      })
      .addCase(conversationDeleted, (state, {payload: conversationId}) => {
        state.drafts[conversationId] = undefined;
        state.edits[conversationId] = null;
        state.notices[conversationId] = null;
      }),
});

export const {draftLoaded, draftChanged, editChanged, noticeChanged} = composerSlice.actions;
