import { z } from 'zod';

import { defineEvent, defineRoute, idSchema } from '../core';
import {
  accountSchema,
  displayNameSchema,
  dmPolicySchema,
  handleSchema,
  languageSchema,
  profileVisibilitySchema,
  publicKeySchema,
  regionSchema,
  themeIndexSchema,
  type Account,
} from './schemas';

export const USERS_ERROR_STATUSES = { HANDLE_TAKEN: 409 } as const;

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  region: regionSchema,
});

export const newProfileSchema = profileFieldsSchema.extend({
  avatarMediaId: idSchema.nullable().default(null),
  language: languageSchema,
  theme: themeIndexSchema,
  publicKey: publicKeySchema,
});

export const profileChangesSchema = profileFieldsSchema
  .extend({ avatarMediaId: idSchema.nullable() })
  .partial();

export const settingsChangesSchema = z
  .object({
    language: languageSchema,
    theme: themeIndexSchema,
    dmPolicy: dmPolicySchema,
    profileVisibility: profileVisibilitySchema,
    isListeningHidden: z.boolean(),
  })
  .partial();

export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type NewProfile = z.infer<typeof newProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

export const userRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/me',
    access: 'session',
    response: accountSchema,
  }),
  /** An account has one profile, so a retry returns the profile that exists. */
  createProfile: defineRoute({
    method: 'POST',
    path: '/me/profile',
    access: 'session',
    body: newProfileSchema,
    response: accountSchema,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/me/profile',
    access: 'activeMember',
    body: profileChangesSchema,
    response: accountSchema,
  }),
  updateSettings: defineRoute({
    method: 'PATCH',
    path: '/me/settings',
    access: 'member',
    body: settingsChangesSchema,
    response: accountSchema,
  }),
  checkHandle: defineRoute({
    method: 'GET',
    path: '/handles/:handle',
    access: 'session',
    params: z.object({ handle: handleSchema }),
    response: z.object({ isAvailable: z.boolean() }),
    rateLimit: { name: 'handleCheck', points: 120, durationSeconds: 60 },
    isMemoryOnly: true,
  }),
};

export const userEvents = {
  accountUpdated: defineEvent<Account>('account.updated'),
};
