import {writeFile} from 'node:fs/promises';
import {startPreviewServer} from '../dev/server/previewServer';
import {BENCHMARK_SHAPE, buildGguf} from '../test/gguf/buildGguf';
import {expect, openFreshInstall, queryDatabase, test} from './fixtures';

const REPLY_QUERY = "SELECT content, status FROM messages WHERE role = 'assistant'";

// The time includes a production build of the preview.
test.slow();

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  baseURL: async ({}, runTest, testInfo) => {
    const modelPath = testInfo.outputPath('generated.gguf');
    await writeFile(modelPath, buildGguf({shape: BENCHMARK_SHAPE}));
    // A second development server would share Vite's dependency cache with the first.
    const server = await startPreviewServer({port: 0, isProduction: true, modelPath});
    await runTest(server.url);
    server.close();
  },
});

test('a reply from llama.cpp streams, stops, and is intact after a restart', async ({page}) => {
  const reply = page
    .getByText(/^A( [a-zæøå]+){3}/)
    .filter({visible: true})
    .last();
  await openFreshInstall(page);
  await page.getByRole('button', {name: 'New chat'}).click();
  await page.getByRole('textbox', {name: 'Message'}).fill('Skriv et digt om havet');
  await page.getByRole('button', {name: 'Send'}).click();
  await expect(reply).toBeVisible();
  await page.getByRole('button', {name: 'Stop'}).click();
  await expect.poll(() => queryDatabase(page, REPLY_QUERY)).toMatchObject([{status: 'stopped'}]);
  const [{content}] = await queryDatabase(page, REPLY_QUERY);

  await page.reload();

  await page.getByRole('button', {name: /^Skriv et digt om havet/}).click();
  await expect(reply).toContainText(content);
});
