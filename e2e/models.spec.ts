import type {Page} from '@playwright/test';
import {MIN_RANGE_BYTES} from '../app/domain/models/download';
import {listRangeOffsets, setDownloadSpeed} from '../dev/standIn/models/downloadControl';
import {getModelFiles} from '../dev/standIn/models/modelFiles';
import {buildGguf} from '../test/gguf/buildGguf';
import {expect, openFreshInstall, queryDatabase, test} from './fixtures';
import {getStandIn} from './standIn';

async function openModels(page: Page) {
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Models'}).click();
}

/** Resolves when part of the file is on disk and the server withholds the rest. */
async function startStalledDownload(page: Page) {
  await openFreshInstall(page);
  const standIn = await getStandIn(page);
  await setDownloadSpeed(standIn, Infinity);
  await standIn.addFault({path: '/storage/', type: 'hang', atByte: MIN_RANGE_BYTES + 10, count: 1});
  await openModels(page);
  await page.getByRole('tab', {name: 'Discover'}).click();
  await page.getByRole('button', {name: 'Turn on model discovery'}).click();
  await page.getByRole('button', {name: 'demo-model-q5_k_m'}).click();
  await page.getByRole('button', {name: 'Download', exact: true}).click();
  await expect.poll(() => listRangeOffsets(standIn)).toEqual([0, MIN_RANGE_BYTES]);
  return standIn;
}

function hashModelFiles(page: Page) {
  return page.evaluate(() => {
    const {fileSystem} = window.preview.services;
    return Promise.all(
      fileSystem.listFilePaths('models').map(path => fileSystem.computeSha256(path)),
    );
  });
}

test('acceptance 2: a fresh install has no conversations and an active bundled model', async ({
  page,
}) => {
  await openFreshInstall(page);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await openModels(page);

  await expect(page.getByRole('button', {name: /^Demo model, Active, .*Included$/})).toBeVisible();
});

test('acceptance 6: with discovery off, Discover explains itself and makes no request', async ({
  page,
}) => {
  await openFreshInstall(page);
  await openModels(page);

  await page.getByRole('tab', {name: 'Discover'}).click();

  await expect(page.getByText('Model discovery is off')).toBeVisible();
  expect(await (await getStandIn(page)).listRequests()).toEqual([]);
});

test('acceptance 7: a download pauses without a network, resumes with it and is installed', async ({
  page,
  context,
}) => {
  const standIn = await startStalledDownload(page);

  await context.setOffline(true);
  await expect(page.getByText('Paused', {exact: true})).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('button', {name: 'Set active', exact: true})).toBeVisible();
  expect(await queryDatabase(page, "SELECT state FROM models WHERE source = 'hub'")).toEqual([
    {state: 'installed'},
  ]);
  expect((await listRangeOffsets(standIn))[2]).toBe(MIN_RANGE_BYTES);
  expect(await hashModelFiles(page)).toEqual([(await getModelFiles()).q5.sha256]);
});

test('a download resumes by byte range after a restart', async ({page}) => {
  const standIn = await startStalledDownload(page);

  await page.reload();

  await openModels(page);
  await expect(page.getByRole('button', {name: 'Set active: demo-model-q5_k_m'})).toBeVisible();
  expect((await listRangeOffsets(standIn))[2]).toBe(MIN_RANGE_BYTES);
  expect(await hashModelFiles(page)).toEqual([(await getModelFiles()).q5.sha256]);
});

test('an imported model can be set active and deleted', async ({page}) => {
  await openFreshInstall(page);
  await openModels(page);
  const buffer = Buffer.from(buildGguf({name: 'My model', architecture: 'hrm_text'}));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Import a GGUF file'}).click();
  await (
    await fileChooser
  ).setFiles({name: 'mine.gguf', mimeType: 'application/octet-stream', buffer});
  await page.getByRole('button', {name: 'Set active: My model'}).click();
  await page.getByRole('button', {name: 'My model, Active'}).click();

  await page.getByRole('button', {name: 'Delete'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();

  await expect(page.getByRole('button', {name: 'Demo model, Active'})).toBeVisible();
  await expect.poll(() => hashModelFiles(page)).toEqual([]);
});

test('acceptance 12: the bundled model offers no Delete action', async ({page}) => {
  await openFreshInstall(page);
  await openModels(page);

  await page.getByRole('button', {name: 'Demo model, Active'}).click();

  await expect(page.getByText('demo-model-q4_k_m.gguf')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(0);
});
