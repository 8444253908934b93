import { hash } from '@node-rs/argon2';
import { users } from '@parlark/server/account/tables';
import { openDatabase } from '@parlark/server/database/connect';
import { createLog } from '@parlark/server/log';
import { TEST_LOGINS, TEST_PASSWORD } from '../../shared/testLogins';

export async function seed(databaseUrl: string): Promise<void> {
  const { db, pool } = await openDatabase(databaseUrl, createLog('warn'));
  const passwordHash = await hash(TEST_PASSWORD);
  const logins = Object.values(TEST_LOGINS).map(({ label, email }) => ({ email, passwordHash, displayName: label }));
  await db.insert(users).values(logins).onConflictDoNothing();
  await pool.end();
}
