import type { FieldProblems } from '@parlark/rules/refusal';

/** Our server did not answer: no signal, a time-out, or something else answering in its place. */
export class OfflineError extends Error {
  constructor(cause?: unknown) {
    super('No connection. Check your signal and try again.', { cause });
  }
}

/** Our server answered with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: FieldProblems = {},
  ) {
    super(message);
  }
}

const WORTH_ANOTHER_TRY = [401, 408, 429];

/** Whether the same request would be refused again. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !WORTH_ANOTHER_TRY.includes(error.status);
}
