import fc from 'fast-check';
import {MAX_CONVERSATION_BYTES} from './backupFormat';
import {BackupSplitter} from './backupSplitter';

test('returns the same objects for any chunk size', () => {
  const objects = fc.array(fc.dictionary(fc.string(), fc.jsonValue({stringUnit: 'grapheme'})));

  fc.assert(
    fc.property(objects, fc.integer({min: 1, max: 40}), (conversations, chunkSize) => {
      const bytes = Buffer.from(JSON.stringify({conversations}));
      const splitter = new BackupSplitter();
      const texts = [];
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        texts.push(...splitter.addChunk(bytes.subarray(offset, offset + chunkSize)).map(String));
      }
      expect(texts).toEqual(conversations.map(conversation => JSON.stringify(conversation)));
    }),
    {seed: 3},
  );
});

test('leaves an empty object in the envelope for each conversation', () => {
  const splitter = new BackupSplitter();

  splitter.addChunk(Buffer.from('{"list":[{"a":{"b":"}"}},{"c":1}],"version":1}'));

  expect(String(splitter.takeEnvelope().bytes)).toBe('{"list":[{},{}],"version":1}');
});

test('refuses a conversation above the size limit before it ends', () => {
  const splitter = new BackupSplitter();
  splitter.addChunk(Buffer.from('{"list":[{"content":"'));

  expect(() => splitter.addChunk(new Uint8Array(MAX_CONVERSATION_BYTES))).toThrow(
    expect.objectContaining({code: 'tooLarge'}),
  );
});
