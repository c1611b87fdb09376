import { peopleRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import { blockUser, unblockUser } from './blockService';
import { approveFollowRequest, endFollow, followUser } from './followService';
import { listBlocked, listFollowRequests, listFollows } from './listRepository';
import { getProfile, listVisibleFollows } from './profileService';
import { listSuggestions, searchPeople } from './searchRepository';

export function registerPeople({ context, http }: FeatureHost): void {
  const { db } = context;

  http.handle(peopleRoutes.getProfile, ({ userId, params }) =>
    getProfile(context, userId, params.userId),
  );
  http.handle(peopleRoutes.listFollowers, ({ userId, params, query }) =>
    listVisibleFollows(db, { ...params, ...query, viewerId: userId, relation: 'followers' }),
  );
  http.handle(peopleRoutes.listFollowing, ({ userId, params, query }) =>
    listVisibleFollows(db, { ...params, ...query, viewerId: userId, relation: 'following' }),
  );
  http.handle(peopleRoutes.listFriends, ({ userId, query }) =>
    listFollows(db, { ...query, userId, viewerId: userId, relation: 'friends' }),
  );
  http.handle(peopleRoutes.searchPeople, ({ userId, query }) =>
    searchPeople(db, userId, query.text),
  );
  http.handle(peopleRoutes.listSuggestions, ({ userId }) => listSuggestions(db, userId));

  http.handle(peopleRoutes.follow, async ({ userId, params }) => ({
    followStatus: await followUser(context, { followerId: userId, followeeId: params.userId }),
  }));
  http.handle(peopleRoutes.unfollow, ({ userId, params }) =>
    endFollow(context, { followerId: userId, followeeId: params.userId }),
  );
  http.handle(peopleRoutes.removeFollower, ({ userId, params }) =>
    endFollow(context, { followerId: params.userId, followeeId: userId }),
  );
  http.handle(peopleRoutes.listFollowRequests, ({ userId, query }) =>
    listFollowRequests(db, userId, query.cursor),
  );
  http.handle(peopleRoutes.approveFollowRequest, ({ userId, params }) =>
    approveFollowRequest(context, { followerId: params.userId, followeeId: userId }),
  );

  http.handle(peopleRoutes.listBlocked, ({ userId, query }) =>
    listBlocked(db, userId, query.cursor),
  );
  http.handle(peopleRoutes.block, ({ userId, params }) =>
    blockUser(context, { blockerId: userId, blockedId: params.userId }),
  );
  http.handle(peopleRoutes.unblock, ({ userId, params }) =>
    unblockUser(context, { blockerId: userId, blockedId: params.userId }),
  );
}
