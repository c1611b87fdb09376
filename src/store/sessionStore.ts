import { create } from 'zustand';

import type { Account, SignInResult } from '@diwan/contract';

import { getPlatform } from '../platform';

const STORAGE_KEY = 'session.v1';

/** Held in memory too, because the secure store is unreadable while the phone is locked. */
export const useSessionStore = create<{ session: SignInResult | null }>(() => ({ session: null }));

export function getSession(): SignInResult | null {
  return useSessionStore.getState().session;
}

export async function loadSession(): Promise<void> {
  const storedSession = await getPlatform().secureStore.getItem(STORAGE_KEY);
  useSessionStore.setState({ session: storedSession ? JSON.parse(storedSession) : null });
}

export async function saveSession(session: SignInResult | null): Promise<void> {
  const { secureStore } = getPlatform();
  useSessionStore.setState({ session });
  await (session
    ? secureStore.setItem(STORAGE_KEY, JSON.stringify(session))
    : secureStore.deleteItem(STORAGE_KEY));
}

/** Ignores a response that arrives after its account has signed out. */
export async function saveAccount(account: Account): Promise<void> {
  const session = getSession();
  if (session?.account.id === account.id) await saveSession({ ...session, account });
}

/** The prefix of AsyncStorage keys that a confirmed sign-out removes. */
export function getAccountStoragePrefix(userId: string): string {
  return `account.${userId}.`;
}
