import {GGUFValueType} from '@huggingface/gguf';
import fc from 'fast-check';
import {buildGguf} from '../../../test/gguf/buildGguf';
import {decodeControlTokens} from './decodeControlTokens';
import {GgufError} from './ggufError';
import {parseGgufHeader} from './parseGgufHeader';
import {readGgufMetadata} from './readGgufMetadata';

const validFile = buildGguf();

function createReadBytes(file) {
  return jest.fn(async (offset, length) => file.subarray(offset, offset + length));
}

function readMetadata(file) {
  return readGgufMetadata(createReadBytes(file), file.length);
}

function replaceUint32(offset, value) {
  const file = validFile.slice();
  new DataView(file.buffer).setUint32(offset, value, true);
  return file;
}

function findOffsetAfter(text) {
  return Buffer.from(validFile).indexOf(text) + text.length;
}

test('reads the metadata of a model', async () => {
  expect(await readMetadata(buildGguf({name: 'Blåbær 🇩🇰'}))).toEqual({
    name: 'Blåbær 🇩🇰',
    architecture: 'llama',
    quantisation: 'F32',
    trainedContext: 4096,
    licence: 'CC0-1.0',
    kvElementsPerToken: 64,
    vocabularySize: 512,
  });
});

test('accepts a header without the optional entries', async () => {
  const entries = {'general.name': null, 'general.license': null, 'general.file_type': null};

  const metadata = await readMetadata(buildGguf({entries}));

  expect(metadata).toMatchObject({name: 'llama', licence: null, quantisation: 'GGUF'});
});

test('derives 768 KiB of f16 cache a token from the hrm_text shape', async () => {
  const entries = {
    'hrm_text.block_count': 128,
    'hrm_text.embedding_length': 1536,
    'hrm_text.attention.head_count': 12,
  };

  const metadata = await readMetadata(buildGguf({architecture: 'hrm_text', entries}));

  expect(metadata.kvElementsPerToken * 2).toBe(768 * 1024);
});

test('uses explicit head lengths and a KV head count for each layer', async () => {
  const {ARRAY, INT32} = GGUFValueType;
  const entries = {
    'llama.block_count': 3,
    'llama.attention.head_count_kv': {value: [2, 0, 4], type: ARRAY, subType: INT32},
    'llama.attention.key_length': 64,
    'llama.attention.value_length': 32,
  };

  const metadata = await readMetadata(buildGguf({entries}));

  expect(metadata.kvElementsPerToken).toBe(6 * (64 + 32));
});

test('reads a large vocabulary in bounded chunks, and no tensor data', async () => {
  const file = buildGguf({shape: {vocabularySize: 50_000}});
  const readBytes = createReadBytes(file);

  const metadata = await readGgufMetadata(readBytes, file.length);

  expect(metadata.vocabularySize).toBe(50_000);
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(128 * 1024);
  expect(readBytes.mock.calls.length).toBeLessThan(15);
});

test.each([
  ['an empty file', 'notGguf', new Uint8Array()],
  ['an HTML page', 'notGguf', Buffer.from('<!doctype html><title>Sign in</title>')],
  ['version 1', 'unsupportedVersion', replaceUint32(4, 1)],
  ['a big-endian file', 'unsupportedVersion', replaceUint32(4, 0x03000000)],
  ['a file without its last byte', 'truncated', validFile.subarray(0, -1)],
  ['a file without a chat template', 'noChatTemplate', buildGguf({hasChatTemplate: false})],
  ['a part of a split model', 'splitFile', buildGguf({entries: {'split.count': 2}})],
  ['an excessive tensor count', 'malformed', replaceUint32(8, 2 ** 31)],
  ['an excessive key length', 'malformed', replaceUint32(24, 2 ** 31)],
  ['a missing architecture', 'malformed', buildGguf({entries: {'general.architecture': null}})],
  ['a context length of 0', 'malformed', buildGguf({entries: {'llama.context_length': 0}})],
  ['a textual layer count', 'malformed', buildGguf({entries: {'llama.block_count': 'one'}})],
  ['an alignment of 0', 'malformed', buildGguf({entries: {'general.alignment': 0}})],
])('refuses %s as %s', async (_description, code, file) => {
  await expect(readMetadata(file)).rejects.toMatchObject({name: 'GgufError', code});
});

test('refuses a tensor type that llama.cpp has removed', async () => {
  const typeOffset = findOffsetAfter('token_embd.weight') + 4 + 2 * 8;

  await expect(readMetadata(replaceUint32(typeOffset, 31))).rejects.toMatchObject({
    code: 'unsupportedQuantisation',
  });
});

test('refuses a file that is cut at any offset as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({min: 4, max: 20_000}), async length => {
      await expect(readMetadata(validFile.subarray(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }),
    {seed: 1},
  );
});

test('a corrupted header gives metadata or a GgufError, and no other error', async () => {
  const offsets = fc.oneof(fc.nat(600), fc.nat(findOffsetAfter('output_norm.weight')));

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(), (offset, value) =>
      readMetadata(replaceUint32(offset, value)).then(
        metadata => metadata.trainedContext > 0,
        error => error instanceof GgufError,
      ),
    ),
    {seed: 1, numRuns: 300},
  );
});

test('passes on a read error', async () => {
  const error = new Error('EIO');

  await expect(readGgufMetadata(() => Promise.reject(error), 100)).rejects.toBe(error);
});

test('lists control tokens and template markers, but no other user-defined token', async () => {
  const table = await parseGgufHeader(createReadBytes(validFile), validFile.length);

  expect(await decodeControlTokens(table)).toEqual([
    '<unk>',
    '<bos>',
    '<turn|>',
    '<|turn>',
    '<|think|>',
  ]);
});
