import {LISTED_MODEL} from '../../../test/modelSeeds';
import {removeDuplicateEntries} from './discovery';

const FIRST = {...LISTED_MODEL, id: 'first', url: 'https://a.example/1.gguf', sha256: 'a'};
const SECOND = {...LISTED_MODEL, id: 'second', url: 'https://b.example/2.gguf', sha256: 'b'};

test.each(['id', 'url', 'sha256'])('removes an entry with the %s of an earlier one', field => {
  expect(removeDuplicateEntries([FIRST, {...SECOND, [field]: FIRST[field]}])).toEqual([FIRST]);
});

test('keeps entries that both lack a SHA-256', () => {
  const entries = [FIRST, SECOND].map(entry => ({...entry, sha256: null}));

  expect(removeDuplicateEntries(entries)).toEqual(entries);
});
