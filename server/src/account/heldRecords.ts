// Finds a golfer's rows by the database's own foreign keys, so that a table added later is exported too.
import type { AccountExport } from '@parlark/contract/account';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';

/** Keys to the account or to outside services. In a file on someone's desktop they would only be a risk. */
const SECRET_COLUMN = /hash|token|secret|provider_ref|approval_url/;

/** Rows of a table that are left out, given the golfer's id. */
const LEFT_OUT: Record<string, (userId: string) => SQL> = {
  // These are in the export's `rounds` already.
  rounds: () => sql`true`,
  cards: () => sql`status <> 'deleted'`,
  // A golfer is never told who has blocked them.
  friendships: (userId) => sql`status = 'blocked' and b = ${userId}`,
};

async function findPointersToUsers(db: Database): Promise<{ table: string; columns: string[] }[]> {
  const { rows } = await db.execute<{ table: string; columns: string[] }>(sql`
    select relname as table, array_agg(attname::text) as columns
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass
    group by relname order by relname`);
  return rows;
}

async function selectWithoutSecrets(db: Database, query: SQL): Promise<Record<string, unknown>[]> {
  const { rows } = await db.execute<{ row: object }>(sql`select to_json(found.*) as row from (${query}) found`);
  return rows.map(({ row }) => Object.fromEntries(Object.entries(row).filter(([name]) => !SECRET_COLUMN.test(name))));
}

export async function findHeldRecords(db: Database, userId: string): Promise<AccountExport['records']> {
  const records: AccountExport['records'] = {};
  for (const { table, columns } of await findPointersToUsers(db)) {
    const pointers = sql.join(
      columns.map((column) => sql.identifier(column)),
      sql`, `,
    );
    const isLeftOut = LEFT_OUT[table]?.(userId) ?? sql`false`;
    records[table] = await selectWithoutSecrets(
      db,
      sql`select * from ${sql.identifier(table)} where ${userId}::uuid in (${pointers}) and (${isLeftOut}) is not true`,
    );
  }
  // The strokes on a card that the golfer has deleted stay with its group.
  records.hole_scores = await selectWithoutSecrets(
    db,
    sql`select * from hole_scores where (round_id, player_id) in (
      select round_id, id from cards where user_id = ${userId} and status = 'deleted')`,
  );
  return records;
}
