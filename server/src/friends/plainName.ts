import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A name without its accents. Unlike `unaccent`, these functions are immutable, so an index can use them. */
export function plainName(name: SQLWrapper | string): SQL {
  return sql`regexp_replace(normalize(${name}, NFD), '[\\u0300-\\u036f]', '', 'g')`;
}
