import {and, between, desc, eq, inArray, sql} from 'drizzle-orm';
import {listQueryNgrams} from '../domain/search/ngrams';
import {intersectPostingLists, type PostingListsByNgram} from '../domain/search/postings';
import type {SearchTerm} from '../domain/search/searchTerms';
import {type Database, writeAtomically} from './database';
import {
  getRowKeyColumn,
  SEARCH_COLUMNS,
  searchBlocks,
  searchPostings,
  type SearchSource,
} from './schema/searchIndex';

const MIN_BATCH_SIZE = 100;

type SearchBlock = typeof searchBlocks.$inferSelect;

/** Lists the blocks of titles first, and the newest blocks of each source first. */
export async function listStaleBlocks(database: Database): Promise<SearchBlock[]> {
  return database
    .select()
    .from(searchBlocks)
    .where(eq(searchBlocks.isStale, true))
    .orderBy(searchBlocks.source, desc(searchBlocks.firstRowKey));
}

export async function listBlockTexts(
  database: Database,
  {source, firstRowKey, size}: SearchBlock,
): Promise<{offset: number; text: string}[]> {
  const rowKey = getRowKeyColumn(source);
  const text = SEARCH_COLUMNS[source];
  return database
    .select({offset: sql<number>`${rowKey} - ${firstRowKey}`, text})
    .from(text.table)
    .where(between(rowKey, firstRowKey, firstRowKey + size - 1));
}

/** Stores nothing when the block has changed since it was listed. */
export function storePostings(
  database: Database,
  block: SearchBlock,
  postingLists: PostingListsByNgram,
): Promise<void> {
  const {id, revision, isStale} = searchBlocks;
  const isUnchanged = and(eq(id, block.id), eq(revision, block.revision), eq(isStale, true));
  const postingsJson = JSON.stringify(Object.fromEntries(postingLists));
  const postings = sql`SELECT ${id}, key, value
    FROM ${searchBlocks}, json_each(${postingsJson}) WHERE ${isUnchanged}`;
  return writeAtomically(database, [
    database.insert(searchPostings).select(postings),
    database.update(searchBlocks).set({isStale: false}).where(isUnchanged),
  ]);
}

interface QueriedBlock {
  block: SearchBlock;
  /** The posting lists of those n-grams of the query that the block has, separated by spaces. */
  joinedLists: string | null;
}

function listCandidateOffsets({block, joinedLists}: QueriedBlock, ngramCount: number): number[] {
  if (block.isStale) {
    return Array.from({length: block.size}, (_, offset) => offset);
  }
  const postingLists = joinedLists?.split(' ');
  return postingLists?.length === ngramCount ? intersectPostingLists(postingLists) : [];
}

function* generateBatches(queriedBlocks: QueriedBlock[], ngramCount: number): Generator<number[]> {
  let rowKeys: number[] = [];
  for (const queriedBlock of queriedBlocks) {
    const offsets = listCandidateOffsets(queriedBlock, ngramCount);
    rowKeys.push(...offsets.map(offset => queriedBlock.block.firstRowKey + offset));
    if (rowKeys.length >= MIN_BATCH_SIZE) {
      yield rowKeys;
      rowKeys = [];
    }
  }
  yield rowKeys;
}

/** Resolves to batches of the row keys whose text may contain the terms, newest batch first. */
export async function findCandidateBatches(
  database: Database,
  source: SearchSource,
  terms: SearchTerm[],
): Promise<Iterable<number[]>> {
  const ngrams = listQueryNgrams(terms);
  const {blockId, ngram, postingList} = searchPostings;
  const joinedLists = database
    .select({joinedLists: sql`group_concat(${postingList}, ' ')`})
    .from(searchPostings)
    .where(and(eq(blockId, searchBlocks.id), inArray(ngram, ngrams)));
  const queriedBlocks = await database
    .select({block: searchBlocks, joinedLists: sql<string | null>`${joinedLists}`})
    .from(searchBlocks)
    .where(eq(searchBlocks.source, source))
    .orderBy(desc(searchBlocks.firstRowKey));
  return generateBatches(queriedBlocks, ngrams.length);
}
