import {v4 as createUuid} from 'uuid';
import {
  failInterruptedSubmissions,
  findUnsentSubmission,
  listFeedbackMessages,
  updateSubmission,
  upsertSubmission,
} from '../../database/feedbackRepository';
import {
  canSendForm,
  createSubmission,
  type FeedbackForm,
  type FeedbackResult,
  isFormEditable,
} from '../../domain/feedback';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectFeedbackForm, selectIsFeedbackConfirmed} from '../selectors/onlineSelectors';
import {
  feedbackClosed,
  feedbackConfirmed,
  feedbackFinished,
  feedbackOpened,
} from '../slices/onlineSlice';
import {toastRequested} from '../slices/toastSlice';
import type {AppThunk} from '../types';
import {publishConversation} from './publishConversation';

export const failInterruptedFeedback = createAppAsyncThunk(
  'feedback/failInterrupted',
  async (_: void, {extra}) => {
    await failInterruptedSubmissions(extra.database);
  },
);

/** Copies the chat into the form, and restores an unsent comment but not an earlier consent. */
export const openFeedback = createAppAsyncThunk(
  'feedback/open',
  async (conversationId: string, {dispatch, getState, extra, signal}) => {
    const messages = await listFeedbackMessages(extra.database, conversationId);
    const submission = await findUnsentSubmission(extra.database, conversationId);
    if (signal.aborted) {
      return;
    }
    const isSending = selectIsFeedbackConfirmed(getState(), conversationId);
    const idleState = submission && submission.state !== 'draft' ? 'failed' : 'draft';
    const publishConsent = isSending && submission?.publishConsent === true;
    dispatch(
      feedbackOpened({
        submissionId: submission?.id ?? createUuid(),
        state: isSending ? 'sending' : idleState,
        payload: {conversationId, comment: submission?.comment ?? '', publishConsent, messages},
      }),
    );
  },
);

const storeForm = createAppAsyncThunk('feedback/store', async (form: FeedbackForm, {extra}) => {
  await upsertSubmission(extra.database, createSubmission(form));
});

export function saveFeedbackDraft(): AppThunk {
  return (dispatch, getState) => {
    const form = getState().online.feedbackForm;
    if (form && isFormEditable(form)) {
      dispatch(storeForm(form));
    }
  };
}

export function closeFeedback(): AppThunk {
  return dispatch => {
    dispatch(saveFeedbackDraft());
    dispatch(feedbackClosed());
  };
}

function reportResult(conversationId: string, result: FeedbackResult): AppThunk {
  return (dispatch, getState) => {
    const isSheetOpen = selectFeedbackForm(getState(), conversationId) !== null;
    const isConversationDeleted = !selectIsFeedbackConfirmed(getState(), conversationId);
    dispatch(feedbackFinished({conversationId, result}));
    if (result === 'sent') {
      dispatch(toastRequested({textKey: 'feedback.sentToast', tone: 'success'}));
    } else if (!isSheetOpen && !isConversationDeleted) {
      dispatch(toastRequested({textKey: 'feedback.failedToast', tone: 'error'}));
    }
  };
}

/** Sends the open form. Only the confirmation dialog dispatches it; a second call does nothing. */
export const sendFeedback = createAppAsyncThunk(
  'feedback/send',
  async (conversationId: string, {dispatch, getState, extra: {database, feedbackClient}}) => {
    const form = selectFeedbackForm(getState(), conversationId);
    if (!feedbackClient || !form || !canSendForm(form)) {
      return;
    }
    dispatch(feedbackConfirmed(conversationId));
    let result: FeedbackResult = 'failed';
    try {
      await upsertSubmission(database, {...createSubmission(form), state: 'sending'});
      result = await feedbackClient.postFeedback(form.payload);
      const sentAt = result === 'sent' ? Date.now() : null;
      await updateSubmission(database, form.submissionId, {state: result, sentAt});
    } finally {
      dispatch(reportResult(conversationId, result));
    }
    await dispatch(publishConversation(conversationId));
  },
);
