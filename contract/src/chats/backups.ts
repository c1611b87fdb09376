import { z } from 'zod';

import { defineRoute, idSchema, timestampSchema } from '../core';
import { accountSchema, publicKeySchema } from '../users';
import { keyIdSchema, nonceSchema } from './schemas';

export const BACKUP_PASSWORD_MIN_LENGTH = 10;
export const BACKUP_PASSWORD_MAX_LENGTH = 200;
export const BACKUP_OPS_LIMIT = 3;
export const BACKUP_MEMORY_LIMIT_BYTES = 64 * 1024 * 1024;
export const MAX_BACKUP_COUNT = 8;

/** The upper bounds keep a forged backup from exhausting the phone that opens it. */
export const encryptedBackupSchema = z.object({
  version: z.literal(1),
  opsLimit: z.int().min(BACKUP_OPS_LIMIT).max(10),
  memoryLimitBytes: z
    .int()
    .min(BACKUP_MEMORY_LIMIT_BYTES)
    .max(4 * BACKUP_MEMORY_LIMIT_BYTES),
  /** 16 bytes in standard base64. */
  salt: z.base64().length(24),
  nonce: nonceSchema,
  blob: z.base64().min(1).max(40_000),
  /** The keys inside `blob`. */
  keyIds: z.array(keyIdSchema).min(1).max(200),
});

export const backupSchema = encryptedBackupSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export type EncryptedBackup = z.infer<typeof encryptedBackupSchema>;
export type Backup = z.infer<typeof backupSchema>;

/** Newest first. */
const backupListSchema = z.object({ backups: z.array(backupSchema) });

/** A suspended member needs these in order to read, so they require only `member`. */
export const keyRoutes = {
  /** "Start fresh". Signs every other device out. */
  replacePublicKey: defineRoute({
    method: 'PUT',
    path: '/me/public-key',
    access: 'member',
    body: z.object({ publicKey: publicKeySchema }),
    response: accountSchema,
    rateLimit: { name: 'keyReplacement', points: 10, durationSeconds: 3600 },
  }),
  listBackups: defineRoute({
    method: 'GET',
    path: '/me/backups',
    access: 'member',
    response: backupListSchema,
  }),
  /** Replaces the backups whose keys it all holds, and keeps the others. A retry is harmless. */
  saveBackup: defineRoute({
    method: 'POST',
    path: '/me/backups',
    access: 'member',
    body: encryptedBackupSchema,
    response: backupListSchema,
    rateLimit: { name: 'backupSave', points: 30, durationSeconds: 3600 },
  }),
  deleteBackup: defineRoute({
    method: 'DELETE',
    path: '/me/backups/:backupId',
    access: 'member',
    params: z.object({ backupId: idSchema }),
    response: backupListSchema,
  }),
};
