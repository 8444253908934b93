import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The table that rate-limiter-flexible counts in. Keys are hashed, so a row names nobody. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
