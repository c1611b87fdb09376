import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import type { RateLimit } from '@diwan/contract';

import { AppError } from './AppError';

type Counter = RateLimiterMemory | RateLimiterRedis;

export class RateLimiter {
  private readonly counters = new Map<string, Counter>();

  constructor(private readonly redis: Redis | undefined) {}

  /** Throws `RATE_LIMITED` when `key` has used up `limit`. */
  async consume(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getCounter(limit).consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const message = `Limit ${limit.name} allows ${limit.points} requests in ${limit.durationSeconds} s`;
      throw new AppError('RATE_LIMITED', message, error.msBeforeNext);
    }
  }

  private getCounter(limit: RateLimit): Counter {
    const counter = this.counters.get(limit.name) ?? this.createCounter(limit);
    this.counters.set(limit.name, counter);
    return counter;
  }

  private createCounter({ name, points, durationSeconds }: RateLimit): Counter {
    const options = { keyPrefix: name, points, duration: durationSeconds };
    const memoryCounter = new RateLimiterMemory(options);
    return this.redis
      ? new RateLimiterRedis({
          ...options,
          storeClient: this.redis,
          insuranceLimiter: memoryCounter,
        })
      : memoryCounter;
  }
}
