import type { SignInResult } from '@diwan/contract';

import { startSession } from '../../src/api';
import { addKeyPair } from '../../src/features/keys';

export async function signInAsTestMember({
  token,
  account,
  secretKey,
}: SignInResult & { secretKey: string }): Promise<void> {
  if (account.profile)
    await addKeyPair(account.id, { publicKey: account.profile.publicKey, secretKey });
  await startSession({ token, account });
}
