import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../App';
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
