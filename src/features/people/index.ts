export { subscribeToBlock, useBlockUser } from './blocking';
export { peopleFeature } from './feature';
export { FollowButton } from './FollowButton';
export { FollowRequestButtons } from './FollowRequestButtons';
export { FollowSuggestions } from './FollowSuggestions';
export { PeopleSearch } from './PeopleSearch';
export { ProfileSheet } from './ProfileSheet';
export { useRemoveFollower } from './useRemoveFollower';
export { UnblockButton } from './UnblockButton';
