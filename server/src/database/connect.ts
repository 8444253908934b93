import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError';
import { serverPath } from '../paths';

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATION_LOCK = 7_218_001;

export function unreachableDatabase(cause: unknown): OperatorError {
  const { message, code } = cause as { message?: string; code?: string };
  return new OperatorError(
    `Cannot reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
  );
}

async function connectClient(pool: pg.Pool): Promise<pg.PoolClient> {
  try {
    // `connect` throws synchronously when a certificate file in the URL is missing.
    return await pool.connect();
  } catch (error) {
    throw unreachableDatabase(error);
  }
}

/** Processes that start together take turns; closing the connection releases the lock. */
async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await connectClient(pool);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: serverPath('migrations') });
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError)) throw error;
    throw new OperatorError(
      `Cannot migrate the database (${cause.message}). DATABASE_URL must name one that only Parlark uses, and its owner.`,
    );
  } finally {
    client.release(true);
  }
}

/** Connects and brings the schema up to date. */
export async function openDatabase(url: string, log: Logger): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  const onLost = (error: Error): void => log.warn({ error }, 'database connection lost');
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
  await migrateOnce(pool);
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
