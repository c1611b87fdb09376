import { z } from 'zod';

import { deviceNameSchema, signInResultSchema } from '../auth';
import { defineRoute, idSchema } from '../core';
import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  passkeySchema,
} from './schemas';

export const passkeyRoutes = {
  startRegistration: defineRoute({
    method: 'POST',
    path: '/passkeys/options',
    access: 'activeMember',
    response: passkeyCreationOptionsSchema,
    rateLimit: { name: 'passkeyRegistration', points: 30, durationSeconds: 3600 },
  }),
  finishRegistration: defineRoute({
    method: 'POST',
    path: '/passkeys',
    access: 'activeMember',
    body: z.object({ credential: passkeyAttestationSchema, deviceName: deviceNameSchema }),
    response: passkeySchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/passkeys',
    access: 'member',
    response: z.array(passkeySchema),
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/passkeys/:passkeyId',
    access: 'member',
    params: z.object({ passkeyId: idSchema }),
  }),
  startSignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/start',
    access: 'public',
    response: passkeyRequestOptionsSchema,
    // Keyed on the IP address, which many members of one carrier share.
    rateLimit: { name: 'passkeySignInStart', points: 300, durationSeconds: 600 },
  }),
  finishSignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/verify',
    access: 'public',
    body: z.object({ credential: passkeyAssertionSchema, deviceName: deviceNameSchema }),
    response: signInResultSchema,
  }),
};

/** The files that let each platform trust the app with this host's passkeys. */
export const appAssociationRoutes = {
  getAppleAssociation: defineRoute({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    response: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
  }),
  getAndroidAssociation: defineRoute({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
