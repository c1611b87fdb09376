import { sql, type RawBuilder, type SqlBool } from 'kysely';

interface Subject {
  /** The column that holds the member's id, such as `posts.authorId`. */
  userIdColumn: string;
  /**
   * `identity` is a name and an avatar, or a line in a shared space. `profile` is what a
   * followers-only profile keeps from strangers.
   */
  scope: 'identity' | 'profile';
  /** A boolean column for content hidden by review, which only its author sees. */
  hiddenColumn?: string;
}

/** The one SQL predicate that decides what `viewerId` may see. */
export function isVisibleTo(viewerId: string, subject: Subject): RawBuilder<SqlBool> {
  const userId = sql.ref(subject.userIdColumn);
  const conditions = [
    sql`EXISTS (SELECT FROM users subject WHERE subject.id = ${userId} AND subject.status <> 'deleted')`,
    sql`NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${userId})`,
    sql`NOT EXISTS (SELECT FROM blocks WHERE blocked_id = ${viewerId} AND blocker_id = ${userId})`,
  ];
  if (subject.scope === 'profile') {
    conditions.push(sql`EXISTS (
      SELECT FROM private_profiles privacy
      WHERE privacy.user_id = ${userId} AND (
        privacy.profile_visibility = 'everyone'
        OR privacy.user_id = ${viewerId}
        OR EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = privacy.user_id)
      )
    )`);
  }
  if (subject.hiddenColumn) {
    conditions.push(sql`(NOT ${sql.ref(subject.hiddenColumn)} OR ${userId} = ${viewerId})`);
  }
  return sql<SqlBool>`(${sql.join(conditions, sql` AND `)})`;
}

/** A subquery of the members for whom `isVisibleTo` is false in the `identity` scope. */
export function selectHiddenUserIds(viewerId: string): RawBuilder<string> {
  return sql`(
    SELECT id FROM users WHERE status = 'deleted'
    UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
  )`;
}
