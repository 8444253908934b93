import { runEntry } from './operatorError';
import { serverPath } from './paths';
import { closeOnSignal, startServer } from './server';
import { createRealServices } from './services';
import { loadEnvironment, readSettings } from './settings';

await runEntry(async () => {
  const environment = loadEnvironment();
  const server = await startServer(readSettings(environment), createRealServices(environment), {
    webFolder: serverPath('../app/dist'),
  });
  closeOnSignal(server);
  server.context.log.info({ port: server.port }, 'listening');
});
