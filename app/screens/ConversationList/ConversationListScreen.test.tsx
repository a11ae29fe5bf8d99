import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';
import {BackHandler, Platform} from 'react-native';
import {renderApp} from '../../../test/renderApp';
import {failStatements, LIST_QUERY_FRAGMENT, SEARCH_QUERY_FRAGMENT} from '../../../test/sqlFaults';
import {createTestContext, createTestServices} from '../../../test/testServices';
import {feedbackSubmissions} from '../../database/schema/feedback';

const TRIP = {id: 'trip', title: 'Ferry times', messages: ['When?', 'The **Ærø** ferry is at 9.']};
const POEM = {
  id: 'poem',
  title: 'A poem',
  updatedAt: subDays(Date.now(), 3).getTime(),
  messages: ['Hi'],
};

const findButton = (name: string | RegExp) => screen.findByRole('button', {name});

async function renderList() {
  const app = await renderApp({conversations: [TRIP, POEM]});
  await findButton(TRIP.title);
  return app;
}

async function performRowAction(title: string, actionName: string) {
  fireEvent(await findButton(title), 'accessibilityAction', {nativeEvent: {actionName}});
}

function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('offers a new chat when there are no conversations', async () => {
  await renderApp();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(await findButton('New chat')).toBeOnTheScreen();
});

test('shows the newest message as plain text, and the name of the model', async () => {
  await renderList();

  expect(await findButton(TRIP.title)).toHaveTextContent(/The Ærø ferry is at 9\.Demo model/);
});

test('shows the Sent badge only for feedback that was sent', async () => {
  const {services, database} = await createTestContext({conversations: [TRIP, POEM]});
  const fields = {comment: '', publishConsent: false};
  await database.insert(feedbackSubmissions).values([
    {...fields, id: 'first', conversationId: 'trip', state: 'sent'},
    {...fields, id: 'second', conversationId: 'poem', state: 'failed'},
  ]);

  await renderApp({services});

  expect(await findButton(TRIP.title)).toHaveTextContent(/Sent/);
  expect(await findButton(POEM.title)).not.toHaveTextContent(/Sent/);
});

test('groups the chats by date', async () => {
  await renderList();

  expect(listHeadings()).toEqual(['Chats', 'Today', 'Previous 7 days']);
});

test('loads the list again after a failure', async () => {
  const services = createTestServices();
  const removeFault = failStatements(services.sqlDriver, LIST_QUERY_FRAGMENT);
  const {user} = await renderApp({services, conversations: [TRIP]});
  const retryButton = await findButton('Retry');
  removeFault();

  await user.press(retryButton);

  expect(await findButton(TRIP.title)).toBeOnTheScreen();
});

test('pins a chat from its menu', async () => {
  const {user} = await renderList();
  await user.longPress(await findButton(POEM.title));

  await user.press(await findButton('Pin'));

  expect(await screen.findByRole('heading', {name: 'Pinned'})).toBeOnTheScreen();
});

describe('renaming through the accessibility action', () => {
  async function enterTitle(title: string) {
    const app = await renderList();
    await performRowAction(POEM.title, 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Chat name'), title);
    return app;
  }

  test('shows the new title', async () => {
    const {user} = await enterTitle('  The sea ');

    await user.press(await findButton('Save'));

    expect(await findButton('The sea')).toBeOnTheScreen();
  });

  test('refuses a blank title', async () => {
    await enterTitle('   ');

    expect(await findButton('Save')).toBeDisabled();
  });

  test('explains the length limit', async () => {
    await enterTitle('a'.repeat(121));

    expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
  });

  test('keeps the typed title when the disk is full', async () => {
    const {user, sqlDriver} = await enterTitle('The sea');
    sqlDriver.isDiskFull = true;

    await user.press(await findButton('Save'));

    expect(await screen.findByText(/the phone is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat name')).toHaveDisplayValue('The sea');
  });
});

describe('deleting through the accessibility action', () => {
  test('removes the chat after the confirmation', async () => {
    const {user} = await renderList();
    await performRowAction(POEM.title, 'Delete');

    await user.press(await findButton('Delete'));

    await waitFor(() => expect(listHeadings()).toEqual(['Chats', 'Today']));
  });

  test('keeps the chat after Cancel', async () => {
    const {user} = await renderList();
    await performRowAction(POEM.title, 'Delete');

    await user.press(await findButton('Cancel'));

    expect(await findButton(POEM.title)).toBeOnTheScreen();
  });
});

describe('searching', () => {
  test('shows a snippet of each matching message', async () => {
    const {user} = await renderList();

    await user.type(screen.getByLabelText('Search chats'), 'ærø');

    expect(await findButton('Ferry times, The Ærø ferry is at 9.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: POEM.title})).not.toBeOnTheScreen();
  });

  test('returns from the no-results state to all chats', async () => {
    const {user} = await renderList();
    await user.paste(screen.getByLabelText('Search chats'), 'Skagen');

    await user.press(await findButton('Show all chats'));

    expect(await findButton(POEM.title)).toBeOnTheScreen();
  });

  test('is cleared by the back button only on Android', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const {user} = await renderList();
    await user.paste(screen.getByLabelText('Search chats'), 'Skagen');
    await screen.findByText('No results');

    // BackHandler calls the newest listener first.
    await act(async () =>
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0}),
    );

    const expectedText = Platform.select({android: '', default: 'Skagen'});
    expect(screen.getByLabelText('Search chats')).toHaveDisplayValue(expectedText);
  });

  test('can be retried after a failure', async () => {
    const {user, sqlDriver} = await renderList();
    const removeFault = failStatements(sqlDriver, SEARCH_QUERY_FRAGMENT);
    await user.paste(screen.getByLabelText('Search chats'), 'ærø');
    const retryButton = await findButton('Retry');
    removeFault();

    await user.press(retryButton);

    expect(await findButton(/The Ærø ferry/)).toBeOnTheScreen();
  });
});
