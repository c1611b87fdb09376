export { AccountContext, useAccount, useOwnProfile } from './AccountContext';
export {
  applyLayoutDirection,
  changeLanguage,
  getPreferredLanguage,
  requiresReload,
} from './language';
export { updatePreferences, usePreferencesStore } from './preferencesStore';
export {
  getAccountStoragePrefix,
  getSession,
  loadSession,
  saveAccount,
  saveSession,
  useSessionStore,
} from './sessionStore';
