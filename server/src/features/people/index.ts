export { registerPeople } from './register';
export { areFriends, isFollowing } from './relationRepository';
