import {readFileSync} from 'node:fs';
import {Share} from 'react-native';
import {fileShareModule} from '../../test/native/androidModules';
import {disk, resetFs} from '../../test/native/reactNativeFs';
import {shareText} from './share.android';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));

const LONG_TEXT = 'æ'.repeat(50_001);

beforeEach(resetFs);

test('shares a short text in the intent', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await shareText('Hej');

  expect(share).toHaveBeenCalledWith({message: 'Hej'});
});

test('shares the whole of a long text as a file', async () => {
  await shareText(LONG_TEXT);

  const [path] = fileShareModule.shareFile.mock.lastCall;
  expect(String(disk.files.get(path))).toBe(LONG_TEXT);
});

test('writes the file in the directory that the FileProvider exposes', async () => {
  const xml = readFileSync('android/app/src/main/res/xml/file_provider_paths.xml', 'utf8');
  const [, exposedDirectory] = xml.match(/<files-path .* path="(.+)"/);

  await shareText(LONG_TEXT);

  const [path] = fileShareModule.shareFile.mock.lastCall;
  expect(path).toContain(`/documents/${exposedDirectory}`);
});

test('uses a new file for each long text', async () => {
  await shareText(LONG_TEXT);

  await shareText(LONG_TEXT);

  expect(disk.files.size).toBe(2);
});
