import { sql, type Insertable, type RawBuilder } from 'kysely';

import { MAX_LISTED_DELETIONS, type DirectMessage, type MessageDeletion } from '@diwan/contract';

import { PAGE_QUERY_LIMIT, type Database } from '../../../core';
import type { ChatsTables } from '../tables';

/** Builds a `DirectMessage` in SQL from the `direct_messages` row, as `viewerId` sees it. */
export function selectDirectMessage(viewerId: string): RawBuilder<DirectMessage> {
  return sql<DirectMessage>`json_build_object(
    'id', direct_messages.id,
    'sequence', direct_messages.sequence,
    'isOwn', direct_messages.sender_id IS NOT DISTINCT FROM ${viewerId},
    'kind', direct_messages.kind,
    'senderKeyId', direct_messages.sender_key_id,
    'recipientKeyId', direct_messages.recipient_key_id,
    'nonce', direct_messages.nonce,
    'ciphertext', direct_messages.ciphertext,
    'mediaUrl', '/media/' || direct_messages.media_id,
    'deleted', direct_messages.deleted,
    'sentAt', to_char(direct_messages.sent_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )`;
}

function isInConversationOf(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`direct_messages.conversation_id IN (
    SELECT conversation_id FROM conversation_members WHERE user_id = ${viewerId}
  )`;
}

export async function findMessage(
  db: Database,
  viewerId: string,
  conversationId: string,
  messageId: string,
): Promise<DirectMessage | undefined> {
  const row = await db
    .selectFrom('directMessages')
    .select(selectDirectMessage(viewerId).as('message'))
    .where('conversationId', '=', conversationId)
    .where('id', '=', messageId)
    .where(isInConversationOf(viewerId))
    .executeTakeFirst();
  return row?.message;
}

export async function listMessages(
  db: Database,
  viewerId: string,
  conversationId: string,
  beforeSequence: number | undefined,
): Promise<DirectMessage[]> {
  let query = db
    .selectFrom('directMessages')
    .select(selectDirectMessage(viewerId).as('message'))
    .where('conversationId', '=', conversationId)
    .where(isInConversationOf(viewerId))
    .orderBy('sequence', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (beforeSequence !== undefined) query = query.where('sequence', '<', beforeSequence);
  return (await query.execute()).map(row => row.message);
}

export async function insertMessage(
  db: Database,
  viewerId: string,
  message: Insertable<ChatsTables['directMessages']>,
): Promise<DirectMessage> {
  const row = await db
    .insertInto('directMessages')
    .values(message)
    .returning(selectDirectMessage(viewerId).as('message'))
    .executeTakeFirstOrThrow();
  return row.message;
}

/**
 * Turns messages of `senderId` into tombstones: the one that `target` names, or else all of them.
 * Resolves to the ids of the files that they held.
 */
export async function tombstoneMessages(
  db: Database,
  senderId: string,
  deletedAt: Date,
  target?: MessageDeletion,
): Promise<string[]> {
  const targetCondition = target
    ? sql`conversation_id = ${target.conversationId} AND id = ${target.messageId}`
    : sql`true`;
  const { rows } = await sql<{ mediaId: string }>`
    WITH erased AS (
      UPDATE direct_messages
      SET nonce = NULL, ciphertext = NULL, media_id = NULL, deleted_at = ${deletedAt}
      FROM (
        SELECT conversation_id, id, media_id FROM direct_messages
        WHERE sender_id = ${senderId} AND NOT deleted AND ${targetCondition}
        FOR UPDATE
      ) previous
      WHERE (direct_messages.conversation_id, direct_messages.id) = (previous.conversation_id, previous.id)
      RETURNING previous.media_id
    )
    SELECT media_id FROM erased WHERE media_id IS NOT NULL
  `.execute(db);
  return rows.map(row => row.mediaId);
}

/** Returns one row more than `MAX_LISTED_DELETIONS` when the list is incomplete. */
export function listDeletionsSince(
  db: Database,
  viewerId: string,
  since: Date,
): Promise<MessageDeletion[]> {
  return db
    .selectFrom('directMessages')
    .select(['conversationId', 'id as messageId'])
    .where(isInConversationOf(viewerId))
    .where('deletedAt', '>=', since)
    .limit(MAX_LISTED_DELETIONS + 1)
    .execute();
}

export async function isAttachmentVisible(
  db: Database,
  viewerId: string,
  mediaId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('directMessages')
    .select('id')
    .where('mediaId', '=', mediaId)
    .where(isInConversationOf(viewerId))
    .executeTakeFirst();
  return row !== undefined;
}

export async function listAttachmentIds(db: Database, conversationId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('directMessages')
    .select('mediaId')
    .where('conversationId', '=', conversationId)
    .where('mediaId', 'is not', null)
    .$narrowType<{ mediaId: string }>()
    .execute();
  return rows.map(row => row.mediaId);
}
