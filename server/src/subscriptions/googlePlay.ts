// Google's Play Developer API.
import { PRO_PRODUCT_ID } from '@parlark/rules/pro';
import { z } from 'zod';
import { parseOrRefuse } from '../http/errors';
import { parseSettings, type Environment } from '../settings';
import { askStore, readStoreReply } from './askStore';
import { createGoogleAuth } from './googleAuth';
import { endedBy, type Purchase, type Store } from './store';

const playSettings = z.object({
  PLAY_PACKAGE: z.string().default('golf.parlark.app'),
  PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
});

const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItem = z.object({
  productId: z.string(),
  expiryTime: z.string().transform(Date.parse).default(0),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
  latestSuccessfulOrderId: z.string().optional(),
});

const purchaseReply = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIds,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIds }).optional(),
  lineItems: z.array(lineItem),
});

const namesPurchase = z.object({ purchaseToken: z.string() });

const refundsReply = z.object({
  voidedPurchases: z.array(namesPurchase.extend({ orderId: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const pushShape = z.object({ message: z.object({ data: z.base64() }) });
const noticeShape = z
  .object({ subscriptionNotification: namesPurchase, voidedPurchaseNotification: namesPurchase })
  .partial();

/** Google answers 400 for a token that is not one, and 410 for one that expired over 60 days ago. */
const NO_SUCH_PURCHASE = [400, 404, 410];

function stateOf(state: string, item: z.output<typeof lineItem>): Pick<Purchase, 'status' | 'proUntil'> {
  const proUntil = new Date(item.expiryTime).toISOString();
  if (state === 'ACTIVE') return { status: item.offerPhase?.freeTrial ? 'trial' : 'active', proUntil };
  if (state === 'IN_GRACE_PERIOD') return { status: 'active', proUntil };
  if (state === 'CANCELED') return { status: 'cancelled', proUntil };
  if (state.startsWith('PENDING')) return { status: 'pending', proUntil: null };
  return { status: 'expired', proUntil: endedBy(item.expiryTime) };
}

export function createGooglePlay(environment: Environment): Store {
  const { PLAY_API_URL, PLAY_PACKAGE } = parseSettings(playSettings, environment);
  const auth = createGoogleAuth(environment);

  async function ask(path: string, init: RequestInit = {}, expected?: number[]): Promise<Response> {
    const url = `${PLAY_API_URL}/androidpublisher/v3/applications/${PLAY_PACKAGE}/purchases/${path}`;
    return askStore(url, { ...init, headers: await auth.headers() }, expected);
  }

  return {
    refOf: (receipt) => (/^\w[\w.:-]{0,1000}$/.test(receipt) ? receipt : undefined),

    async fetchPurchase(providerRef) {
      const token = encodeURIComponent(providerRef);
      const response = await ask(`subscriptionsv2/tokens/${token}`, {}, NO_SUCH_PURCHASE);
      if (!response.ok) return null;
      const reply = await readStoreReply(response, purchaseReply);
      const item = reply.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!item) return null;

      const buyer =
        reply.externalAccountIdentifiers ?? reply.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const acknowledge = async (): Promise<void> => {
        await ask(`subscriptions/${PRO_PRODUCT_ID}/tokens/${token}:acknowledge`, { method: 'POST', body: '{}' });
      };
      return {
        providerRef,
        ...stateOf(reply.subscriptionState, item),
        accountId: buyer?.obfuscatedExternalAccountId,
        orderId: item.latestSuccessfulOrderId,
        replaces: reply.linkedPurchaseToken,
        acknowledge: reply.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' ? acknowledge : undefined,
      };
    },

    async readNotice(body, authorization) {
      await auth.requirePush(authorization);
      const text = Buffer.from(parseOrRefuse(pushShape, body).message.data, 'base64').toString();
      const notice = parseOrRefuse(noticeShape, JSON.parse(text));
      return {
        providerRef: (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken,
        isRefund: notice.voidedPurchaseNotification !== undefined,
      };
    },

    async listRefunds() {
      const refunds = [];
      // Without type 1 the list leaves subscriptions out.
      const query = new URLSearchParams({ type: '1' });
      for (;;) {
        const page = await readStoreReply(await ask(`voidedpurchases?${query.toString()}`), refundsReply);
        refunds.push(
          ...page.voidedPurchases.map(({ purchaseToken, orderId }) => ({ providerRef: purchaseToken, orderId })),
        );
        if (!page.tokenPagination?.nextPageToken) return refunds;
        query.set('token', page.tokenPagination.nextPageToken);
      }
    },
  };
}
