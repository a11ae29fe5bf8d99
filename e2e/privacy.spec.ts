import {expect, openFreshInstall, queryDatabase, test} from './fixtures';
import {getStandIn} from './standIn';

// Each list holds the names of the controls that open a screen and then leave it.
const CHAT_TOUR = [
  ['Chat menu', 'Rename', 'Cancel'],
  ['Chat menu', 'Summarise', 'Close'],
  ['Chat menu', 'Share feedback', 'Send', 'Cancel', 'Close'],
  ['Chat menu', 'Delete', 'Cancel'],
];
const SETTINGS_TOUR = [
  ['Models', /^Demo model/, 'Back', 'Discover', 'Back'],
  ['Generation', 'Back'],
  ['Network activity', 'Back'],
  ['Language', 'Close'],
  ['Back up and restore', 'Back'],
  ['About Passiar', 'Open-source licences', 'llama.cpp', 'Back', 'Back', 'Back'],
  ['Reset to defaults', 'Cancel'],
];

test('a tour of every screen under the default settings makes no request', async ({page}) => {
  const requestOrigins = new Set<string>();
  page.on('request', request => requestOrigins.add(new URL(request.url()).origin));
  await openFreshInstall(page);
  await page.getByRole('button', {name: 'New chat'}).click();
  await page.getByRole('textbox', {name: 'Message'}).fill('Hej');
  await page.getByRole('button', {name: 'Send'}).click();
  await expect(page.getByRole('button', {name: 'Regenerate'})).toBeVisible();

  for (const name of [...CHAT_TOUR.flat(), 'Back', 'Settings', ...SETTINGS_TOUR.flat()]) {
    const options = {name, exact: true};
    await page.getByRole('button', options).or(page.getByRole('tab', options)).click();
  }

  const standIn = await getStandIn(page);
  expect(await standIn.listRequests()).toEqual([]);
  expect([...requestOrigins]).toEqual([new URL(page.url()).origin]);
  expect(await queryDatabase(page, 'SELECT * FROM networkActivity')).toEqual([]);
});
