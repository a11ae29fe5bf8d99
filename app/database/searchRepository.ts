import {and, desc, eq, type SQL, sql} from 'drizzle-orm';
import type {SearchMatch, SearchOutcome} from '../domain/search/searchMatch';
import {parseSearchTerms, type SearchTerm} from '../domain/search/searchTerms';
import type {Database} from './database';
import {conversations, messages} from './schema/conversations';
import {getRowKeyColumn, SEARCH_COLUMNS} from './schema/searchIndex';
import {findCandidateBatches} from './searchIndexRepository';
import {buildTextCondition} from './textCondition';

async function selectTitleMatches(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<SearchMatch[]> {
  const {id, title, updatedAt} = conversations;
  const rows = await database
    .select({id, title, timestamp: updatedAt})
    .from(conversations)
    .where(condition)
    .orderBy(desc(getRowKeyColumn('conversations')))
    .limit(limit);
  return rows.map(row => ({...row, conversationId: row.id, message: null}));
}

async function selectMessageMatches(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<SearchMatch[]> {
  const {id, conversationId, createdAt, role, content} = messages;
  const {title} = conversations;
  return database
    .select({id, conversationId, title, timestamp: createdAt, message: {role, content}})
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .where(condition)
    .orderBy(desc(getRowKeyColumn('messages')))
    .limit(limit);
}

const SEARCH_STEPS = [
  {source: 'conversations', selectMatches: selectTitleMatches},
  {source: 'messages', selectMatches: selectMessageMatches},
] as const;

async function searchForTerms(
  database: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<SearchOutcome> {
  const matches: SearchMatch[] = [];
  for (const {source, selectMatches} of SEARCH_STEPS) {
    const containsTerms = buildTextCondition(SEARCH_COLUMNS[source], terms);
    for (const rowKeys of await findCandidateBatches(database, source, terms)) {
      const candidates = sql`SELECT value FROM json_each(${JSON.stringify(rowKeys)})`;
      const condition = and(sql`${getRowKeyColumn(source)} IN (${candidates})`, containsTerms);
      matches.push(...(await selectMatches(database, condition, limit - matches.length)));
      if (matches.length === limit) {
        return {terms, matches};
      }
    }
  }
  return {terms, matches};
}

/** When short words match nothing, they are searched for inside words: "hu" on the way to "hus". */
export async function searchConversations(
  database: Database,
  query: string,
  limit: number,
): Promise<SearchOutcome> {
  const terms = parseSearchTerms(query);
  const outcome = await searchForTerms(database, terms, limit);
  if (outcome.matches.length > 0 || !terms.some(term => term.isWholeWord)) {
    return outcome;
  }
  const substringTerms = terms.map(({text}) => ({text, isWholeWord: false}));
  return searchForTerms(database, substringTerms, limit);
}
