import { hash } from 'node:crypto';
import type { RateLimit } from '@parlark/contract/route';
import { countOf } from '@parlark/rules/format';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../http/errors';

export interface RateLimiter {
  /** Counts one use of `action` by `who`, across all processes, and refuses with a 429 past the limit. */
  consume(action: string, who: string, limit: RateLimit): Promise<void>;
  /** Counts in the same way, and answers false past the limit. */
  allows(action: string, who: string, limit: RateLimit): Promise<boolean>;
  reset(action: string, who: string, limit: RateLimit): Promise<void>;
}

function tooMany({ msBeforeNext }: RateLimiterRes): HttpError {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = seconds < 90 ? countOf(seconds, 'second') : countOf(Math.ceil(seconds / 60), 'minute');
  return new HttpError(429, 'rate_limited', `Too many tries. Wait ${wait} and try again.`, {
    'Retry-After': `${seconds}`,
  });
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const counters = new Map<string, RateLimiterPostgres>();

  function counterFor(action: string, { requests, seconds }: RateLimit): RateLimiterPostgres {
    const counter =
      counters.get(action) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: action,
        points: requests,
        duration: seconds,
      });
    counters.set(action, counter);
    return counter;
  }

  /** Null while within the limit. */
  async function count(action: string, who: string, limit: RateLimit): Promise<RateLimiterRes | null> {
    try {
      await counterFor(action, limit).consume(hash('sha256', who));
      return null;
    } catch (error) {
      if (error instanceof RateLimiterRes) return error;
      throw error;
    }
  }

  return {
    async consume(action, who, limit) {
      const excess = await count(action, who, limit);
      if (excess) throw tooMany(excess);
    },
    allows: async (action, who, limit) => (await count(action, who, limit)) === null,
    async reset(action, who, limit) {
      await counterFor(action, limit).delete(hash('sha256', who));
    },
  };
}
