import { z } from 'zod';

import { idSchema, timestampSchema } from '../core';

export const PASSKEY_CHALLENGE_TTL_MS = 5 * 60_000;
export const MAX_PASSKEYS_PER_ACCOUNT = 10;

const encodedBytesSchema = z.base64url().min(1).max(8192);
const credentialTypeSchema = z.literal('public-key');

// The WebAuthn JSON forms, limited to the fields that both phone platforms read and write.

export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  timeout: z.number(),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.number(),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

export const passkeyAttestationSchema = z.object({
  id: encodedBytesSchema.max(1364),
  response: z.object({ clientDataJSON: encodedBytesSchema, attestationObject: encodedBytesSchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
});
export type Passkey = z.infer<typeof passkeySchema>;
