export type FollowRelation = 'followers' | 'following';

export interface PeopleRoutes {
  BlockedPeople: undefined;
  /** `action` is what a tap on a result opens. */
  FindPeople: { action: 'profile' | 'conversation' };
  FollowList: { userId: string; relation: FollowRelation };
  FollowRequests: undefined;
}
