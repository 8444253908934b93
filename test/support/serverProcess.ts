// A second server on a test's database, as a process of its own. This file is also that process's entry.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startTestServer } from './server';

const THIS_FILE = fileURLToPath(import.meta.url);

export async function startServerProcess(options) {
  const child = fork(THIS_FILE, [JSON.stringify(options)], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The second server did not start.');
  return {
    url,
    close() {
      child.disconnect();
      return exited;
    },
  };
}

if (process.argv[1] === THIS_FILE) {
  process.on('disconnect', () => process.exit());
  process.send((await startTestServer(JSON.parse(process.argv[2]))).url);
}
