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
const MEGABYTE = 1024 * 1024;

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
  if (status === 413) {
    const most = limit && limit % MEGABYTE === 0 ? `${limit / MEGABYTE} MB` : `${limit} bytes`;
    return new HttpError(413, 'too_large', `The request is over the limit of ${most}.`);
  }
  const message = type === 'entity.parse.failed' ? 'The body is not valid JSON.' : 'The request could not be read.';
  return new HttpError(status, 'invalid', message);
}

type Failure = ErrorReply & { status: number; headers?: Record<string, string> };

/** The answer to a request that failed by its own fault, or null when the fault is ours. */
export function describeFailure(error: unknown): Failure | null {
  if (error instanceof Refusal) {
    const { kind, message, fields } = error;
    return { status: REFUSAL_STATUS[kind], error: { code: kind, message, fields } };
  }
  const known = asHttpError(error);
  return known && { status: known.status, headers: known.headers, error: { code: known.code, message: known.message } };
}

const OUR_FAULT: Failure = {
  status: 500,
  error: { code: 'server_error', message: 'Something went wrong on our side. Try again in a moment.' },
};

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const failure = describeFailure(error) ?? OUR_FAULT;
    const isClientAbort = (Object(error) as { code?: unknown }).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (failure === OUR_FAULT && !isClientAbort) log.error({ error }, 'request failed');
    if (response.headersSent) return void response.destroy();
    response
      .status(failure.status)
      .set(failure.headers ?? {})
      .json({ error: failure.error });
  };
}
