import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serverPath } from '@parlark/server/paths';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowAwayDatabase, startTestServer } from '../support/server';

/** Applies only the first `migrationCount` migrations. */
async function migratePartially(db, migrationCount) {
  const directory = await mkdtemp(path.join(tmpdir(), 'parlark-migrations-'));
  await cp(serverPath('migrations'), directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }));
  await migrate(db, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

test('a course stored under the initial schema is found by prefix after migration', async () => {
  const database = await createThrowAwayDatabase();
  onTestFinished(database.drop);
  const db = drizzle(database.url);
  await migratePartially(db, 2);
  await db.$client.query(
    `insert into courses (id, name, lat, lng, standing, terms) values ($1, 'Elm Park', 52, -1, 'confirmed', 'elm park')`,
    [randomUUID()],
  );
  await db.$client.end();

  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(server.close);
  const golfer = await server.addGolfer();

  expect(await golfer.api('GET /courses', { query: { q: 'el' } })).toMatchObject({ courses: [{ name: 'Elm Park' }] });
});
