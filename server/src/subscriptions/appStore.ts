// Apple's App Store Server API.
import { createPrivateKey } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@parlark/rules/pro';
import { SignJWT, decodeJwt } from 'jose';
import { z } from 'zod';
import { parseOrRefuse } from '../http/errors';
import { settingFile } from '../settingFiles';
import { parseSettings, type Environment } from '../settings';
import { StoreFailure, askStore, readStoreReply } from './askStore';
import { endedBy, type Purchase, type Store } from './store';

const appleSettings = z.object({
  APPLE_KEY_FILE: settingFile((pem) => createPrivateKey(pem)),
  APPLE_KEY_ID: z.string('set it to the id of the in-app purchase key'),
  APPLE_ISSUER_ID: z.string('set it to the issuer id that App Store Connect shows'),
  APPLE_BUNDLE_ID: z.string().default('golf.parlark.app'),
  APPLE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
});

/** The payload of a JWS, whose signature is not checked: it either came from Apple over TLS, or is only an id. */
function signed<Payload>(payload: z.ZodType<Payload>): z.ZodType<Payload, string> {
  return z
    .string()
    .transform((jws, context): unknown => {
      try {
        return decodeJwt(jws);
      } catch {
        return context.addIssue('Must be a JWS.');
      }
    })
    .pipe(payload);
}

const namesPurchase = z.object({ originalTransactionId: z.string().regex(/^\d{1,30}$/) });
const receiptShape = signed(namesPurchase);
const noticeShape = z.object({
  signedPayload: signed(z.object({ data: z.object({ signedTransactionInfo: receiptShape.optional() }).optional() })),
});

const lastTransaction = z.object({
  status: z.int(),
  signedTransactionInfo: signed(
    namesPurchase.extend({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
      revocationDate: z.number().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signed(z.object({ autoRenewStatus: z.int(), gracePeriodExpiresDate: z.number() }).partial()),
});

const statusReply = z.object({
  environment: z.string(),
  bundleId: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(lastTransaction) })),
});

const STATUS = { active: 1, grace: 4, revoked: 5 };

function stateOf(last: z.output<typeof lastTransaction>): Pick<Purchase, 'status' | 'proUntil'> {
  const { expiresDate, revocationDate, offerDiscountType } = last.signedTransactionInfo;
  const { autoRenewStatus, gracePeriodExpiresDate = expiresDate } = last.signedRenewalInfo;
  if (last.status === STATUS.revoked || revocationDate !== undefined) return { status: 'expired', proUntil: null };
  if (last.status === STATUS.grace)
    return { status: 'active', proUntil: new Date(gracePeriodExpiresDate).toISOString() };
  if (last.status !== STATUS.active) return { status: 'expired', proUntil: endedBy(expiresDate) };
  const renewing = offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active';
  return { status: autoRenewStatus === 0 ? 'cancelled' : renewing, proUntil: new Date(expiresDate).toISOString() };
}

export function createAppStore(environment: Environment): Store {
  const settings = parseSettings(appleSettings, environment);
  // App Review buys in the sandbox against the live server, so an id that production does not know is tried there.
  const hosts = { Production: settings.APPLE_API_URL, Sandbox: settings.APPLE_SANDBOX_URL };

  async function fetchPurchase(providerRef: string): Promise<Purchase | null> {
    const token = await new SignJWT({ bid: settings.APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APPLE_KEY_FILE);
    const headers = { Authorization: `Bearer ${token}` };

    // Production answers 401 until the app's first release, so that too leads on to the sandbox.
    let isKeyRefused = false;
    for (const [name, host] of Object.entries(hosts)) {
      const response = await askStore(`${host}/inApps/v1/subscriptions/${providerRef}`, { headers }, [400, 401, 404]);
      isKeyRefused ||= response.status === 401;
      if (!response.ok) continue;
      const reply = await readStoreReply(response, statusReply);
      const last = reply.data
        .flatMap(({ lastTransactions }) => lastTransactions)
        .find(({ signedTransactionInfo: { originalTransactionId, productId } }) => {
          return originalTransactionId === providerRef && productId === PRO_PRODUCT_ID;
        });
      if (!last || reply.environment !== name || reply.bundleId !== settings.APPLE_BUNDLE_ID) return null;
      return { providerRef, accountId: last.signedTransactionInfo.appAccountToken, ...stateOf(last) };
    }
    if (isKeyRefused) throw new StoreFailure('Apple refused the key in APPLE_KEY_FILE');
    return null;
  }

  return {
    fetchPurchase,
    refOf: (receipt) => receiptShape.safeParse(receipt).data?.originalTransactionId,
    readNotice: (body) => ({
      providerRef: parseOrRefuse(noticeShape, body).signedPayload.data?.signedTransactionInfo?.originalTransactionId,
    }),
  };
}
