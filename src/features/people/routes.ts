export interface PeopleRoutes {
  BlockedPeople: undefined;
  /** `action` is what a tap on a result opens. */
  FindPeople: { action: 'profile' | 'conversation' };
}
