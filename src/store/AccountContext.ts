import { createContext, useContext } from 'react';

import type { Account, OwnProfile } from '@diwan/contract';

/** A context rather than a store selector: a screen keeps its account until it has unmounted. */
export const AccountContext = createContext<Account | null>(null);

/** For screens behind sign-in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a session');
  return account;
}

/** For screens behind profile setup. */
export function useOwnProfile(): OwnProfile {
  const { profile } = useAccount();
  if (!profile) throw new Error('useOwnProfile requires a profile');
  return profile;
}
