import { z } from 'zod';

import { createPageSchema, defineEvent, defineRoute, idSchema, pageQuerySchema } from '../core';
import { userSummarySchema } from '../users';
import { followStatusSchema, personSchema, profileSchema, type FollowStatus } from './schemas';

const MAX_SEARCH_TEXT_LENGTH = 100;

const userParamsSchema = z.object({ userId: idSchema });
const followPageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
const personPageSchema = createPageSchema(personSchema);

export const peopleRoutes = {
  getProfile: defineRoute({
    method: 'GET',
    path: '/users/:userId',
    access: 'member',
    params: userParamsSchema,
    response: profileSchema,
  }),
  listFollowers: defineRoute({
    method: 'GET',
    path: '/users/:userId/followers',
    access: 'member',
    params: userParamsSchema,
    query: followPageQuerySchema,
    response: personPageSchema,
  }),
  listFollowing: defineRoute({
    method: 'GET',
    path: '/users/:userId/following',
    access: 'member',
    params: userParamsSchema,
    query: followPageQuerySchema,
    response: personPageSchema,
  }),
  /** The members who follow the viewer and whom the viewer follows. */
  listFriends: defineRoute({
    method: 'GET',
    path: '/me/friends',
    access: 'member',
    query: followPageQuerySchema,
    response: personPageSchema,
  }),
  /** One page of the best matches. */
  searchPeople: defineRoute({
    method: 'GET',
    path: '/people',
    access: 'member',
    query: z.object({ text: z.string().max(MAX_SEARCH_TEXT_LENGTH) }),
    response: personPageSchema,
    rateLimit: { name: 'peopleSearch', points: 240, durationSeconds: 60 },
    isMemoryOnly: true,
  }),
  /** One page of members from the viewer's region. */
  listSuggestions: defineRoute({
    method: 'GET',
    path: '/me/suggestions',
    access: 'member',
    response: personPageSchema,
  }),
  /** Sends a request instead when the profile is followers-only. */
  follow: defineRoute({
    method: 'PUT',
    path: '/me/following/:userId',
    access: 'activeMember',
    params: userParamsSchema,
    response: z.object({ followStatus: followStatusSchema }),
    rateLimit: { name: 'follow', points: 300, durationSeconds: 3600 },
  }),
  /** Also withdraws a request. */
  unfollow: defineRoute({
    method: 'DELETE',
    path: '/me/following/:userId',
    access: 'member',
    params: userParamsSchema,
  }),
  /** Also declines a request. */
  removeFollower: defineRoute({
    method: 'DELETE',
    path: '/me/followers/:userId',
    access: 'member',
    params: userParamsSchema,
  }),
  listFollowRequests: defineRoute({
    method: 'GET',
    path: '/me/follow-requests',
    access: 'member',
    query: pageQuerySchema,
    response: personPageSchema,
  }),
  approveFollowRequest: defineRoute({
    method: 'PUT',
    path: '/me/followers/:userId',
    access: 'activeMember',
    params: userParamsSchema,
  }),
  listBlocked: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  }),
  /** `wasFollowing` lets an undo restore the blocker's own follow. */
  block: defineRoute({
    method: 'PUT',
    path: '/me/blocks/:userId',
    access: 'member',
    params: userParamsSchema,
    response: z.object({ wasFollowing: z.boolean() }),
  }),
  unblock: defineRoute({
    method: 'DELETE',
    path: '/me/blocks/:userId',
    access: 'member',
    params: userParamsSchema,
  }),
};

export interface FollowPair {
  followerId: string;
  followeeId: string;
}

/** Each event goes to both members. */
export const peopleEvents = {
  followChanged: defineEvent<FollowPair & { followStatus: FollowStatus }>('follow.changed'),
  /** `userId` is the other member. */
  blockStarted: defineEvent<{ userId: string }>('block.started'),
  blockEnded: defineEvent<{ userId: string }>('block.ended'),
};
