import { sql, type Insertable, type Updateable } from 'kysely';

import type { Language } from '@diwan/contract';

import type { Database } from '../../core';
import type { QuizTables } from './tables';

export type Turn = QuizTables['quizTurns'];

export async function insertRound(
  db: Database,
  round: QuizTables['quizRounds'],
  turns: Insertable<Turn>[],
): Promise<void> {
  await db.insertInto('quizRounds').values(round).execute();
  await db.insertInto('quizTurns').values(turns).execute();
}

/** Resolves to undefined unless the round exists and belongs to `userId`. */
export function lockRound(
  db: Database,
  userId: string,
  roundId: string,
): Promise<{ language: Language } | undefined> {
  return db
    .selectFrom('quizRounds')
    .select('language')
    .where('id', '=', roundId)
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listTurns(db: Database, roundId: string): Promise<Turn[]> {
  return db
    .selectFrom('quizTurns')
    .selectAll()
    .where('roundId', '=', roundId)
    .orderBy('questionIndex')
    .execute();
}

export async function updateTurn(
  db: Database,
  turn: Turn,
  changes: Updateable<Turn>,
): Promise<void> {
  await db
    .updateTable('quizTurns')
    .set(changes)
    .where('roundId', '=', turn.roundId)
    .where('questionIndex', '=', turn.questionIndex)
    .execute();
}

/** From the least to the most recently seen. */
export async function listSeenQuestionIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('quizTurns')
    .innerJoin('quizRounds', 'quizRounds.id', 'roundId')
    .select('questionId')
    .where('userId', '=', userId)
    .where('revealedAt', 'is not', null)
    .groupBy('questionId')
    .orderBy(({ fn }) => fn.max('revealedAt'))
    .execute();
  return rows.map(row => row.questionId);
}

/** Resolves to the month's best score, which is `entry.score` or an earlier one. */
export async function upsertBestScore(
  db: Database,
  entry: QuizTables['quizScores'],
): Promise<number> {
  const row = await db
    .insertInto('quizScores')
    .values(entry)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'month'])
        .doUpdateSet({ score: sql`greatest(quiz_scores.score, excluded.score)` }),
    )
    .returning('score')
    .executeTakeFirstOrThrow();
  return row.score;
}

export async function findBestScore(
  db: Database,
  userId: string,
  month: string,
): Promise<number | null> {
  const row = await db
    .selectFrom('quizScores')
    .select('score')
    .where('userId', '=', userId)
    .where('month', '=', month)
    .executeTakeFirst();
  return row?.score ?? null;
}

export async function deleteRoundsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('quizRounds').where('createdAt', '<', cutoff).execute();
}
