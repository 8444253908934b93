import { randomUUID } from 'node:crypto';
import { routes } from '@parlark/contract/routes';
import { profileOf } from '@parlark/server/account/profile';
import { users } from '@parlark/server/account/tables';
import { openSession } from '@parlark/server/auth/sessions';
import { openDatabase } from '@parlark/server/database/connect';
import { createLog } from '@parlark/server/log';
import { createApi } from '../../app/src/services/api/client';
import { createHttpTransport } from '../../app/src/services/api/transport';
import { createDatabaseIfMissing, devDatabaseUrl, dropDatabase, withDatabaseName } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/devServer';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const proFor = (days) => ({ isPro: true, proExpiresAt: new Date(Date.now() + days * DAY_MS).toISOString() });

export async function createThrowAwayDatabase() {
  const url = withDatabaseName(devDatabaseUrl(), `parlark_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}

/** The app's own client, which also holds every reply to the contract. */
export function checkedApi(transport, token) {
  const api = createApi(transport, { token });
  return async (route, input = {}) => {
    const reply = await api(route, input, { timeoutMs: 120_000 });
    routes[route].reply.parse(reply);
    return reply;
  };
}

function accessTo(url, db) {
  const transport = createHttpTransport(url);
  return {
    url,
    transport,
    db,
    signedOut: checkedApi(transport),
    as: (token) => checkedApi(transport, token),

    /** A signed-in golfer with a finished profile, made directly so that no rate limit or password hash slows a test. */
    async addGolfer(fields = {}) {
      const profile = {
        email: `${randomUUID()}@parlark.test`,
        displayName: 'Sam',
        gender: 'male',
        emailConfirmed: true,
      };
      const [row] = await db
        .insert(users)
        .values({ ...profile, ...fields })
        .returning();
      const token = await openSession(db, { userId: row.id, scope: 'full', deviceName: 'Test' });
      return { id: row.id, user: profileOf(row), token, api: checkedApi(transport, token) };
    },
  };
}

/** For a server that some other process runs. */
export async function reachServer(url, databaseUrl) {
  return accessTo(url, (await openDatabase(databaseUrl, createLog('error'))).db);
}

/** The real server with dev's stand-ins, on a throw-away database unless it is given `databaseUrl` to share. */
export async function startTestServer({ databaseUrl, environment = {}, ...options } = {}) {
  const database = databaseUrl ? { url: databaseUrl, drop: async () => {} } : await createThrowAwayDatabase();
  const running = await startDevServer(
    { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error', ...environment },
    options,
  );
  return {
    ...accessTo(`http://127.0.0.1:${running.port}`, running.context.db),
    databaseUrl: database.url,
    context: running.context,
    async close() {
      await running.close();
      await database.drop();
    },
  };
}
