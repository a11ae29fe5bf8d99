import type {Page} from '@playwright/test';
import {connectStandIn, type StandInClient} from '../dev/standIn/standInClient';

/** Controls the stand-in session of an open page. */
export async function getStandIn(page: Page): Promise<StandInClient> {
  return connectStandIn(await page.evaluate(() => window.preview.services.addresses));
}
