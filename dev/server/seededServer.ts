import { closeOnSignal, type RunningServer } from '@parlark/server/server';
import { loadEnvironment, type Environment } from '@parlark/server/settings';
import { TEST_LOGINS, TEST_PASSWORD } from '../common/testLogins';
import { claimForDevelopment, createDatabaseIfMissing, devDatabaseUrl } from './database';
import { startDevServer, type DevServerOptions } from './devServer';
import { seed } from './seed/seed';

export async function startSeededServer(
  defaults: Environment = {},
  options?: DevServerOptions,
): Promise<RunningServer> {
  const DATABASE_URL = devDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  await claimForDevelopment(DATABASE_URL);
  await seed(DATABASE_URL);
  const server = await startDevServer({ LOG_LEVEL: 'warn', ...defaults, ...loadEnvironment(), DATABASE_URL }, options);
  closeOnSignal(server);

  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`API: http://localhost:${server.port}`);
  console.log(`Test logins: ${emails.join(', ')} (password ${TEST_PASSWORD})`);
  return server;
}
