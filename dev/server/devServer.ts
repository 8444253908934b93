import { startServer, type RunningServer } from '@parlark/server/server';
import { createRealServices, type ServerServices } from '@parlark/server/services';
import { readSettings, type Environment } from '@parlark/server/settings';
import express, { type RequestHandler } from 'express';
import { createInbox } from './standIns/inbox';
import { createSwitchablePlatforms } from './standIns/switchablePlatforms';
import { createTestStore } from './standIns/testStore';

export interface DevServerOptions {
  /** Services to use in place of their stand-ins. */
  services?: Partial<ServerServices>;
  webFolder?: string;
  ahead?: RequestHandler[];
}

/** The real server with stand-ins for the outside world. It listens on loopback only, since its inbox is open to all. */
export function startDevServer(
  environment: Environment,
  { services, webFolder, ahead = [] }: DevServerOptions = {},
): Promise<RunningServer> {
  const [inbox, store, platforms] = [createInbox(), createTestStore(), createSwitchablePlatforms()];
  const standIns = { mailer: inbox.service, stores: store.service, platforms: platforms.service };

  const router = express.Router();
  for (const handler of ahead) router.use(handler);
  for (const { controls } of [inbox, store, platforms]) if (controls) router.use('/dev', express.json(), controls);

  const settings = readSettings({ LISTEN_ON: '127.0.0.1', ...environment });
  return startServer(
    settings,
    { ...createRealServices(environment), ...standIns, ...services },
    { webFolder, ahead: router },
  );
}
