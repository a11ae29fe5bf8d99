import {CONTEXT_SIZES} from '../app/domain/settings';
import {expect, openFreshInstall, test} from './fixtures';

async function dragSlider(page, slider, fraction) {
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, {steps: 5});
  await page.mouse.up();
}

test('acceptance 3: a context size of 8192 is labelled experimental and survives a restart', async ({
  page,
}) => {
  const slider = page.getByRole('slider', {name: 'Context size'});
  const experimentalLabel = page.getByText('experimental', {exact: true});
  await openFreshInstall(page);
  await page.getByRole('button', {name: 'Settings'}).click();
  await expect(slider).toHaveAttribute('aria-valuetext', '4,096');
  await expect(experimentalLabel).toBeHidden();

  await dragSlider(page, slider, CONTEXT_SIZES.indexOf(8192) / (CONTEXT_SIZES.length - 1));
  await expect(experimentalLabel).toBeVisible();
  await page.reload();
  await page.getByRole('button', {name: 'Settings'}).click();

  await expect(slider).toHaveAttribute('aria-valuetext', '8,192');
  await expect(experimentalLabel).toBeVisible();
});
