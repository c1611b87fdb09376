import { peopleRoutes, userRoutes } from '@diwan/contract';

import { buildUserInput, followMember } from '../../support/people';
import {
  ACTIVE_OWNER_ONLY,
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
  UNBLOCKED_ACTIVE_MEMBERS,
  UNBLOCKED_MEMBERS,
} from '../authorizationSupport/expectations';

const addressOwner = ({ owner }) => buildUserInput(owner);

async function addressPrivateOwner({ owner }) {
  await owner.call(userRoutes.updateSettings, { body: { profileVisibility: 'followers' } });
  return buildUserInput(owner);
}

async function addressRequester({ server, owner }) {
  await addressPrivateOwner({ owner });
  const requester = await server.createMember();
  await followMember(requester, owner);
  return buildUserInput(requester);
}

export default [
  defineExpectation(peopleRoutes.getProfile, UNBLOCKED_MEMBERS, addressOwner),
  ...[peopleRoutes.listFollowers, peopleRoutes.listFollowing].flatMap(route => [
    defineExpectation(route, UNBLOCKED_MEMBERS, addressOwner),
    defineExpectation(route, OWNER_ONLY, addressPrivateOwner),
  ]),
  defineExpectation(peopleRoutes.listFriends, MEMBERS),
  defineExpectation(peopleRoutes.searchPeople, MEMBERS, ({ owner }) => ({
    query: { text: owner.profile.handle },
  })),
  defineExpectation(peopleRoutes.listSuggestions, MEMBERS),
  defineExpectation(
    peopleRoutes.follow,
    { ...UNBLOCKED_ACTIVE_MEMBERS, owner: 'INVALID_INPUT' },
    addressOwner,
  ),
  defineExpectation(peopleRoutes.unfollow, MEMBERS, addressOwner),
  defineExpectation(peopleRoutes.removeFollower, MEMBERS, addressRequester),
  defineExpectation(peopleRoutes.listFollowRequests, MEMBERS, addressRequester),
  defineExpectation(peopleRoutes.approveFollowRequest, ACTIVE_OWNER_ONLY, addressRequester),
  defineExpectation(peopleRoutes.listBlocked, MEMBERS),
  defineExpectation(peopleRoutes.block, { ...MEMBERS, owner: 'NOT_FOUND' }, addressOwner),
  defineExpectation(peopleRoutes.unblock, MEMBERS, addressOwner),
];
