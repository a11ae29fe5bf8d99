import throttle from 'lodash/throttle';
import {updateMessage} from '../../database/messageRepository';
import type {Message} from '../../domain/conversation';
import {
  type CompletionRequest,
  type CompletionResult,
  EngineError,
} from '../../services/inferenceEngine';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {replyTextChanged} from '../slices/generationSlice';
import type {AppThunk} from '../types';
import type {GenerationContext} from './runGeneration';
import {runWithModel} from './runWithModel';

/** Tokens that arrive within this interval are rendered together. The first one is not delayed. */
export const RENDER_INTERVAL_MS = 100;
const SAVE_INTERVAL_MS = 1000;

export type ReplyEnding = Pick<Message, 'content' | 'status' | 'reachedLengthLimit'>;

const savePartialReply = createAppAsyncThunk(
  'generation/savePartialReply',
  async ({id, content}: Pick<Message, 'id' | 'content'>, {extra}) => {
    await updateMessage(extra.database, id, {content});
  },
);

/** Without a result, the engine failed or signal aborted. */
export function getReplyEnding(
  content: string,
  result: CompletionResult | null,
  signal: AbortSignal,
): ReplyEnding {
  if (signal.aborted) {
    return {content, status: 'stopped', reachedLengthLimit: false};
  }
  if (result === null || content.trim() === '') {
    return {content, status: 'error', reachedLengthLimit: false};
  }
  return {content, status: 'done', reachedLengthLimit: result.stopReason === 'length'};
}

/** Appends the engine's tokens to the reply, on the screen and in the database. */
export function streamReply(
  {target, signal}: GenerationContext,
  reply: Message,
  request: CompletionRequest,
): AppThunk<Promise<ReplyEnding>> {
  return async dispatch => {
    let {content} = reply;
    const renderContent = throttle(() => dispatch(replyTextChanged(content)), RENDER_INTERVAL_MS);
    const saveContent = throttle(
      () => dispatch(savePartialReply({id: reply.id, content})),
      SAVE_INTERVAL_MS,
    );

    function appendToken(token: string): void {
      content += token;
      renderContent();
      saveContent();
    }

    try {
      const result = await dispatch(
        runWithModel(target, signal, ({engine}) => engine.complete(request, appendToken, signal)),
      );
      return getReplyEnding(content, result, signal);
    } catch (error) {
      if (error instanceof EngineError) {
        return getReplyEnding(content, null, signal);
      }
      throw error;
    } finally {
      renderContent.flush();
      saveContent.cancel();
    }
  };
}
