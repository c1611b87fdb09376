import { peopleRoutes } from '@diwan/contract';

import { callApi, updateCachedQueries } from '../../api';
import { omitUser, updateCachedPerson } from './peopleCache';

export async function answerFollowRequest(userId: string, isApproved: boolean): Promise<void> {
  const route = isApproved ? peopleRoutes.approveFollowRequest : peopleRoutes.removeFollower;
  await callApi(route, { params: { userId } });
  updateCachedQueries(peopleRoutes.listFollowRequests, page => omitUser(page, userId));
}

export async function removeFollower(ownId: string, followerId: string): Promise<void> {
  await callApi(peopleRoutes.removeFollower, { params: { userId: followerId } });
  updateCachedPerson(followerId, { isFollower: false });
  updateCachedQueries(peopleRoutes.listFollowers, page => omitUser(page, followerId), {
    params: { userId: ownId },
    query: {},
  });
}
