import { z } from 'zod';

/** The store could not be asked, or gave no usable answer. What we knew of the purchase stands. */
export class StoreFailure extends Error {}

const TIMEOUT_MS = 6000;

/** Any answer but a success or one of the `expected` statuses is a failure. */
export async function askStore(url: string, init: RequestInit, expected: number[] = []): Promise<Response> {
  const { host } = new URL(url);
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((cause: unknown) => {
    throw new StoreFailure(`${host} did not answer`, { cause });
  });
  if (response.ok || expected.includes(response.status)) return response;
  throw new StoreFailure(`${host} answered ${response.status}`);
}

/** A body that is truncated, is not JSON or does not match `shape` is a failure too. */
export async function readStoreReply<Reply>(response: Response, shape: z.ZodType<Reply>): Promise<Reply> {
  try {
    return shape.parse(await response.json());
  } catch (cause) {
    // A JSON syntax error quotes the body, which may hold an access token.
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).name;
    throw new StoreFailure(`${new URL(response.url).host} sent an invalid reply: ${detail}`, { cause });
  }
}
