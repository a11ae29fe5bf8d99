import type {Page} from '@playwright/test';
import {FEEDBACK_PATH} from '../dev/standIn/addresses';
import {expect, openFreshInstall, queryDatabase, test} from './fixtures';
import {getStandIn} from './standIn';

async function requestConfirmation(page: Page) {
  await openFreshInstall(page);
  await page.getByRole('button', {name: 'New chat'}).click();
  await page.getByRole('textbox', {name: 'Message'}).fill('Hej');
  await page.getByRole('button', {name: 'Send'}).click();
  await expect(page.getByRole('button', {name: 'Regenerate'})).toBeVisible();
  await page.getByRole('button', {name: 'Chat menu'}).click();
  await page.getByRole('button', {name: 'Share feedback'}).click();
  const sheet = page.getByRole('dialog', {name: 'Share feedback'});
  await sheet.getByRole('textbox', {name: 'Comment'}).fill('Et godt svar');
  await sheet.getByRole('button', {name: 'Send'}).click();
  return getStandIn(page);
}

test('acceptance 9: cancelling the confirmation sends nothing and keeps the draft', async ({
  page,
}) => {
  const standIn = await requestConfirmation(page);

  await page.getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByRole('textbox', {name: 'Comment'})).toHaveValue('Et godt svar');
  expect(await queryDatabase(page, 'SELECT state, sentAt FROM feedbackSubmissions')).toEqual([
    {state: 'draft', sentAt: null},
  ]);
  expect(await standIn.listRequests()).toEqual([]);
});

test('acceptance 10: feedback with the consent box unchecked has publishConsent false', async ({
  page,
}) => {
  const standIn = await requestConfirmation(page);

  await page.getByRole('button', {name: 'Send now'}).click();

  await expect(page.getByText('Feedback sent. Thank you!')).toBeVisible();
  const messages = await queryDatabase(
    page,
    'SELECT role, content FROM messages ORDER BY sequence',
  );
  expect(await standIn.listRequests()).toMatchObject([
    {path: FEEDBACK_PATH, body: {comment: 'Et godt svar', publishConsent: false, messages}},
  ]);
});

test('a double tap on the confirmation sends once, and the list shows Sent', async ({page}) => {
  const standIn = await requestConfirmation(page);

  await page.getByRole('button', {name: 'Send now'}).dblclick();

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  expect(await standIn.listRequests()).toHaveLength(1);
});
