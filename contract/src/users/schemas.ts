import { z } from 'zod';

import { createNormalizedSchema, idSchema } from '../core';
import { effectIdSchema, frameIdSchema } from '../items';
import { normalizeDisplayName, normalizeHandle } from '../text';

export const REGIONS = ['rojava', 'bakur', 'basur', 'rojhilat'] as const;
export const LANGUAGES = ['ku', 'ckb', 'ar', 'en', 'de', 'tr'] as const;
export const THEME_COUNT = 11;

export const regionSchema = z.enum(REGIONS);
export const languageSchema = z.enum(LANGUAGES);
export const themeIndexSchema = z
  .int()
  .min(0)
  .max(THEME_COUNT - 1);
export const dmPolicySchema = z.enum(['everyone', 'followed', 'nobody']);
export const profileVisibilitySchema = z.enum(['everyone', 'followers']);
export const handleSchema = createNormalizedSchema(normalizeHandle, 'invalidHandle');
export const displayNameSchema = createNormalizedSchema(normalizeDisplayName, 'invalidDisplayName');
/** 32 bytes in standard base64. */
export const publicKeySchema = z
  .base64()
  .length(44)
  .regex(/[^=]=$/);

/** What identifies a member wherever their name appears. */
export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  verified: z.boolean(),
  equippedFrameId: frameIdSchema.nullable(),
});

export const ownProfileSchema = userSummarySchema.extend({
  region: regionSchema,
  language: languageSchema,
  theme: themeIndexSchema,
  role: z.enum(['member', 'staff']),
  status: z.enum(['active', 'suspended', 'deleted']),
  equippedEffectId: effectIdSchema.nullable(),
  publicKey: z.string(),
});

/** Returned to its owner only. `profile` is null until profile setup. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  dmPolicy: dmPolicySchema,
  profileVisibility: profileVisibilitySchema,
  isListeningHidden: z.boolean(),
  profile: ownProfileSchema.nullable(),
});

export type Region = z.infer<typeof regionSchema>;
export type Language = z.infer<typeof languageSchema>;
export type DmPolicy = z.infer<typeof dmPolicySchema>;
export type ProfileVisibility = z.infer<typeof profileVisibilitySchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type OwnProfile = z.infer<typeof ownProfileSchema>;
export type Account = z.infer<typeof accountSchema>;
export type UserRole = OwnProfile['role'];
export type UserStatus = OwnProfile['status'];
