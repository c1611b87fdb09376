export { randomUUID as createIdempotencyKey } from 'expo-crypto';

export {
  clearAccountFromDevice,
  registerAccountCleanup,
  signOut,
  startSession,
  updateAccountSettings,
} from './account';
export { ApiError, hasErrorCode } from './ApiError';
export { configureApi } from './configureApi';
export { callApi } from './httpClient';
export { downloadMedia, getMediaSource, uploadMedia } from './media';
export {
  refetchAllQueries,
  refetchQueries,
  switchQueryCache,
  updateCachedQueries,
} from './queryCache';
export {
  isSocketConnected,
  sendCommand,
  subscribeToConnect,
  subscribeToDisconnect,
  subscribeToEvent,
  useIsConnected,
  useIsOffline,
  useSocketEvent,
} from './socketClient';
export { useApiQuery } from './useApiQuery';
export { useLiveConnection } from './useLiveConnection';
export { usePagedQuery, type PagedQuery } from './usePagedQuery';
export { useIdempotencyKey } from './useIdempotencyKey';
