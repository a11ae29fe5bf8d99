import {test as baseTest, expect, type Page} from '@playwright/test';
import {collectPageProblems, openPreview} from '../scripts/previewPage';

export {expect};

/** Fails a test whose page throws, or logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const problems = collectPageProblems(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens a fresh installation, whose data survives page.reload(), and passes the welcome screen. */
export async function openFreshInstall(page: Page): Promise<void> {
  await openPreview(page, {});
  await page.getByRole('button', {name: 'Get started'}).click();
}

export async function openScenario(page: Page, scenario: string): Promise<void> {
  await openPreview(page, {scenario});
}

export function queryDatabase(page: Page, sql: string): Promise<Record<string, unknown>[]> {
  return page.evaluate(
    query => window.preview.services.sqlDriver.connection.selectObjects(query),
    sql,
  );
}
