import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Drizzle puts a failed query's parameters in its message, and pg puts row values in `detail`; neither is logged. */
function describeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: (cause as { code?: unknown }).code, stack: cause.stack };
}

/** Log a failure as `log.error({ error }, 'what was being done')`. */
export function createLog(level: string): Logger {
  return pino({ level, serializers: { error: describeError } });
}
