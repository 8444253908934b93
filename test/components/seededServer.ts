// The real server with dev's seed, in a process of its own because it cannot load among React Native's globals.
import { seed } from '../../dev/server/seed/seed';
import { startTestServer } from '../support/server';

const server = await startTestServer();
process.on('disconnect', () => server.close().then(() => process.exit()));
await seed(server.databaseUrl);
process.send(server.url);
