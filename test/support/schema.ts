// Walks the database as it is, so that a test covers tables that did not exist when it was written.
import { randomUUID } from 'node:crypto';

/** Every column of every table, with the table and column that it points to, if any. */
export async function listColumns({ pool }) {
  const { rows } = await pool.query(`
    select attrelid::regclass::text as table, attname as name, atttypid::regtype::text as type,
      attnotnull and not atthasdef and attidentity = '' as required, confrelid::regclass::text as target,
      (select attname from pg_attribute where attrelid = confrelid and attnum = confkey[array_position(conkey, a.attnum)]) as key
    from pg_attribute a
    join pg_class on pg_class.oid = attrelid and relkind = 'r' and relnamespace = 'public'::regnamespace
    left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
    where attnum > 0 and not attisdropped`);
  return rows;
}

/** The tables, the job queue's among them, in which any of these texts appears anywhere. */
export async function tablesMentioning({ pool }, texts) {
  const { rows } = await pool.query('select relid::regclass::text as name from pg_stat_user_tables order by 1');
  const found = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(`select from ${name} entry where entry::text ilike any($1)`, [
      texts.map((text) => `%${text}%`),
    ]);
    if (rowCount > 0) found.push(name);
  }
  return found;
}

function anyValue(type) {
  if (/int|numeric|double|real|boolean/.test(type)) return 1;
  if (/time|date/.test(type)) return 'now';
  return /json|\[\]/.test(type) ? '{}' : randomUUID();
}

/** Inserts a row with the values given, making up the others that it must have, and its parents too. */
export async function plantRow(context, table, given = {}) {
  const columns = (await listColumns(context)).filter((column) => column.table === table && column.required);
  const [row, parents] = [{ ...given }, {}];
  for (const { name, type, target, key } of columns) {
    row[name] ??= target ? (parents[target] ??= await plantRow(context, target))[key] : anyValue(type);
  }
  const [names, places] = [Object.keys(row).map((name) => `"${name}"`), Object.keys(row).map((_, at) => `$${at + 1}`)];
  const { rows } = await context.pool.query(
    `insert into ${table} (${names}) values (${places}) returning *`,
    Object.values(row),
  );
  return rows[0];
}
