import {
  and,
  between,
  count,
  desc,
  eq,
  inArray,
  lt,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import range from 'lodash/range';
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

interface CandidateBlock extends Pick<SearchBlock, 'firstRowKey' | 'size'> {
  /** The posting lists of the query's n-grams, separated by spaces. Null for a stale block. */
  joinedLists: string | null;
}

interface CandidatePage {
  /** The rows whose text may contain the terms. */
  rowKeys: number[];
  /** The endRowKey of the next page, or 0 after the last one. */
  nextEndRowKey: number;
}

function listCandidateRowKeys({firstRowKey, size, joinedLists}: CandidateBlock): number[] {
  const offsets =
    joinedLists === null ? range(size) : intersectPostingLists(joinedLists.split(' '));
  return offsets.map(offset => firstRowKey + offset);
}

/** Reads the newest blocks before endRowKey that are stale or have every n-gram of the terms. */
export async function findCandidatePage(
  database: Database,
  source: SearchSource,
  terms: SearchTerm[],
  {endRowKey, blockLimit}: {endRowKey: number; blockLimit: number},
): Promise<CandidatePage> {
  const ngrams = listQueryNgrams(terms);
  const {blockId, ngram, postingList} = searchPostings;
  const {id, firstRowKey, size, isStale} = searchBlocks;
  const aggregatePostings = (value: SQL): SQLWrapper =>
    database
      .select({value})
      .from(searchPostings)
      .where(and(eq(blockId, id), inArray(ngram, ngrams)));
  const hasAllNgrams = sql`${aggregatePostings(count())} = ${ngrams.length}`;
  const blocks = await database
    .select({
      firstRowKey,
      size,
      joinedLists: sql<string | null>`${aggregatePostings(sql`group_concat(${postingList}, ' ')`)}`,
    })
    .from(searchBlocks)
    .where(
      and(
        eq(searchBlocks.source, source),
        lt(firstRowKey, endRowKey),
        or(eq(isStale, true), hasAllNgrams),
      ),
    )
    .orderBy(desc(firstRowKey))
    .limit(blockLimit);
  return {
    rowKeys: blocks.flatMap(listCandidateRowKeys),
    nextEndRowKey: blocks[blockLimit - 1]?.firstRowKey ?? 0,
  };
}
