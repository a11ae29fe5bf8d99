import {parseReleases} from './parseReleases';

const HUB_URL = 'https://api.hub.example/repos/owner/models/releases';

function createAsset(name, fields = {}) {
  return {name, size: 1000, browser_download_url: `https://hub.example/v1/${name}`, ...fields};
}

function parseAssets(...assets) {
  return parseReleases([{draft: false, assets}], HUB_URL);
}

test.each([
  ['model-q4_k_m.gguf', 'Q4_K_M'],
  ['model.Q2_K_S.gguf', 'Q2_K_S'],
  ['model_IQ4_XS-v2.gguf', 'IQ4_XS'],
  ['model-bf16.gguf', 'BF16'],
  ['model.gguf', 'GGUF'],
])('reads the quantisation of %s as %s', (name, expectedQuantisation) => {
  expect(parseAssets(createAsset(name))[0].quantisation).toBe(expectedQuantisation);
});

test.each([
  [`sha256:${'a'.repeat(64)}`, 'a'.repeat(64)],
  [`sha512:${'a'.repeat(128)}`, null],
  [null, null],
])('reads the digest %s', (digest, expectedSha256) => {
  expect(parseAssets(createAsset('model.gguf', {digest}))[0].sha256).toBe(expectedSha256);
});

test.each([
  createAsset('README.md'),
  createAsset('model-00001-of-00002.gguf'),
  createAsset('empty.gguf', {size: 0}),
])('omits $name and keeps the next asset', asset => {
  expect(parseAssets(asset, createAsset('model.gguf'))).toMatchObject([{fileName: 'model.gguf'}]);
});

test('omits a draft release', () => {
  expect(parseReleases([{draft: true, assets: [createAsset('model.gguf')]}], HUB_URL)).toEqual([]);
});
