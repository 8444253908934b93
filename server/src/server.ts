import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context } from './context';
import { openDatabase } from './database/connect';
import { openEventBus } from './events/bus';
import { createBackgrounds } from './features';
import { createApp, type AppOptions } from './http/app';
import { runJobs } from './jobs/queue';
import { createRateLimiter } from './limits/rateLimiter';
import { createLog } from './log';
import { OperatorError } from './operatorError';
import { createScoreStore } from './rounds/scoreStore';
import type { ServerServices } from './services';
import type { Settings } from './settings';

export interface RunningServer {
  port: number;
  context: Context;
  /** Lets requests and jobs under way finish, then lets go of everything. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 5000;
/** A job, or a database that has stopped answering, could otherwise block the exit indefinitely. */
const SHUTDOWN_TIMEOUT_MS = 30_000;
/** Longer than a proxy keeps an idle connection, or it would now and then send a request down one that is closing. */
const KEEP_ALIVE_MS = 125_000;

export async function startServer(
  settings: Settings,
  services: ServerServices,
  options: AppOptions = {},
): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await openDatabase(settings.DATABASE_URL, log);
  const events = await openEventBus(settings.DATABASE_URL, log);
  const context: Context = {
    db,
    pool,
    settings,
    services,
    log,
    events,
    scoreStore: createScoreStore(pool),
    limiter: createRateLimiter(pool),
  };

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, options));
  const backgrounds = createBackgrounds(context);
  const jobs = await runJobs(context, backgrounds);
  const stops = backgrounds.flatMap((background) => background.start?.(server) ?? []);

  await once(server.listen(settings.PORT, settings.LISTEN_ON), 'listening').catch((error: NodeJS.ErrnoException) => {
    const isPortError = error.code === 'EADDRINUSE' || error.code === 'EACCES';
    const advice = isPortError
      ? 'Set PORT to a free one.'
      : 'Set LISTEN_ON to an address of this machine, with no port.';
    throw new OperatorError(`Cannot listen on port ${settings.PORT} (${error.code}). ${advice}`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    context,
    async close() {
      const closed = once(server.close(), 'close');
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([closed, jobs.stop(), ...stops.map((stop) => stop())]);
      clearTimeout(deadline);
      await events.close();
      await pool.end();
    },
  };
}

export function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      closing ??= server.close().then(() => process.exit(0));
    });
  }
}
