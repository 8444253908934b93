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
