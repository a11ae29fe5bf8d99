import {act, screen, waitFor, within} from '@testing-library/react-native';
import {FEEDBACK_PATH} from '../../../dev/standIn/addresses';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {renderApp} from '../../../test/renderApp';
import {createTestServices} from '../../../test/testServices';
import {feedbackSubmissions} from '../../database/schema/feedback';

const standIn = setUpStandIn();

async function renderSheet({messages = ['Hej', 'Hej med dig'], addresses} = {}) {
  const app = await renderApp({
    services: {...createTestServices(), addresses: {...standIn.addresses, ...addresses}},
    conversations: [{id: 'chat', messages}],
    routes: [{name: 'Feedback', params: {conversationId: 'chat'}}],
  });
  await screen.findByRole('button', {name: /^(Send|Back to the chat)$/});
  return app;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

test('previews the messages that will be sent', async () => {
  await renderSheet();

  const preview = within(screen.getByLabelText('Messages to send'));
  expect(screen.getByText('These 2 messages will leave your phone.')).toBeOnTheScreen();
  expect(await preview.findByText('Hej')).toBeOnTheScreen();
  expect(await preview.findByText('Hej med dig')).toBeOnTheScreen();
});

test('renders only the visible part of a chat with 2,000 messages', async () => {
  await renderSheet({messages: Array.from({length: 2000}, (_, index) => `Message ${index}`)});

  const preview = within(screen.getByLabelText('Messages to send'));
  expect(screen.getByText('These 2,000 messages will leave your phone.')).toBeOnTheScreen();
  expect((await preview.findAllByText(/^Message \d+$/)).length).toBeLessThan(50);
});

test('repeats the consent in the confirmation', async () => {
  const {user} = await renderSheet();
  await user.press(screen.getByRole('checkbox', {name: 'Allow publication under CC BY 4.0'}));

  await pressButton(user, 'Send');

  expect(await screen.findByText(/You allow publication under CC BY 4.0/)).toBeOnTheScreen();
});

test('keeps the comment after a failure', async () => {
  await standIn.addFault({path: FEEDBACK_PATH, type: 'drop'});
  const {user} = await renderSheet();
  await user.paste(screen.getByLabelText('Comment'), 'Too short');

  await pressButton(user, 'Send');
  await pressButton(user, 'Send now');

  expect(await screen.findByText('Could not send')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Too short');
});

test('marks the chat as sent after a confirmed retry', async () => {
  await standIn.addFault({path: FEEDBACK_PATH, type: 'respond', statusCode: 500, count: 1});
  const {user} = await renderSheet();
  await pressButton(user, 'Send');
  await pressButton(user, 'Send now');

  await pressButton(user, 'Retry');
  await pressButton(user, 'Send now');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  // The toast's animation could otherwise end outside act(), before the automatic cleanup.
  screen.unmount();
});

test('stores the comment when the sheet is closed', async () => {
  const {user, database} = await renderSheet();
  await user.paste(screen.getByLabelText('Comment'), 'Too short');

  await pressButton(user, 'Close');

  await waitFor(async () =>
    expect(await database.select().from(feedbackSubmissions)).toMatchObject([
      {state: 'draft', comment: 'Too short'},
    ]),
  );
});

test('explains why a comment above the limit cannot be sent', async () => {
  const {user} = await renderSheet();

  await user.paste(screen.getByLabelText('Comment'), 'x'.repeat(4001));

  expect(screen.getByText(/has 4,001 characters. Shorten it to 4,000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('explains why nothing can be sent offline', async () => {
  const {connectivity} = await renderSheet();

  await act(async () => connectivity.setConnected(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test.each([
  ['an empty chat', {messages: []}, 'Nothing to share yet'],
  ['a build without feedbackUrl', {addresses: {feedbackUrl: null}}, 'Feedback is not available'],
])('shows an explanation instead of the form for %s', async (_condition, options, title) => {
  await renderSheet(options);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();
});
