import type { z } from 'zod';
import { PlatformUnreached } from './platform';

const TIMEOUT_MS = 12_000;
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];
const TURNED_AWAY = [429, 503];

export async function sendToPlatform(url: string, init: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { ...init, redirect: 'error', signal }).catch((error: Error) => {
    const { code = '' } = Object(error.cause) as { code?: string };
    throw NEVER_CONNECTED.includes(code) ? new PlatformUnreached(code) : error;
  });
  if (TURNED_AWAY.includes(response.status)) throw new PlatformUnreached(`HTTP ${response.status}`);
  return response;
}

export function isUnauthorised({ status }: Response): boolean {
  return status === 401 || status === 403;
}

export async function readReply<Reply>(response: Response, shape: z.ZodType<Reply>): Promise<Reply> {
  if (!response.ok) throw new Error(`The platform answered HTTP ${response.status}.`);
  return shape.parse(await response.json());
}

export const JSON_HEADERS = { Accept: 'application/json', 'Content-Type': 'application/json' };
