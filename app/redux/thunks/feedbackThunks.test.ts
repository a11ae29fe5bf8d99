import {waitFor} from '@testing-library/react-native';
import {FEEDBACK_PATH} from '../../../dev/standIn/addresses';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {createTestServices, restartServices, startTestStore} from '../../../test/testServices';
import {updateMessage} from '../../database/messageRepository';
import {feedbackSubmissions} from '../../database/schema/feedback';
import {feedbackEdited} from '../slices/onlineSlice';
import {deleteConversation} from './conversationThunks';
import {closeFeedback, openFeedback, sendFeedback} from './feedbackThunks';

const CONVERSATION_ID = 'chat';
const standIn = setUpStandIn();

async function openForm(seed = {}) {
  const context = await startTestStore({
    services: {...createTestServices(), addresses: standIn.addresses},
    conversations: [{id: CONVERSATION_ID, messages: ['Hej', 'Hej med dig'], ...seed}],
  });
  const {store, database} = context;
  await store.dispatch(openFeedback(CONVERSATION_ID));
  return {
    ...context,
    getForm: () => store.getState().online.feedbackForm,
    getToastKey: () => store.getState().toast.latest?.textKey,
    listSubmissions: async () => database.select().from(feedbackSubmissions),
    sendForm: () => store.dispatch(sendFeedback(CONVERSATION_ID)),
    reopenForm() {
      store.dispatch(closeFeedback());
      return store.dispatch(openFeedback(CONVERSATION_ID));
    },
  };
}

function failNextRequest() {
  return standIn.addFault({path: FEEDBACK_PATH, type: 'respond', statusCode: 500, count: 1});
}

async function startHangingSend() {
  const context = await openForm();
  await standIn.addFault({path: FEEDBACK_PATH, type: 'hang', count: 1});
  const sending = context.sendForm();
  await waitFor(async () => expect(await standIn.listRequests()).toHaveLength(1));
  function dropConnection() {
    context.connectivity.setConnected(false);
    return sending;
  }
  return {...context, sending, dropConnection};
}

test('sends the comment, the consent and every non-empty message, and nothing else', async () => {
  const {store, sendForm} = await openForm({
    messages: ['Hej', 'Hej med dig 🇩🇰', 'Tak', {content: '', status: 'stopped'}],
    summary: {content: 'A greeting', messageCount: 2},
  });
  store.dispatch(feedbackEdited({comment: 'Godt "svar"'}));
  store.dispatch(feedbackEdited({publishConsent: true}));

  await sendForm();

  const [request] = await standIn.listRequests();
  expect(request.body).toEqual({
    conversationId: CONVERSATION_ID,
    comment: 'Godt "svar"',
    publishConsent: true,
    messages: [
      {role: 'user', content: 'Hej'},
      {role: 'assistant', content: 'Hej med dig 🇩🇰'},
      {role: 'user', content: 'Tak'},
    ],
  });
});

test('sends the previewed text when a reply grows after the sheet opened', async () => {
  const {database, sendForm} = await openForm();
  await updateMessage(database, `${CONVERSATION_ID}-1`, {content: 'Hej med dig, Karen'});

  await sendForm();

  const [request] = await standIn.listRequests();
  expect(request.body.messages[1].content).toBe('Hej med dig');
});

test('stores the time and the consent of a sent submission', async () => {
  const {sendForm, listSubmissions} = await openForm();

  await sendForm();

  expect(await listSubmissions()).toMatchObject([
    {state: 'sent', sentAt: expect.any(Number), publishConsent: false},
  ]);
});

test('sends nothing through the client without a confirmation', async () => {
  const {store, getForm} = await openForm();

  await store.dispatch((_dispatch, _getState, {feedbackClient}) =>
    feedbackClient.postFeedback(getForm().payload),
  );

  expect(await standIn.listRequests()).toEqual([]);
});

test('sends once for two confirmations', async () => {
  const {sendForm} = await openForm();

  await Promise.all([sendForm(), sendForm()]);

  expect(await standIn.listRequests()).toHaveLength(1);
});

test('restores the comment but not the consent of a failed submission', async () => {
  const {store, sendForm, reopenForm, getForm} = await openForm();
  store.dispatch(feedbackEdited({comment: 'For kort'}));
  store.dispatch(feedbackEdited({publishConsent: true}));
  await failNextRequest();
  await sendForm();

  await reopenForm();

  expect(getForm()).toMatchObject({
    state: 'failed',
    payload: {comment: 'For kort', publishConsent: false},
  });
});

test('starts a new submission after a sent one', async () => {
  const {sendForm, reopenForm, listSubmissions} = await openForm();
  await sendForm();
  await reopenForm();

  await sendForm();

  expect(await listSubmissions()).toMatchObject([{state: 'sent'}, {state: 'sent'}]);
});

test('stores the comment when the app moves to the background', async () => {
  const {store, lifecycle, listSubmissions} = await openForm();
  store.dispatch(feedbackEdited({comment: 'For kort'}));

  lifecycle.setForeground(false);

  await waitFor(async () =>
    expect(await listSubmissions()).toMatchObject([{state: 'draft', comment: 'For kort'}]),
  );
});

test('sends nothing and names the cause when the disk is full', async () => {
  const {sqlDriver, sendForm, getToastKey} = await openForm();
  sqlDriver.isDiskFull = true;

  await sendForm();

  expect(await standIn.listRequests()).toEqual([]);
  expect(getToastKey()).toBe('common.diskFull');
});

test('shows a running submission when the sheet is opened again', async () => {
  const {reopenForm, getForm, dropConnection} = await startHangingSend();

  await reopenForm();

  expect(getForm().state).toBe('sending');
  await dropConnection();
});

test('reports a failure in a toast when the sheet is closed', async () => {
  const {store, getToastKey, dropConnection} = await startHangingSend();
  store.dispatch(closeFeedback());

  await dropConnection();

  expect(getToastKey()).toBe('feedback.failedToast');
});

test('aborts and removes a running submission when its chat is deleted', async () => {
  const {store, sending, listSubmissions} = await startHangingSend();
  store.dispatch(closeFeedback());

  await store.dispatch(deleteConversation(CONVERSATION_ID));
  await sending;

  expect(await listSubmissions()).toEqual([]);
});

test('marks a submission that a restart interrupted as failed, without sending it', async () => {
  const {services, listSubmissions, dropConnection} = await startHangingSend();
  expect(await listSubmissions()).toMatchObject([{state: 'sending'}]);

  const {database} = await startTestStore({services: restartServices(services)});
  dropConnection();

  await waitFor(async () =>
    expect(await database.select().from(feedbackSubmissions)).toMatchObject([{state: 'failed'}]),
  );
  expect(await standIn.listRequests()).toHaveLength(1);
});
