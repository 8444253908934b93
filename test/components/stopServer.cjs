const { once } = require('node:events');

module.exports = async () => {
  globalThis.seededServer.disconnect();
  await once(globalThis.seededServer, 'exit');
};
