import {screen} from '@testing-library/react-native';
import {createBackup, offerFile} from '../../../test/backups';
import {renderApp} from '../../../test/renderApp';
import type {ConversationSeed} from '../../../test/seedData';

const TRIP = {id: 'trip', title: 'Ferry times', messages: ['When?', 'At 9.']};
const POEM = {id: 'poem', title: 'A poem', messages: ['Hi']};

const findButton = (name: string) => screen.findByRole('button', {name});

function renderBackup(conversations: ConversationSeed[]) {
  return renderApp({conversations, routes: [{name: 'Backup'}]});
}

test('reports a saved backup', async () => {
  const {user} = await renderBackup([TRIP, POEM]);

  await user.press(await findButton('Save a backup'));

  expect(await screen.findByText(/The file holds 2 chats/)).toBeOnTheScreen();
});

test('cannot save a backup without chats', async () => {
  await renderBackup([]);

  await screen.findByText('You have no chats to save yet');

  expect(await findButton('Save a backup')).toBeDisabled();
});

test('reports what a restore did', async () => {
  const backup = await createBackup([TRIP, POEM]);
  const app = await renderBackup([TRIP]);
  offerFile(app, backup);

  await app.user.press(await findButton('Restore from a backup'));

  expect(await screen.findByText('1 chat was added.')).toBeOnTheScreen();
  expect(screen.getByText('1 chat was already here.')).toBeOnTheScreen();
});

test('names the cause when a file is refused', async () => {
  const app = await renderBackup([]);
  offerFile(app, 'Shopping list');

  await app.user.press(await findButton('Restore from a backup'));

  expect(await screen.findByText(/not a Passiar backup/)).toBeOnTheScreen();
});
