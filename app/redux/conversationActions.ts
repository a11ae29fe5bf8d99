import {createAction} from '@reduxjs/toolkit';
import type {Conversation} from '../domain/conversation';

/** Follows every write that changes a conversation's row, newest message or feedback state. */
export const conversationSaved = createAction<Conversation>('conversations/saved');

/** The payload is the conversation's ID. */
export const conversationDeleted = createAction<string>('conversations/deleted');
