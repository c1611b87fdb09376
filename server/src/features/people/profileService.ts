import type { Page, Person, Profile } from '@diwan/contract';

import { AppError, type Database, type ServerContext } from '../../core';
import { findHostedRoom } from '../rooms';
import {
  findPerson,
  findProfileDetails,
  listFollows,
  type FollowListQuery,
} from './listRepository';

/** A block gives the same error as an unknown id. */
export async function getPerson(db: Database, viewerId: string, userId: string): Promise<Person> {
  const person = await findPerson(db, viewerId, userId);
  if (!person) throw new AppError('NOT_FOUND', `No visible member has the id ${userId}`);
  return person;
}

export async function getProfile(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const [person, details, hostedRoom = null] = await Promise.all([
    getPerson(context.db, viewerId, userId),
    findProfileDetails(context.db, viewerId, userId),
    findHostedRoom(context, viewerId, userId),
  ]);
  return { ...person, details: details ? { ...details, hostedRoom } : null };
}

export async function listVisibleFollows(
  db: Database,
  query: FollowListQuery,
): Promise<Page<Person>> {
  if (!(await findProfileDetails(db, query.viewerId, query.userId)))
    throw new AppError('NOT_FOUND', `No visible profile has the id ${query.userId}`);
  return listFollows(db, query);
}
