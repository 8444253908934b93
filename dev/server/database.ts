import { unreachableDatabase } from '@parlark/server/database/connect';
import { OperatorError } from '@parlark/server/operatorError';
import { loadEnvironment, readSettings } from '@parlark/server/settings';
import pg from 'pg';

const USUAL_URL = 'postgres://postgres:postgres@localhost:5432/parlark_dev';

export function devDatabaseUrl(): string {
  return readSettings({ DATABASE_URL: USUAL_URL, ...loadEnvironment() }).DATABASE_URL;
}

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs a job on the same PostgreSQL from outside the database that `url` names. */
async function administer(url: string, job: (client: pg.Client, name: string) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: unknown) => {
    throw unreachableDatabase(error);
  });
  try {
    await job(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return administer(url, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
}

/**
 * Marks the database as one for development, or throws if a production server has used it. Any server creates the
 * `graphile_worker` schema, and only the dev server creates `parlark_dev`.
 */
export async function claimForDevelopment(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    const { rows } = await client.query<{ nspname: string }>('select nspname from pg_namespace');
    const schemas = rows.map(({ nspname }) => nspname);
    if (schemas.includes('graphile_worker') && !schemas.includes('parlark_dev')) {
      throw new OperatorError(
        'DATABASE_URL names a database that `npm start` has served, which must not get test logins. Give it another name.',
      );
    }
    await client.query('create schema if not exists parlark_dev');
  } finally {
    await client.end();
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
