import { runEntry } from '@parlark/server/operatorError';
import { startSeededServer } from './seededServer';

await runEntry(async () => {
  await startSeededServer();
});
