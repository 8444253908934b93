// Speaks the parts of Google's OAuth, Play Developer API and Pub/Sub push that Parlark uses.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@parlark/rules/pro';
import express from 'express';
import { SignJWT, jwtVerify } from 'jose';
import { writeTemporaryFile } from '../support/files';
import { DAY_MS } from '../support/server';
import { serveLocally } from './localServer';

const ACCOUNT = 'play@parlark.test';
const PUSH = { email: 'push@parlark.test', email_verified: true, aud: 'parlark', iss: 'https://accounts.google.com' };

export async function startGooglePlay() {
  const [ours, googles] = [0, 1].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const accessToken = randomUUID();
  const purchases = new Map();
  const refunds = [];

  const api = express
    .Router()
    .use(({ headers }, response, next) =>
      headers.authorization === `Bearer ${accessToken}` ? next() : response.sendStatus(401),
    )
    .get('/subscriptionsv2/tokens/:token', ({ params }, response) => {
      if (!purchases.has(params.token)) return response.status(400).json({ error: { message: 'Invalid Value' } });
      response.json({ ...purchases.get(params.token), receipt: undefined });
    })
    .post(`/subscriptions/${PRO_PRODUCT_ID}/tokens/:token\\:acknowledge`, ({ params }, response) => {
      purchases.get(params.token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    })
    .get('/voidedpurchases', ({ query }, response) => {
      const next = Number(query.token ?? 0) + 1;
      const tokenPagination = next < refunds.length ? { nextPageToken: String(next) } : undefined;
      response.json(query.type === '1' ? { voidedPurchases: refunds.slice(next - 1, next), tokenPagination } : {});
    });

  const app = express()
    .get('/certs', (_request, response) => response.json({ keys: [googles.publicKey.export({ format: 'jwk' })] }))
    .post('/token', express.urlencoded(), async ({ body }, response) => {
      const { payload } = await jwtVerify(body.assertion, ours.publicKey, {
        issuer: ACCOUNT,
        audience: `${url}/token`,
      });
      const isGranted =
        body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return isGranted ? response.json({ access_token: accessToken, expires_in: 3599 }) : response.sendStatus(400);
    })
    .use('/androidpublisher/v3/applications/golf.parlark.app/purchases', api);
  const { url, close } = await serveLocally(app);
  const key = {
    client_email: ACCOUNT,
    private_key: ours.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };

  return {
    close,
    settings: {
      PLAY_KEY_FILE: writeTemporaryFile('play.json', JSON.stringify(key)),
      PLAY_API_URL: url,
      PLAY_PUSH_EMAIL: PUSH.email,
      PLAY_PUSH_AUDIENCE: PUSH.aud,
      PLAY_PUSH_KEYS_URL: `${url}/certs`,
    },

    sell({ state = 'ACTIVE', item, ...fields } = {}) {
      const expiryTime = new Date(Date.now() + 365 * DAY_MS).toISOString();
      const purchase = {
        receipt: `abc.AO-${randomUUID()}`,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: PRO_PRODUCT_ID, expiryTime, latestSuccessfulOrderId: `GPA.${randomUUID()}`, ...item }],
        ...fields,
      };
      purchases.set(purchase.receipt, purchase);
      return purchase;
    },

    /** As in Google Play, the purchase itself still reads as active. */
    refund: ({ receipt, lineItems }) =>
      refunds.push({ purchaseToken: receipt, orderId: lineItems[0].latestSuccessfulOrderId }),

    async notify(server, { receipt }, { kind = 'subscriptionNotification', claims } = {}) {
      const token = await new SignJWT({ ...PUSH, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('1h')
        .sign(googles.privateKey);
      const body = { message: { messageId: '1', data: btoa(JSON.stringify({ [kind]: { purchaseToken: receipt } })) } };
      return server.as(token)('POST /subscription/notifications/:store', { params: { store: 'google' }, body });
    },
  };
}
