import { peopleEvents, peopleRoutes } from '@diwan/contract';

import { refetchAllQueries, refetchQueries, useSocketEvent } from '../../api';
import { useAccount } from '../../store';
import { applyBlock } from './blocking';
import { updateCachedPerson } from './peopleCache';

/** Applies follows and blocks from other members and from the member's other devices. */
export function PeopleRuntime(): null {
  const ownId = useAccount().id;

  useSocketEvent(peopleEvents.followChanged, ({ followerId, followeeId, followStatus }) => {
    if (followerId === ownId) {
      // An open list keeps the row of an unfollowed member, so that a slip is easy to undo.
      updateCachedPerson(followeeId, { followStatus });
    } else {
      updateCachedPerson(followerId, { isFollower: followStatus === 'following' });
      void refetchQueries(peopleRoutes.listFollowers, { params: { userId: ownId }, query: {} });
      void refetchQueries(peopleRoutes.listFollowRequests);
    }
    for (const userId of [followerId, followeeId])
      void refetchQueries(peopleRoutes.getProfile, { params: { userId } });
    void refetchQueries(peopleRoutes.listFriends);
  });
  useSocketEvent(peopleEvents.blockStarted, ({ userId }) => applyBlock(userId));
  // The member's content can belong in any open list again.
  useSocketEvent(peopleEvents.blockEnded, () => void refetchAllQueries());

  return null;
}
