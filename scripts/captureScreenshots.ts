import {type Browser, chromium} from '@playwright/test';
import {parseArgs} from 'node:util';
import {startPreviewServer} from '../dev/server/previewServer';
import {auditControls} from './auditControls';
import {getLaunchOptions} from './chromium';
import {collectPageProblems, openPreview} from './previewPage';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_WAIT_MS = 500;

const PHONE = {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}};
const TABLET = {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}};

const VARIANTS = [
  {name: 'light-en', ...PHONE, colorScheme: 'light', query: {language: 'en'}},
  {name: 'light-da', ...PHONE, colorScheme: 'light', query: {language: 'da'}},
  {name: 'dark-en', ...PHONE, colorScheme: 'dark', query: {language: 'en'}},
  {name: 'dark-da', ...PHONE, colorScheme: 'dark', query: {language: 'da'}},
  {name: 'small-da', ...SMALL_PHONE, colorScheme: 'light', query: {language: 'da', textSize: '24'}},
  {
    name: 'scaled-da',
    ...SMALL_PHONE,
    colorScheme: 'light',
    query: {language: 'da', textSize: '24', fontScale: '2'},
  },
  {name: 'tablet-en', ...TABLET, colorScheme: 'light', query: {language: 'en'}},
] as const;

type Variant = (typeof VARIANTS)[number];

async function listScenarioNames(browser: Browser, baseURL: string): Promise<string[]> {
  const page = await browser.newPage({baseURL});
  await openPreview(page, {});
  const options = page.locator('#controls option:not([value=""])');
  await options.first().waitFor({state: 'attached'});
  const names = await options.allTextContents();
  await page.close();
  return names;
}

/** Reuses one page, whose compiled scripts make each later scenario load faster. */
async function captureVariant(
  browser: Browser,
  baseURL: string,
  scenarios: string[],
  variant: Variant,
): Promise<void> {
  const {viewport, insets, colorScheme, query} = variant;
  const page = await browser.newPage({baseURL, viewport, colorScheme, deviceScaleFactor: 2});
  const problems = collectPageProblems(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  for (const scenario of scenarios) {
    const path = `${OUTPUT_DIRECTORY}/${scenario}.${variant.name}.png`;
    await openPreview(page, {scenario, ...query}).catch(error => problems.push(String(error)));
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({path});
    for (const problem of [...problems.splice(0), ...(await auditControls(page))]) {
      console.error(`${path}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

/** --scenario and --variant are regular expressions that select a subset. */
async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {scenario: {type: 'string', default: ''}, variant: {type: 'string', default: ''}},
  });
  const server = await startPreviewServer({port: 0, isProduction: true});
  const browser = await chromium.launch(getLaunchOptions());
  const scenarios = (await listScenarioNames(browser, server.url)).filter(name =>
    name.match(values.scenario),
  );
  const variants = VARIANTS.filter(({name}) => name.match(values.variant));
  await Promise.all(
    variants.map(variant => captureVariant(browser, server.url, scenarios, variant)),
  );
  console.log(`Wrote ${scenarios.length * variants.length} screenshots to ${OUTPUT_DIRECTORY}`);
  await browser.close();
  server.close();
}

void main();
