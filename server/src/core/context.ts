import type { Redis } from 'ioredis';
import type { Logger } from 'pino';

import type { BlobStore } from '../adapters/blobStore/BlobStore';
import type { Mailer } from '../adapters/mailer/Mailer';
import type { ReceiptVerifier } from '../adapters/purchases/ReceiptVerifier';
import type { PushSender } from '../adapters/push/PushSender';
import type { Sfu } from '../adapters/sfu/Sfu';
import type { AppConfig } from '../config';
import type { Database } from '../database/schema';
import type { Realtime } from '../realtime/Realtime';
import type { DomainEvents } from './domainEvents';
import type { RateLimiter } from './RateLimiter';

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  /** A uniform integer from 0 to `bound - 1`. */
  getInt(bound: number): number;
}

/** What an entry point hands to `createApp`. */
export interface ServerDependencies {
  config: AppConfig;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  mailer: Mailer;
  blobStore: BlobStore;
  sfu: Sfu;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
}

/** The first parameter of every service function. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  /** Set when several API nodes share the load. */
  redis: Redis | undefined;
  realtime: Realtime;
  rateLimiter: RateLimiter;
  domainEvents: DomainEvents;
}
