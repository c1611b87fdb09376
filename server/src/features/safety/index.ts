export { ERASURE_DELAY_MS, erasePendingAccounts } from './accountDeletion';
export { updateRoleByEmail } from './memberRepository';
export { registerSafety } from './register';
