import {and, desc, eq, type SQL, sql} from 'drizzle-orm';
import type {SearchMatch, SearchOutcome} from '../domain/search/searchMatch';
import {parseSearchTerms, type SearchTerm} from '../domain/search/searchTerms';
import type {Database} from './database';
import {conversations, messages} from './schema/conversations';
import {getRowKeyColumn, SEARCH_COLUMNS} from './schema/searchIndex';
import {findCandidatePage} from './searchIndexRepository';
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
    let endRowKey = Number.MAX_SAFE_INTEGER;
    // A common term is found in the first small page; growing pages bound the statements for a rare one.
    for (let blockLimit = 2; endRowKey > 0 && matches.length < limit; blockLimit *= 8) {
      const {rowKeys, nextEndRowKey} = await findCandidatePage(database, source, terms, {
        endRowKey,
        blockLimit,
      });
      const candidates = sql`SELECT value FROM json_each(${JSON.stringify(rowKeys)})`;
      const condition = and(sql`${getRowKeyColumn(source)} IN (${candidates})`, containsTerms);
      matches.push(...(await selectMatches(database, condition, limit - matches.length)));
      endRowKey = nextEndRowKey;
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
