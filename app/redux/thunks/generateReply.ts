import type {SearchResult} from '../../domain/conversation';
import {detectLanguage} from '../../domain/language';
import {planReply, type ReplyPlan, type ReplyRefusal} from '../../services/inference/planReply';
import {contextMeasured} from '../slices/chatSlice';
import {type ChatNotice, noticeChanged} from '../slices/composerSlice';
import {phaseChanged} from '../slices/generationSlice';
import type {AppThunk} from '../types';
import {runWithModel} from './runWithModel';
import {searchWeb} from './searchWeb';
import {type ReplyJob, storeReplyEnd, storeReplyStart} from './storeReply';
import {getReplyEnding, type ReplyEnding, streamReply} from './streamReply';

function createRefusalNotice(
  {request, userMessage}: ReplyJob,
  {maxLength}: ReplyRefusal,
): ChatNotice {
  if (request.kind === 'regenerate' || request.kind === 'continue') {
    return {kind: 'promptTooLarge'};
  }
  return {kind: userMessage.rewriteAction ? 'rewriteTooLarge' : 'messageTooLarge', maxLength};
}

function createPlan(
  job: ReplyJob,
  searchResults: SearchResult[],
): AppThunk<Promise<ReplyPlan | ReplyRefusal | null>> {
  const {conversation, userMessage, reply, settings, target, signal} = job;
  return runWithModel(target, signal, session =>
    planReply(session, {
      conversation,
      userMessage,
      replyPrefix: reply.content,
      searchResults,
      settings,
    }),
  );
}

/** Searches when the job calls for it. Without results, resolves to the unchanged plan. */
function addSearchResults(job: ReplyJob, plan: ReplyPlan): AppThunk<Promise<ReplyPlan>> {
  return async dispatch => {
    const {conversation, userMessage, reply, signal} = job;
    if (!job.usesSearch || userMessage.rewriteAction !== null || reply.content !== '') {
      return plan;
    }
    dispatch(phaseChanged('searching'));
    const language = detectLanguage(userMessage.content, conversation.language);
    const outcome = await dispatch(searchWeb(userMessage.content, language, signal));
    dispatch(phaseChanged('reading'));
    if (outcome.status === 'failed') {
      dispatch(
        noticeChanged({
          conversationId: conversation.id,
          notice: {kind: 'searchFailed', failure: outcome.failure},
        }),
      );
    }
    const searchPlan =
      outcome.status === 'found' ? await dispatch(createPlan(job, outcome.results)) : null;
    return searchPlan?.status === 'ready' ? searchPlan : plan;
  };
}

/** The one path of every reply: count, store, search, stream and store again. */
export function generateReply(job: ReplyJob): AppThunk<Promise<void>> {
  return async dispatch => {
    const {reply, signal} = job;
    const conversationId = job.conversation.id;
    const initialPlan = await dispatch(createPlan(job, reply.sources));
    if (initialPlan?.status === 'promptTooLarge') {
      dispatch(noticeChanged({conversationId, notice: createRefusalNotice(job, initialPlan)}));
      return;
    }
    // Without a plan, the load failed or was stopped. Stop still stores a message shown as pending.
    const hasStoppedPendingMessage = signal.aborted && 'draft' in job.request;
    if (initialPlan === null && !hasStoppedPendingMessage) {
      return;
    }

    await dispatch(storeReplyStart(job));
    let plan = initialPlan;
    let ending: ReplyEnding | undefined;
    try {
      if (plan) {
        plan = await dispatch(addSearchResults(job, plan));
        if (plan.chatPrompt) {
          dispatch(contextMeasured({conversationId, usage: plan.chatPrompt.usage}));
        }
        ending = await dispatch(streamReply(job, reply, plan.completionRequest));
      }
    } finally {
      await dispatch(
        storeReplyEnd(job, ending ?? getReplyEnding(reply.content, null, signal), plan),
      );
    }
  };
}
