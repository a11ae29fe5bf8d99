import type {Locator, Page} from '@playwright/test';
import {expect, openScenario, queryDatabase, test} from './fixtures';

const TITLE = 'Mail about the radiator';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** A negative distance swipes to the left. */
async function swipeRow(page: Page, title: string, distance: number) {
  const row = getButton(page, title);
  await row.hover();
  const {x, y, width, height} = await row.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: 8});
  await page.mouse.up();
}

async function scrollToRow(page: Page, title: string) {
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, title)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [100]});
}

test('acceptance 11: a deleted conversation leaves the list and the storage', async ({page}) => {
  const messagesQuery = "SELECT id FROM messages WHERE conversationId = 'radiator'";
  await openScenario(page, 'list-chats');
  expect(await queryDatabase(page, messagesQuery)).toHaveLength(2);

  await swipeRow(page, TITLE, -170);
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(TITLE)).toBeHidden();
  expect(await queryDatabase(page, messagesQuery)).toEqual([]);
});

test('renames a chat after a swipe', async ({page}) => {
  await openScenario(page, 'list-chats');

  await swipeRow(page, TITLE, -170);
  await getButton(page, 'Rename').click();
  await page.getByLabel('Chat name').fill('Cold living room');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Cold living room')).toBeVisible();
});

test('pins a chat after a swipe, and unpins it from its menu', async ({page}) => {
  await openScenario(page, 'list-chats');

  await swipeRow(page, TITLE, 120);
  await getButton(page, 'Pin').click();
  await expect(page.getByRole('heading', {name: 'Pinned'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Pin|Unpin)$/})).toBeHidden();

  await getButton(page, TITLE).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Unpin').click();
  await expect(page.getByText('Pinned')).toBeHidden();
});

test('closes an open row when another one is swiped', async ({page}) => {
  await openScenario(page, 'list-chats');
  await swipeRow(page, TITLE, -170);
  await expect(getButton(page, 'Delete')).toBeVisible();

  await swipeRow(page, 'Lie or lay?', 120);

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('scrolls through all pages without reusing an open row', async ({page}) => {
  await openScenario(page, 'list-long-history');
  await swipeRow(page, 'Diary, day 100', -170);
  await expect(getButton(page, 'Delete')).toBeVisible();

  await scrollToRow(page, 'Diary, day 1');

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('a search for "ærø" opens a chat at an old, summarised message', async ({page}) => {
  await openScenario(page, 'list-long-history');

  await page.getByLabel('Search chats').pressSequentially('ærø');
  await page.getByRole('button', {name: /ferry to Ærø/}).click();

  await expect(page.getByLabel('Message', {exact: true})).toBeVisible();
  await expect(page.getByText('We took the ferry to Ærø.', {exact: true})).toBeInViewport();
});

test('shows which chat is writing a reply', async ({page}) => {
  await openScenario(page, 'list-writing');

  await expect(getButton(page, TITLE)).toContainText('Writing a reply…');
});

test('scrolls through all results of a search', async ({page}) => {
  await openScenario(page, 'list-long-history');
  await page.getByLabel('Search chats').fill('diary');
  await page.getByRole('heading', {name: 'Titles'}).hover();

  await scrollToRow(page, 'Diary, day 1');

  await expect(getButton(page, 'Diary, day 2')).toBeInViewport();
});
