import type { systemRoutes } from '@parlark/contract/system';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Handlers } from '../http/handlers';
import type { buildOpenApi } from './openapi';

/** Without `query_timeout`, a database that stops answering would leave the request open. */
const HEALTH_QUERY = { text: 'select 1', query_timeout: 5000 };

export function systemHandlers({ pool, log }: Context): Handlers<typeof systemRoutes> {
  let document: ReturnType<typeof buildOpenApi> | undefined;
  return {
    async 'GET /health'() {
      await pool.query(HEALTH_QUERY).catch((error: unknown) => {
        log.warn({ error }, 'health check failed');
        throw new HttpError(503, 'unavailable', 'The database cannot be reached.');
      });
      return { ok: true };
    },
    'GET /openapi.json': async () => (document ??= (await import('./openapi')).buildOpenApi()),
  };
}
