import type {Database} from '../database/database';
import {listBlockTexts, listStaleBlocks, storePostings} from '../database/searchIndexRepository';
import {addPostings, type PostingListsByNgram} from '../domain/search/postings';
import {createTimeSlicer} from './timeSlicer';

/** Only the speed of a search depends on this: a search reads all text of a stale block. */
export async function indexStaleBlocks(database: Database): Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  for (const block of await listStaleBlocks(database)) {
    const postingLists: PostingListsByNgram = new Map();
    for (const {offset, text} of await listBlockTexts(database, block)) {
      addPostings(postingLists, offset, text);
      await yieldWhenDue();
    }
    await storePostings(database, block, postingLists);
  }
}
