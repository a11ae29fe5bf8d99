import {installModelResources} from '../../test/native/modelResources';
import {disk, resetFs} from '../../test/native/reactNativeFs';
import {bundledModel} from './bundledModel';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);

beforeEach(resetFs);

test('reads the manifest from the app bundle', async () => {
  const manifest = installModelResources('ios', 'weights');

  expect(await bundledModel.readManifest()).toEqual(manifest);
});

test('has no manifest in a build without a model', async () => {
  expect(await bundledModel.readManifest()).toBeNull();
});

test('rejects a malformed manifest', async () => {
  disk.files.set('/Passiar.app/model/manifest.json', Buffer.from('{"fileName": "a.gguf"}'));

  await expect(bundledModel.readManifest()).rejects.toThrow('sizeBytes');
});

test('resolves to the path inside the app bundle', async () => {
  installModelResources('ios', 'weights');

  expect(await bundledModel.prepareFile(jest.fn())).toBe('/Passiar.app/model/model.gguf');
});

test('rejects when the model file is missing', async () => {
  await expect(bundledModel.prepareFile(jest.fn())).rejects.toThrow('does not exist');
});
