import { OfflineError } from './errors';

export interface WireRequest {
  method: string;
  /** With its query string. */
  path: string;
  token: string | null;
  body?: unknown;
  timeoutMs: number;
}

export interface WireReply {
  status: number;
  body: unknown;
  serverTime: number | null;
}

/** Carries a request to the server. Rejects with `OfflineError` when no answer comes. */
export type Transport = (request: WireRequest) => Promise<WireReply>;

export function createHttpTransport(serverUrl: string): Transport {
  return async ({ method, path, token, body, timeoutMs }) => {
    const headers = new Headers({ Accept: 'application/json' });
    if (token) headers.set('Authorization', `Bearer ${token}`);
    const isUpload = body instanceof Blob;
    if (body !== undefined) headers.set('Content-Type', isUpload ? 'application/octet-stream' : 'application/json');

    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers,
        body: isUpload ? body : JSON.stringify(body),
        signal: abort.signal,
      });
      const serverTime = Number(response.headers.get('Server-Time')) || null;
      const reply: unknown = await response.json();
      return { status: response.status, body: reply, serverTime };
    } catch (error) {
      throw new OfflineError(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
