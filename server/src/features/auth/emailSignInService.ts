import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RATE_LIMITS,
  SIGN_IN_CODE_TTL_MS,
  type Language,
  type SignInResult,
} from '@diwan/contract';

import { AppError, hashWithServerSecret, type ServerContext } from '../../core';
import { findOrCreateAccountId } from '../users';
import { assertAddressNotDeleted } from './deletedAddresses';
import { createSession } from './sessionService';
import { consumeSignInCode, recordAttempt, replaceSignInCode } from './signInCodeRepository';
import { buildSignInMail } from './signInMail';

function hashCode(context: ServerContext, email: string, code: string): string {
  return hashWithServerSecret(context, `${email} ${code}`);
}

/** Reads no account, so neither the reply nor its timing shows whether one exists. */
export async function startEmailSignIn(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const emailHash = hashWithServerSecret(context, email);
  for (const limit of SIGN_IN_CODE_RATE_LIMITS) await context.rateLimiter.consume(limit, emailHash);

  const code = String(context.random.getInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const expiresAt = new Date(context.clock.getNow().getTime() + SIGN_IN_CODE_TTL_MS);
  await replaceSignInCode(context.db, {
    emailHash,
    codeHash: hashCode(context, email, code),
    expiresAt,
  });

  try {
    await context.mailer.send(buildSignInMail(email, language, code));
  } catch (error) {
    context.logger.error({ err: error }, 'sign-in mail failed');
    throw new AppError('MAIL_UNAVAILABLE', 'The mail server did not accept the message');
  }
}

export async function verifyEmailSignIn(
  context: ServerContext,
  { email, code, deviceName }: { email: string; code: string; deviceName: string },
): Promise<SignInResult> {
  const emailHash = hashWithServerSecret(context, email);
  const isValid =
    (await recordAttempt(context.db, emailHash, context.clock.getNow())) &&
    (await consumeSignInCode(context.db, emailHash, hashCode(context, email, code)));
  if (!isValid) throw new AppError('INVALID_CODE', 'The code is wrong, expired or out of attempts');

  // Only after a correct code, so that nobody but its owner learns that the address had an account.
  await assertAddressNotDeleted(context, email);
  return createSession(context, await findOrCreateAccountId(context, email), deviceName);
}
