import { sql, type RawBuilder } from 'kysely';

import type { Conversation, ConversationPeer, DmPolicy } from '@diwan/contract';

import { createId, isVisibleTo, PAGE_QUERY_LIMIT, type Database } from '../../../core';
import { selectUserSummary } from '../../users';
import { selectDirectMessage } from './messages';

/** The rows of `direct_messages` that the `conversation_members` row has not read. */
const UNREAD_MESSAGES = sql`direct_messages
  WHERE direct_messages.conversation_id = conversation_members.conversation_id
    AND direct_messages.sequence > conversation_members.last_read_sequence
    AND direct_messages.sender_id IS DISTINCT FROM conversation_members.user_id
    AND NOT direct_messages.deleted`;

/**
 * Builds a `ConversationPeer` from the `users` row. Across a block the name stays on an existing
 * history, which would be unusable without it, and the avatar goes.
 */
function selectPeer(viewerId: string, hasHistory: boolean): RawBuilder<ConversationPeer> {
  const isBlockedByViewer = sql`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = users.id
  )`;
  return sql<ConversationPeer>`json_build_object(
    'id', users.id,
    'publicKey', users.public_key,
    'isBlockedByViewer', ${isBlockedByViewer},
    'user', CASE
      WHEN ${isVisibleTo(viewerId, { userIdColumn: 'users.id', scope: 'identity' })}
        THEN ${selectUserSummary()}::jsonb
      WHEN ${sql.lit(hasHistory)} OR ${isBlockedByViewer}
        THEN ${selectUserSummary()}::jsonb || '{"avatarUrl": null, "equippedFrameId": null}'
    END
  )`;
}

/** Builds a `Conversation` from the viewer's `conversation_members` row. */
function selectConversation(viewerId: string): RawBuilder<Conversation> {
  return sql<Conversation>`json_build_object(
    'id', conversation_members.conversation_id,
    'peer', (
      SELECT ${selectPeer(viewerId, true)}
      FROM conversation_members peer JOIN users ON users.id = peer.user_id
      WHERE peer.conversation_id = conversation_members.conversation_id
        AND peer.user_id <> ${viewerId} AND users.status <> 'deleted'
    ),
    'lastMessage', (
      SELECT ${selectDirectMessage(viewerId)} FROM direct_messages
      WHERE direct_messages.conversation_id = conversation_members.conversation_id
      ORDER BY direct_messages.sequence DESC LIMIT 1
    ),
    'unreadCount', (SELECT count(*) FROM ${UNREAD_MESSAGES})
  )`;
}

export function listConversations(
  db: Database,
  viewerId: string,
  cursor: string | undefined,
): Promise<{ activityId: string; conversation: Conversation }[]> {
  const query = db
    .selectFrom('conversationMembers')
    .select(['activityId', selectConversation(viewerId).as('conversation')])
    .where('userId', '=', viewerId)
    .orderBy('activityId', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  return (cursor ? query.where('activityId', '<', cursor) : query).execute();
}

export async function findConversation(
  db: Database,
  viewerId: string,
  conversationId: string,
): Promise<Conversation | undefined> {
  const row = await db
    .selectFrom('conversationMembers')
    .select(selectConversation(viewerId).as('conversation'))
    .where('userId', '=', viewerId)
    .where('conversationId', '=', conversationId)
    .executeTakeFirst();
  return row?.conversation;
}

export async function findPeerWithoutHistory(
  db: Database,
  viewerId: string,
  peerId: string,
): Promise<ConversationPeer | undefined> {
  const row = await db
    .selectFrom('users')
    .select(selectPeer(viewerId, false).as('peer'))
    .where('id', '=', peerId)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
  return row?.peer;
}

export async function countUnreadConversations(db: Database, userId: string): Promise<number> {
  const row = await db
    .selectFrom('conversationMembers')
    .select(sql<number>`count(*)`.as('conversationCount'))
    .where('userId', '=', userId)
    .where(sql<boolean>`EXISTS (SELECT FROM ${UNREAD_MESSAGES})`)
    .executeTakeFirstOrThrow();
  return row.conversationCount;
}

/** The lock keeps the recipient's key from changing before the commit. */
export function lockVisibleRecipient(
  db: Database,
  senderId: string,
  recipientId: string,
): Promise<{ publicKey: string; dmPolicy: DmPolicy } | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('privateProfiles', 'privateProfiles.userId', 'users.id')
    .select(['publicKey', 'dmPolicy'])
    .where('users.id', '=', recipientId)
    .where(isVisibleTo(senderId, { userIdColumn: 'users.id', scope: 'identity' }))
    .forShare('users')
    .executeTakeFirst();
}

/** Serializes the writers of one conversation until the commit, also before its row exists. */
export async function lockConversation(db: Database, conversationId: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${conversationId}, 0))`.execute(db);
}

/** Creates the conversation if necessary, and moves it to the top of both members' lists. */
export async function allocateSequence(
  db: Database,
  conversationId: string,
  memberIds: string[],
  now: Date,
): Promise<number> {
  const { lastSequence } = await db
    .insertInto('conversations')
    .values({ id: conversationId, lastSequence: 1, lastAt: now })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ lastSequence: sql`conversations.last_sequence + 1`, lastAt: now }),
    )
    .returning('lastSequence')
    .executeTakeFirstOrThrow();

  const activityId = createId();
  await db
    .insertInto('conversationMembers')
    .values(memberIds.map(userId => ({ conversationId, userId, activityId })))
    .onConflict(conflict =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet({ activityId }),
    )
    .execute();
  return lastSequence;
}

/** The read position never moves back, or past the last message. */
export async function advanceReadSequence(
  db: Database,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  const lastSequence = sql`(SELECT last_sequence FROM conversations WHERE id = ${conversationId})`;
  await db
    .updateTable('conversationMembers')
    .set({
      lastReadSequence: sql`greatest(last_read_sequence, least(${sequence}, ${lastSequence}))`,
    })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}

export async function listMemberIds(db: Database, conversationId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .execute();
  return rows.map(row => row.userId);
}

export async function listPeerIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers as own')
    .innerJoin('conversationMembers as peer', 'peer.conversationId', 'own.conversationId')
    .select('peer.userId')
    .where('own.userId', '=', userId)
    .where('peer.userId', '<>', userId)
    .execute();
  return rows.map(row => row.userId);
}

export async function listOrphanedConversationIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('conversations')
    .select('id')
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM conversation_members JOIN users ON users.id = user_id
        WHERE conversation_id = conversations.id AND users.status <> 'deleted'
      )`,
    )
    .execute();
  return rows.map(row => row.id);
}

export async function deleteConversation(db: Database, conversationId: string): Promise<void> {
  await db.deleteFrom('conversations').where('id', '=', conversationId).execute();
}
