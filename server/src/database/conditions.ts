import { sql, type Column, type SQL } from 'drizzle-orm';

/** As `inArray`, but with one parameter however many ids there are. */
export function isAmong(column: Column, ids: readonly (string | undefined)[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(ids.filter(Boolean))])})`;
}
