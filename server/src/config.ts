import { z } from 'zod';

const DEV_SECRET_PREFIX = 'dev-';

const secretSchema = z
  .string()
  .min(32)
  .refine(secret => !secret.startsWith(DEV_SECRET_PREFIX), 'is a development default');
const listSchema = z.string().transform(list => list.split(',').map(entry => entry.trim()));

/** The settings that `createApp` reads. */
const appShape = {
  DATABASE_URL: z.string(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  REDIS_URL: z.url().optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  SERVER_SECRET: secretSchema,
  TRUSTED_PROXIES: listSchema.default([]),
  TURN_URLS: listSchema.default([]),
  TURN_SECRET: secretSchema.optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
  METRICS_TOKEN: secretSchema.optional(),
};

const productionSchema = z
  .object({
    ...appShape,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    BLOB_STORE_URL: z.url({ protocol: /^(file|https?)$/ }),
    JANUS_URL: listSchema.pipe(z.array(z.url({ protocol: /^wss?$/ }))),
    JANUS_API_SECRET: secretSchema,
  })
  .refine(config => config.TURN_URLS.length === 0 || config.TURN_SECRET !== undefined, {
    path: ['TURN_SECRET'],
    message: 'is required when TURN_URLS is set',
  });

export type ProductionConfig = z.infer<typeof productionSchema>;
export type AppConfig = Pick<ProductionConfig, keyof typeof appShape>;

/** Throws one error that names every missing or invalid variable, and never a value. */
export function parseProductionConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = productionSchema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
