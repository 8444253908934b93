import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/connect';
import type { ServerEvent } from './types';

export const EVENT_CHANNEL = 'parlark';

const RECONNECT_MS = 500;
const PROBE_MS = 15_000;

export interface EventBus {
  subscribe(listener: (event: ServerEvent) => void): () => void;
  close(): Promise<void>;
}

/** Tells every process. Inside a transaction the event goes out on commit, and never on rollback. */
export async function publish(db: Database, event: ServerEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);
}

/** Listens on a connection of its own, and replaces that connection when it drops or falls silent. */
export async function openEventBus(url: string, log: Logger): Promise<EventBus> {
  const listeners = new Set<(event: ServerEvent) => void>();
  const emit = (event: ServerEvent): void => listeners.forEach((listener) => listener(event));
  let current: pg.Client | null = null;
  let retry: NodeJS.Timeout | undefined;

  function replace(client: pg.Client, error: unknown): void {
    if (current !== client) return;
    current = null;
    log.warn({ error }, 'event connection lost');
    void client.end();
    retry = setTimeout(() => void listen({ type: 'resumed' }), RECONNECT_MS);
  }

  async function listen(greeting?: ServerEvent): Promise<void> {
    const client = new pg.Client({
      connectionString: url,
      application_name: 'parlark-events',
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    current = client;
    client.on('error', (error) => replace(client, error));
    client.on('notification', ({ payload = '' }) => emit(JSON.parse(payload) as ServerEvent));
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      if (greeting) emit(greeting);
    } catch (error) {
      replace(client, error);
    }
  }

  await listen();
  const probe = setInterval(() => {
    const client = current;
    client?.query(`listen ${EVENT_CHANNEL}`).catch((error: unknown) => replace(client, error));
  }, PROBE_MS);

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      clearInterval(probe);
      clearTimeout(retry);
      const client = current;
      current = null;
      await client?.end();
    },
  };
}
