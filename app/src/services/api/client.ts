import type { ErrorReply } from '@parlark/contract/common';
import type { RouteInput, RouteName, RouteReply } from '@parlark/contract/routes';
import { ApiError, OfflineError } from './errors';
import type { Transport } from './transport';

/** Calls a route of the contract by its name, such as `api('GET /courses/:id', { params: { id } })`. */
export type Api = <Name extends RouteName>(
  route: Name,
  input: RouteInput<Name>,
  options?: { timeoutMs?: number },
) => Promise<RouteReply<Name>>;

/** The error codes by which the server ends a sign-in. */
export type SignOutReason = 'signed_out' | 'account_deleted';

interface ApiOptions {
  token?: string;
  onServerTime?: (serverTime: number) => void;
  onSignedOut?: (reason: SignOutReason) => void;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

const USUAL_TIMEOUT_MS = 15_000;

function fillPath(pattern: string, { params = {}, query = {} }: AnyInput): string {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)])).toString();
  return search ? `${path}?${search}` : path;
}

export function createApi(transport: Transport, { token, onServerTime, onSignedOut }: ApiOptions = {}): Api {
  return async (route, input, { timeoutMs = USUAL_TIMEOUT_MS } = {}) => {
    const [method, pattern] = route.split(' ') as [string, string];
    const parts = input as AnyInput;
    const reply = await transport({
      method,
      path: fillPath(pattern, parts),
      token: token ?? null,
      body: parts.body,
      timeoutMs,
    });
    if (reply.status < 300 && reply.serverTime !== null) {
      onServerTime?.(reply.serverTime);
      return reply.body as RouteReply<typeof route>;
    }
    // An answer in any other form came from a proxy or a Wi-Fi sign-in page, and settles nothing.
    const error = (reply.body as Partial<ErrorReply> | null)?.error;
    if (typeof error?.code !== 'string') throw new OfflineError();
    if (error.code === 'signed_out' || error.code === 'account_deleted') onSignedOut?.(error.code);
    throw new ApiError(reply.status, error.code, error.message, error.fields);
  };
}
