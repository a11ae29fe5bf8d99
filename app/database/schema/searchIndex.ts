import {type SQL, sql} from 'drizzle-orm';
import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {conversations, messages} from './conversations';

/** The searched column of each table. */
export const SEARCH_COLUMNS = {conversations: conversations.title, messages: messages.content};
export type SearchSource = keyof typeof SEARCH_COLUMNS;

/** A range of row keys in one source. Triggers create the blocks and mark them as stale. */
export const searchBlocks = sqliteTable('searchBlocks', {
  id: integer().primaryKey(),
  source: text().$type<SearchSource>().notNull(),
  firstRowKey: integer().notNull(),
  size: integer().notNull(),
  /** Increases with each change of the block's text. */
  revision: integer().notNull(),
  /** A stale block has no postings. */
  isStale: integer({mode: 'boolean'}).notNull(),
});

export const searchPostings = sqliteTable('searchPostings', {
  blockId: integer().notNull(),
  ngram: integer().notNull(),
  postingList: text().notNull(),
});

/** The entities' schemas leave rowKey out, because it is not one of their fields. */
export function getRowKeyColumn(source: SearchSource): SQL<number> {
  return sql`${sql.identifier(source)}.rowKey`;
}
