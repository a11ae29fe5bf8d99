import throttle from 'lodash/throttle';
import {v4 as createUuid} from 'uuid';
import {listMessageOutlines} from '../../database/messageRepository';
import {deleteSummary, replaceSummary, updateSummary} from '../../database/summaryRepository';
import {planSummary, type SummaryRange} from '../../domain/summary/planSummary';
import {proposeSummary, type SummaryOutcome} from '../../services/inference/proposeSummary';
import type {SummaryProgress} from '../../services/inference/summariseTurns';
import {EngineError} from '../../services/inferenceEngine';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectEffectiveContextSize} from '../selectors/engineSelectors';
import {summaryStored} from '../slices/chatSlice';
import {summaryRunChanged} from '../slices/summarySlice';
import type {AppThunk} from '../types';
import {loadChat} from './chatThunks';
import {type GenerationContext, runGeneration} from './runGeneration';
import {runWithModel} from './runWithModel';
import {RENDER_INTERVAL_MS} from './streamReply';

/** Resolves to the choices of the Summary sheet. Its token counts need state.chat.contextUsage. */
export const loadSummaryPlan = createAppAsyncThunk(
  'summary/loadPlan',
  async (conversationId: string, {getState, extra}) => {
    const messages = await listMessageOutlines(extra.database, {conversationId, summarised: false});
    const {summary, contextUsage} = getState().chat;
    return planSummary({
      messages,
      previousSummaryTokenCount: summary?.tokenCount ?? 0,
      contextStartSequence: contextUsage?.startSequence ?? 0,
      contextSize: selectEffectiveContextSize(getState()),
    });
  },
);

function runSummary(
  {conversation, settings, target, signal}: GenerationContext,
  range: SummaryRange,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const renderProgress = throttle((progress: SummaryProgress) => {
      if (!signal.aborted) {
        dispatch(summaryRunChanged({status: 'generating', progress}));
      }
    }, RENDER_INTERVAL_MS);

    dispatch(summaryRunChanged({status: 'generating', progress: null}));
    let outcome: SummaryOutcome | null = null;
    try {
      outcome = await dispatch(
        runWithModel(target, signal, session =>
          proposeSummary(session, {conversation, range, settings}, renderProgress, signal),
        ),
      );
    } catch (error) {
      if (!(error instanceof EngineError)) {
        throw error;
      }
    } finally {
      renderProgress.cancel();
      dispatch(
        summaryRunChanged(
          outcome ?? {status: 'failed', cause: signal.aborted ? 'interrupted' : 'generationFailed'},
        ),
      );
    }
  };
}

/** Generates a proposal into state.summary.run. Stores nothing. */
export const generateSummary = createAppAsyncThunk(
  'summary/generate',
  (range: SummaryRange, {dispatch}) =>
    dispatch(runGeneration({kind: 'summary'}, context => dispatch(runSummary(context, range)))),
);

/** Cancels a running summary, or discards a finished one. */
export const discardSummary = createAppAsyncThunk(
  'summary/discard',
  async (_: void, {dispatch, getState, extra}) => {
    if (getState().generation.active?.request.kind === 'summary') {
      await extra.generationSlot.abortTask();
    }
    dispatch(summaryRunChanged({status: 'idle'}));
  },
);

function showStoredSummary(conversationId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadChat({conversationId}));
    dispatch(summaryStored());
  };
}

export const applySummary = createAppAsyncThunk(
  'summary/apply',
  async (_: void, {dispatch, getState, extra}) => {
    const {run} = getState().summary;
    if (run.status === 'finished') {
      const {conversationId, content, tokenCount, range} = run.proposal;
      const {coversUpToMessageId, endSequence} = range;
      const summary = {
        id: createUuid(),
        conversationId,
        content,
        coversUpToMessageId,
        createdAt: Date.now(),
        tokenCount,
      };
      await replaceSummary(extra.database, summary, endSequence);
      await dispatch(showStoredSummary(conversationId));
    }
  },
);

export const editSummary = createAppAsyncThunk(
  'summary/edit',
  async (text: string, {dispatch, getState, extra}) => {
    const {summary} = getState().chat;
    if (summary) {
      const content = text.trim();
      // An estimate, so that saving does not wait for the engine. Each prompt counts the text itself.
      const tokenCount = Math.ceil(
        (summary.tokenCount * content.length) / Math.max(1, summary.content.length),
      );
      await updateSummary(extra.database, {...summary, content, tokenCount});
      await dispatch(showStoredSummary(summary.conversationId));
    }
  },
);

/** Returns the summarised turns to the prompt. */
export const removeSummary = createAppAsyncThunk(
  'summary/remove',
  async (conversationId: string, {dispatch, extra}) => {
    await deleteSummary(extra.database, conversationId);
    await dispatch(showStoredSummary(conversationId));
  },
);
