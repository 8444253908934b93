// OAuth's authorisation code flow with PKCE. The golfer signs in on GolfBox's own page, and we keep only a token.
import { hash, randomBytes } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { z } from 'zod';
import { PlatformRefusal, type HandicapPlatform, type Member } from '../platform';
import { readReply, sendToPlatform } from '../request';
import type { GolfBoxSettings } from './settings';

const RETURN_PATH = 'my/handicap/link';

interface Secret {
  request?: { state: string; verifier: string; redirectUri: string };
  token?: string;
}

interface Authorisation extends Required<Pick<HandicapPlatform, 'link' | 'redeem'>> {
  tokenOf(member: Member): Promise<string | undefined>;
}

const randomText = (): string => randomBytes(32).toString('base64url');

export function createAuthorisation(settings: GolfBoxSettings): Authorisation {
  const key = Buffer.from(settings.GOLFBOX_TOKEN_KEY, 'hex');
  const seal = (secret: Secret): Promise<string> =>
    new EncryptJWT({ ...secret }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);
  const unseal = async ({ secret }: Member): Promise<Secret> =>
    secret ? (await jwtDecrypt<Secret>(secret, key)).payload : {};

  return {
    async link({ returnTo }) {
      const redirectUri = returnTo === 'app' ? `parlark://${RETURN_PATH}` : `${settings.PUBLIC_URL}/${RETURN_PATH}`;
      const request = { state: randomText(), verifier: randomText(), redirectUri };
      const query = new URLSearchParams({
        client_id: settings.GOLFBOX_CLIENT_ID,
        scope: 'get_player.information none union',
        response_type: 'code',
        redirect_uri: redirectUri,
        code_challenge: hash('sha256', request.verifier, 'base64url'),
        code_challenge_method: 'S256',
        country_iso_code: 'DK',
        prompt: 'login',
        state: request.state,
      });
      return {
        approvalUrl: `${settings.GOLFBOX_AUTH_URL}/connect/authorize?${query.toString()}`,
        secret: await seal({ request }),
      };
    },

    async redeem(member, { code, state }) {
      const { request } = await unseal(member);
      const expired = new PlatformRefusal('That GolfBox sign-in is no longer valid. Sign in there again.');
      if (request?.state !== state) throw expired;
      const body = new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: settings.GOLFBOX_CLIENT_ID,
        ...(settings.GOLFBOX_CLIENT_SECRET && { client_secret: settings.GOLFBOX_CLIENT_SECRET }),
        redirect_uri: request.redirectUri,
        code,
        code_verifier: request.verifier,
      });
      const response = await sendToPlatform(`${settings.GOLFBOX_AUTH_URL}/connect/token`, { method: 'POST', body });
      if (response.status === 400) throw expired;
      return seal({ token: (await readReply(response, z.object({ access_token: z.string() }))).access_token });
    },

    tokenOf: async (member) => (await unseal(member)).token,
  };
}
