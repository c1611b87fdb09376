import { sql, type SqlBool } from 'kysely';

import { buildSearchKey, normalizeHandle, type Page, type Person } from '@diwan/contract';

import { isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../core';
import { buildSinglePage, FOLLOWER_COUNT, isFollowedBy, selectPeople } from './personQuery';

const SUGGESTION_COUNT = 12;

/**
 * Ranks the exact handle first, then followed members, then names that start with the text, then by
 * follower count. Only three bounded sets are ranked, so a common letter costs no more than a rare name.
 */
export async function searchPeople(
  db: Database,
  viewerId: string,
  text: string,
): Promise<Page<Person>> {
  const key = buildSearchKey(text);
  if (key === '') return buildSinglePage([]);
  const hasHandle = sql<SqlBool>`users.handle = ${normalizeHandle(text) ?? ''}`;

  const matches = db
    .selectFrom('users')
    .select('users.id')
    .where('searchKey', 'like', `%${key}%`)
    .where(isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' }))
    .limit(PAGE_QUERY_LIMIT);
  const popularMatches = matches
    .where(sql<SqlBool>`list_ngrams(search_key) COLLATE "C" @> list_ngrams(${key})`)
    .orderBy(FOLLOWER_COUNT, 'desc')
    .orderBy('users.id');
  const candidateIds = sql<string>`ANY (ARRAY(
    ${matches.where(hasHandle)} UNION ${matches.where(isFollowedBy(viewerId))} UNION ${popularMatches}
  ))`;

  const rows = await selectPeople(db, viewerId, 'identity')
    .where('users.id', '=', candidateIds)
    .where('users.id', '<>', viewerId)
    .orderBy(hasHandle, 'desc')
    .orderBy(isFollowedBy(viewerId), 'desc')
    .orderBy(sql`starts_with(search_key, ${key})`, 'desc')
    .orderBy(FOLLOWER_COUNT, 'desc')
    .orderBy('users.id')
    .execute();
  return buildSinglePage(rows);
}

/** Leaves out followers-only profiles, since a suggestion reveals the region. */
export async function listSuggestions(db: Database, viewerId: string): Promise<Page<Person>> {
  const rows = await selectPeople(db, viewerId, 'profile')
    .where('region', '=', db.selectFrom('users').select('region').where('id', '=', viewerId))
    .where('users.id', '<>', viewerId)
    .where('status', '=', 'active')
    .where(({ not }) => not(isFollowedBy(viewerId)))
    .orderBy(FOLLOWER_COUNT, 'desc')
    .orderBy('users.id')
    .limit(SUGGESTION_COUNT)
    .execute();
  return buildSinglePage(rows);
}
