export { registerUsers } from './register';
export { getAccount, lockUser, updatePrivateProfile, updateUser } from './repository';
export {
  buildUserSearchKey,
  createProfile,
  findOrCreateAccountId,
  publishAccount,
} from './service';
export { findVisibleUser, listBlockedUserIds, selectUserSummary } from './userSummary';
