import type { AppFeature } from '../../navigation/AppFeature';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { FindPeopleScreen } from './FindPeopleScreen';
import { FollowListScreen } from './FollowListScreen';
import { FollowRequestsScreen } from './FollowRequestsScreen';
import { PeopleRuntime } from './PeopleRuntime';

export const peopleFeature: AppFeature = {
  Runtime: PeopleRuntime,
  screens: {
    BlockedPeople: { component: BlockedPeopleScreen, path: 'settings/blocked' },
    FindPeople: { component: FindPeopleScreen },
    FollowList: { component: FollowListScreen },
    FollowRequests: { component: FollowRequestsScreen },
  },
};
