import {auditControls} from '../scripts/auditControls';
import {openPreview} from '../scripts/previewPage';
import {expect, test} from './fixtures';

const SCENARIOS = [
  'about-welcome',
  'list-rename',
  'chat-search-key-rejected',
  'chat-rewrite-too-large',
  'summary-finished',
  'settings-top',
];

test.use({viewport: {width: 320, height: 568}});

for (const scenario of SCENARIOS) {
  test(`${scenario} clips no control at 320 pt with 24 pt Danish text and font scale 2`, async ({
    page,
  }) => {
    await openPreview(page, {scenario, language: 'da', textSize: '24', fontScale: '2'});

    await expect.poll(() => auditControls(page)).toEqual([]);
  });
}
