import type { ErrorReply } from '@parlark/contract/common';
import { Refusal, type FieldProblems, type RefusalKind } from '@parlark/rules/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** A refusal that is not one of golf's rules: signed out, too many tries, a service unavailable. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

const REFUSAL_STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  forbidden: 403,
  pro_required: 403,
  not_found: 404,
  conflict: 409,
};

const MOST_PROBLEMS_LISTED = 20;

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: FieldProblems = {};
  for (const { path, message } of result.error.issues.slice(0, MOST_PROBLEMS_LISTED)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal('invalid', summary.slice(0, 3).join(' '), fields);
}

/** Express and its body readers mark the client's faults with a 4xx status. */
function asHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  const { status, limit, type } = Object(error) as { status?: number; limit?: number; type?: string };
  if (status === undefined || status < 400 || status >= 500) return null;
  if (status === 413) return new HttpError(413, 'too_large', `The request is over the limit of ${limit} bytes.`);
  const message = type === 'entity.parse.failed' ? 'The body is not valid JSON.' : 'The request could not be read.';
  return new HttpError(status, 'invalid', message);
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const answer = (status: number, details: ErrorReply['error']): void => {
      response.status(status).json({ error: details });
    };
    if (error instanceof Refusal) {
      return answer(REFUSAL_STATUS[error.kind], { code: error.kind, message: error.message, fields: error.fields });
    }
    const known = asHttpError(error);
    if (known) {
      response.set(known.headers);
      return answer(known.status, { code: known.code, message: known.message });
    }
    log.error({ error }, 'request failed');
    answer(500, { code: 'server_error', message: 'Something went wrong on our side. Try again in a moment.' });
  };
}
