import type { Server } from 'node:http';
import type { TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database/connect';
import type { EventBus } from './events/bus';
import type { RateLimiter } from './limits/rateLimiter';
import type { ScoreStore } from './rounds/scoreStore';
import type { ServerServices } from './services';
import type { Settings } from './settings';

/** What every part of a running server shares. */
export interface Context {
  db: Database;
  pool: pg.Pool;
  settings: Settings;
  services: ServerServices;
  log: Logger;
  events: EventBus;
  limiter: RateLimiter;
  scoreStore: ScoreStore;
}

/** What a feature does besides answering routes. */
export interface Background {
  tasks?: TaskList;
  /** Lines in graphile-worker's crontab format. */
  crontab?: string[];
  /** Starts with the HTTP server, and returns how to stop. */
  start?(server: Server): () => Promise<void>;
}
