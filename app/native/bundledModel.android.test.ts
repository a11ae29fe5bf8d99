import {installModelResources} from '../../test/native/modelResources';
import {disk, resetFs} from '../../test/native/reactNativeFs';
import {InsufficientStorageError} from '../services/bundledModel';
import {bundledModel} from './bundledModel.android';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));

const REQUIRED_BYTES = 'weights'.length + 50_000_000;

function getFileContents() {
  return [...disk.files.values()].map(String);
}

beforeEach(() => {
  resetFs();
  installModelResources('android', 'weights');
});

test('reads the manifest from the assets', async () => {
  expect(await bundledModel.readManifest()).toMatchObject({metadata: {name: 'Test model'}});
});

test('has no manifest in a build without a model', async () => {
  disk.assets.clear();

  expect(await bundledModel.readManifest()).toBeNull();
});

test('resolves to a copy of the asset', async () => {
  const path = await bundledModel.prepareFile(jest.fn());

  expect(String(disk.files.get(path))).toBe('weights');
});

test('reuses a complete copy', async () => {
  await bundledModel.prepareFile(jest.fn());
  const onCopyStart = jest.fn();

  await bundledModel.prepareFile(onCopyStart);

  expect(onCopyStart).not.toHaveBeenCalled();
});

test('copies once for concurrent calls', async () => {
  const onCopyStart = jest.fn();

  await Promise.all([bundledModel.prepareFile(onCopyStart), bundledModel.prepareFile(onCopyStart)]);

  expect(onCopyStart).toHaveBeenCalledTimes(1);
});

test('rejects when the copy would not fit', async () => {
  disk.capacityBytes = REQUIRED_BYTES - 1;

  await expect(bundledModel.prepareFile(jest.fn())).rejects.toThrow(InsufficientStorageError);
});

test('reclaims the space of an interrupted copy', async () => {
  disk.capacityBytes = REQUIRED_BYTES;
  await fileSystem.createDirectory('bundled');
  await fileSystem.appendText('bundled/model.part', 'wei');

  await bundledModel.prepareFile(jest.fn());

  expect(getFileContents()).toEqual(['weights']);
});

test('replaces the copy when an app update ships another model of the same size', async () => {
  await bundledModel.prepareFile(jest.fn());
  installModelResources('android', 'WEIGHTS');

  await bundledModel.prepareFile(jest.fn());

  expect(getFileContents()).toEqual(['WEIGHTS']);
});

test('keeps nothing of a copy with the wrong size', async () => {
  disk.assets.set('model/model.gguf', Buffer.from('wei'));

  await expect(bundledModel.prepareFile(jest.fn())).rejects.toThrow('3 bytes, expected 7');
  expect(getFileContents()).toEqual([]);
});

test('can be retried after a failure', async () => {
  disk.capacityBytes = 0;
  await expect(bundledModel.prepareFile(jest.fn())).rejects.toThrow(InsufficientStorageError);
  disk.capacityBytes = REQUIRED_BYTES;

  await bundledModel.prepareFile(jest.fn());

  expect(getFileContents()).toEqual(['weights']);
});
