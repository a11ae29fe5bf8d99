import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../App';
import {renderApp} from '../../test/renderApp';
import {createTestContext} from '../../test/testServices';

test('shows an error screen when the database cannot be opened', async () => {
  const {services} = await createTestContext({});
  services.sqlDriver.openError = new Error('SQLITE_CANTOPEN');

  render(<App services={services} />);

  expect(await screen.findByText('Your chats could not be opened')).toBeOnTheScreen();
});

test('shows the stored conversations after a retry opens the database', async () => {
  const {services} = await createTestContext({
    conversations: [{title: 'Havet', messages: ['Hej']}],
  });
  services.sqlDriver.openError = new Error('SQLITE_CANTOPEN');
  render(<App services={services} />);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  services.sqlDriver.openError = null;

  await userEvent.press(retryButton);

  expect(await screen.findByText('Havet')).toBeOnTheScreen();
});

test('asks for an update when the database has a newer format version', async () => {
  const {services} = await createTestContext({});
  services.sqlDriver.connection.exec('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText('Update Passiar')).toBeOnTheScreen();
});

test('shows an error screen when a screen throws while rendering', async () => {
  const {services} = await createTestContext({
    conversations: [{id: 'chat', messages: ['Hej', 'Hej']}],
  });
  services.sqlDriver.connection.exec("UPDATE messages SET sources = 'null'");
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({services, routes: [{name: 'Chat', params: {conversationId: 'chat'}}]});

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
