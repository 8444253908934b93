import { unreachableDatabase } from '@parlark/server/database/connect';
import { loadEnvironment, readSettings } from '@parlark/server/settings';
import pg from 'pg';

const USUAL_URL = 'postgres://postgres:postgres@localhost:5432/parlark';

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

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
