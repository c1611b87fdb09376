import { sql, type SqlBool } from 'kysely';

import {
  buildSearchKey,
  normalizeHandle,
  PAGE_SIZE,
  type Page,
  type Person,
} from '@diwan/contract';

import type { Database } from '../../core';
import { buildSinglePage, FOLLOWER_COUNT, isFollowedBy, selectPeople } from './personQuery';

const SUGGESTION_COUNT = 12;
/** More than a page, since blocked and deleted members are dropped afterwards. */
const CANDIDATE_COUNT = 2 * PAGE_SIZE;
/** The longest substring that the SQL function `list_ngrams` indexes. */
const MAX_NGRAM_LENGTH = 3;

function listLongestNgrams(key: string): string[] {
  const letters = Array.from(key);
  const ngramCount = Math.max(1, letters.length - MAX_NGRAM_LENGTH + 1);
  return Array.from({ length: ngramCount }, (_item, index) =>
    letters.slice(index, index + MAX_NGRAM_LENGTH).join(''),
  );
}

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

  const pattern = `%${key}%`;

  const handleMatch = db.selectFrom('users').select('id').where(hasHandle);
  // A subquery rather than a join, which the planner would start from a scan of all users.
  const followedMatches = db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', viewerId)
    .where(sql`(SELECT search_key FROM users WHERE id = followee_id)`, 'like', pattern)
    .limit(CANDIDATE_COUNT);
  const popularMatches = db
    .selectFrom('users')
    .select('id')
    .where(sql<SqlBool>`list_ngrams(search_key) COLLATE "C" @> ${listLongestNgrams(key)}::text[]`)
    .where('searchKey', 'like', pattern)
    .orderBy(FOLLOWER_COUNT, 'desc')
    .orderBy('id')
    .limit(CANDIDATE_COUNT);
  const candidateIds = sql<string>`ANY (ARRAY(${handleMatch} UNION ${followedMatches} UNION ${popularMatches}))`;

  const rows = await selectPeople(db, viewerId, 'identity')
    .where('users.id', '=', candidateIds)
    .where('users.id', '<>', viewerId)
    .orderBy(hasHandle, 'desc')
    .orderBy(isFollowedBy(viewerId), 'desc')
    .orderBy(sql`starts_with(search_key, ${key})`, 'desc')
    .orderBy(FOLLOWER_COUNT, 'desc')
    .orderBy('users.id')
    .limit(PAGE_SIZE)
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
