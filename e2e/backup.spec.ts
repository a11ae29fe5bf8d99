import type {Page} from '@playwright/test';
import {expect, openFreshInstall, openScenario, queryDatabase, test} from './fixtures';

const MESSAGES_QUERY = 'SELECT id, conversationId, role, content FROM messages ORDER BY id';

async function restoreFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Restore from a backup'}).click();
  await (await fileChooser).setFiles(path);
}

test('a saved backup restores on a fresh install, and adds nothing twice', async ({page}) => {
  await openScenario(page, 'backup-start');
  const expectedMessages = await queryDatabase(page, MESSAGES_QUERY);
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Save a backup'}).click();
  const path = await (await download).path();

  await openFreshInstall(page);
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Back up and restore'}).click();
  await restoreFile(page, path);
  await expect(page.getByText('6 chats were added.')).toBeVisible();
  await restoreFile(page, path);
  await expect(page.getByText('6 chats were already here.')).toBeVisible();

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(page.getByRole('button', {name: 'A weekend on Bornholm'})).toBeVisible();
  expect(await queryDatabase(page, MESSAGES_QUERY)).toEqual(expectedMessages);
});

test('a truncated backup is refused with its cause', async ({page}) => {
  await openScenario(page, 'backup-truncated-file');

  await expect(page.getByText('The backup is incomplete')).toBeVisible();
});
