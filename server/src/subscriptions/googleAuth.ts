// How this server and Google prove themselves to each other.
import { createPrivateKey } from 'node:crypto';
import { SignJWT, createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { jsonFile } from '../settingFiles';
import { parseSettings, type Environment } from '../settings';
import { askStore, readStoreReply } from './askStore';

interface GoogleAuth {
  headers(): Promise<Record<string, string>>;
  /** Refuses a request that was not sent by our own Pub/Sub push subscription. */
  requirePush(authorization: string | undefined): Promise<void>;
}

const authSettings = z.object({
  PLAY_KEY_FILE: jsonFile(z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() })),
  PLAY_PUSH_EMAIL: z.email('set it to the service account that signs Pub/Sub pushes'),
  PLAY_PUSH_AUDIENCE: z.string('set it to the audience of the Pub/Sub push subscription'),
  PLAY_PUSH_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
});

const tokenReply = z.object({ access_token: z.string(), expires_in: z.number() });

const RENEW_EARLY_SECONDS = 60;

export function createGoogleAuth(environment: Environment): GoogleAuth {
  const { PLAY_KEY_FILE: account, ...push } = parseSettings(authSettings, environment);
  const privateKey = createPrivateKey(account.private_key);
  const googleKeys = createRemoteJWKSet(new URL(push.PLAY_PUSH_KEYS_URL));
  let access = { token: '', renewAt: 0 };

  async function renew(): Promise<void> {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const reply = await readStoreReply(await askStore(account.token_uri, { method: 'POST', body }), tokenReply);
    access = { token: reply.access_token, renewAt: Date.now() + (reply.expires_in - RENEW_EARLY_SECONDS) * 1000 };
  }

  return {
    async headers() {
      if (Date.now() >= access.renewAt) await renew();
      return { Authorization: `Bearer ${access.token}`, 'Content-Type': 'application/json' };
    },

    async requirePush(authorization = '') {
      const stranger = new HttpError(401, 'not_google', 'Only Google Play may send these.');
      const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), googleKeys, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: push.PLAY_PUSH_AUDIENCE,
      }).catch((error: unknown) => {
        throw error instanceof errors.JOSEError ? stranger : error;
      });
      if (payload.email !== push.PLAY_PUSH_EMAIL || payload.email_verified !== true) throw stranger;
    },
  };
}
