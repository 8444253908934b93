const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(require.resolve('./seededServer.ts'), { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (typeof url !== 'string') throw new Error('The server did not start.');
  process.env.SEEDED_SERVER_URL = url;
  globalThis.seededServer = server;
};
