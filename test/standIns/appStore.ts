// Speaks the part of the App Store Server API that Parlark uses, for production and for the sandbox.
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@parlark/rules/pro';
import express from 'express';
import { SignJWT, jwtVerify } from 'jose';
import { writeTemporaryFile } from '../support/files';
import { DAY_MS } from '../support/server';
import { serveLocally } from './localServer';

const BUNDLE_ID = 'golf.parlark.app';

export async function startAppStore() {
  const [ours, apples] = [0, 1].map(() => generateKeyPairSync('ec', { namedCurve: 'P-256' }));
  const sign = (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(apples.privateKey);
  const purchases = new Map();
  const state = { isDown: false, isReleased: true };

  async function isOurKey({ authorization = '' }) {
    const claims = { issuer: 'issuer', audience: 'appstoreconnect-v1', maxTokenAge: '1h', requiredClaims: ['exp'] };
    const token = await jwtVerify(authorization.slice(7), ours.publicKey, claims).catch(() => null);
    return token?.protectedHeader.kid === 'KEY1' && token.payload.bid === BUNDLE_ID;
  }

  const app = express().get('/:environment/inApps/v1/subscriptions/:id', async ({ params, headers }, response) => {
    if (state.isDown) return response.status(500).json({ errorCode: 5000001 });
    const isOpen = state.isReleased || params.environment === 'Sandbox';
    if (!isOpen || !(await isOurKey(headers))) return response.sendStatus(401);
    const purchase = purchases.get(params.id);
    if (purchase?.environment !== params.environment) return response.status(404).json({ errorCode: 4040010 });
    const { environment, bundleId, status, transaction, renewal } = purchase;
    const signed = { signedTransactionInfo: await sign(transaction), signedRenewalInfo: await sign(renewal) };
    response.json({
      environment,
      bundleId,
      data: [{ lastTransactions: [{ status, originalTransactionId: params.id, ...signed }] }],
    });
  });
  const { url, close } = await serveLocally(app);

  return {
    state,
    close,
    settings: {
      APPLE_KEY_FILE: writeTemporaryFile('apple.p8', ours.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APPLE_KEY_ID: 'KEY1',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_API_URL: `${url}/Production`,
      APPLE_SANDBOX_URL: `${url}/Sandbox`,
    },

    /** Changing the purchase that this returns changes what the store says, and leaves its receipt as it was. */
    async sell({ transaction, ...fields } = {}) {
      const originalTransactionId = String(randomInt(2 ** 47));
      const purchase = {
        environment: 'Production',
        bundleId: BUNDLE_ID,
        status: 1,
        renewal: { autoRenewStatus: 1 },
        transaction: {
          originalTransactionId,
          productId: PRO_PRODUCT_ID,
          expiresDate: Date.now() + 365 * DAY_MS,
          ...transaction,
        },
        ...fields,
      };
      purchase.receipt = await sign(purchase.transaction);
      purchases.set(originalTransactionId, purchase);
      return purchase;
    },

    async notify(server, { receipt }, notificationType) {
      const body = { signedPayload: await sign({ notificationType, data: { signedTransactionInfo: receipt } }) };
      return server.signedOut('POST /subscription/notifications/:store', { params: { store: 'apple' }, body });
    },
  };
}
