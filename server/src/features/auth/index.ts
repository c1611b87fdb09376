export { recordDeletedAddress } from './deletedAddresses';
export { registerAuth } from './register';
export { createSession, revokeSessions, revokeSessionsOfUser } from './sessionService';
