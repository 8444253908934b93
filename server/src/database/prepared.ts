import { remembered } from '@parlark/rules/remembered';
import type { Database } from './connect';

/**
 * Memoizes `prepare` for each database handle. Drizzle then builds the SQL once per process, and PostgreSQL parses
 * it once per connection.
 */
export function definePreparedQuery<Query extends object>(prepare: (db: Database) => Query): (db: Database) => Query {
  return remembered(prepare);
}
