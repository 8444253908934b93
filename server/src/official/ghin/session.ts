import { z } from 'zod';
import { parseSettings, type Environment } from '../../settings';
import { PlatformRefusal, PlatformUnreached } from '../platform';
import { JSON_HEADERS, isUnauthorised, readReply, sendToPlatform } from '../request';
import { errorsReply, loginReply } from './replies';

const ghinSettings = z.object({
  GHIN_API_URL: z.url('must be the API address that the USGA gave you, ending in /api/v1'),
  GHIN_EMAIL: z.string("must be your vendor account's e-mail address"),
  GHIN_PASSWORD: z.string("must be your vendor account's password"),
});

const FINAL = [400, 404, 409, 422];

export type GhinCall = <Reply>(method: string, path: string, shape: z.ZodType<Reply>, body?: object) => Promise<Reply>;

async function refusalIn(response: Response): Promise<PlatformRefusal> {
  const { errors = {} } = errorsReply.safeParse(await response.json().catch(() => null)).data ?? {};
  // Some messages are sentences, and others follow on from their field's name.
  const reasons = Object.entries(errors).flatMap(([field, messages]) =>
    messages.map((message) => (/^[a-z]/.test(message) ? `${field.replaceAll('_', ' ')} ${message}` : message)),
  );
  return new PlatformRefusal(reasons.length > 0 ? `GHIN says: ${reasons.join('; ')}` : 'GHIN gave no reason.');
}

/** Calls GHIN as the vendor, logging in when it has no token or the token has lapsed. */
export function createGhinSession(environment: Environment): GhinCall {
  const { GHIN_API_URL, GHIN_EMAIL: email, GHIN_PASSWORD: password } = parseSettings(ghinSettings, environment);
  let token: string | undefined;

  function send(method: string, path: string, body: object | undefined, bearer?: string): Promise<Response> {
    const headers = { ...JSON_HEADERS, ...(bearer && { Authorization: `Bearer ${bearer}` }) };
    return sendToPlatform(GHIN_API_URL.replace(/\/$/, '') + path, { method, headers, body: JSON.stringify(body) });
  }

  async function logIn(): Promise<string> {
    try {
      const response = await send('POST', '/users/login.json', { user: { email, password, remember_me: true } });
      ({ token } = await readReply(response, loginReply));
      return token;
    } catch (error) {
      throw new PlatformUnreached(`The GHIN vendor login failed. ${(error as Error).message}`);
    }
  }

  return async (method, path, shape, body) => {
    let response = await send(method, path, body, token ?? (await logIn()));
    if (isUnauthorised(response)) response = await send(method, path, body, await logIn());
    if (isUnauthorised(response)) throw new PlatformUnreached(`HTTP ${response.status}`);
    if (FINAL.includes(response.status)) throw await refusalIn(response);
    return readReply(response, shape);
  };
}
