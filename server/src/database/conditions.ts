import { sql, type Column, type SQL } from 'drizzle-orm';

/** As `inArray`, but with one parameter however many ids there are. */
export function isAmong(column: Column, ids: readonly (string | undefined)[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(ids.filter(Boolean))])})`;
}

/**
 * `isAmong` for a prepared statement. The subquery hides the array's length from the planner, which would otherwise
 * plan every execution again, and choose a sequential scan for a long array.
 */
export function isAmongPlaceholder(column: Column, placeholderName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::${arrayType})::${arrayType})`;
}
