import { randomUUID } from 'node:crypto';
import { enqueueJob } from '@parlark/server/jobs/queue';
import { createStores } from '@parlark/server/subscriptions/stores';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startAppStore } from '../standIns/appStore';
import { startGooglePlay } from '../standIns/googlePlay';
import { addCourse, sendScores, startRoundOn } from '../support/play';
import { DAY_MS, startTestServer } from '../support/server';

let server, apple, google;

beforeAll(async () => {
  [apple, google] = await Promise.all([startAppStore(), startGooglePlay()]);
  const stores = createStores({ ...apple.settings, ...google.settings });
  server = await startTestServer({ services: { stores }, environment: { LOG_LEVEL: 'silent' } });
});
afterEach(() => Object.assign(apple.state, { isDown: false, isReleased: true }));
afterAll(async () => {
  await server.close();
  apple.close();
  google.close();
});

const [PAST, SOON, LATER] = [-2, 6, 200].map((days) => Date.now() + days * DAY_MS);
const iso = (time) => time && new Date(time).toISOString();
const verify = (golfer, store, { receipt }) => golfer.api('POST /subscription/verify', { body: { store, receipt } });

async function standingOf(golfer) {
  const [{ user }, { subscription }] = await Promise.all([golfer.api('GET /me'), golfer.api('GET /subscription')]);
  return [subscription?.status, user.isPro, user.proExpiresAt];
}
const eventually = (golfer) => expect.poll(() => standingOf(golfer), { timeout: 30_000 });

async function subscriber(store, purchase) {
  const golfer = await server.addGolfer();
  await verify(golfer, store, purchase);
  return golfer;
}

describe('the App Store', () => {
  test.each([
    ['paid', { transaction: { expiresDate: LATER } }, 'active', true, LATER],
    ['on trial', { transaction: { expiresDate: SOON, offerDiscountType: 'FREE_TRIAL' } }, 'trial', true, SOON],
    [
      'not renewing',
      { transaction: { expiresDate: LATER }, renewal: { autoRenewStatus: 0 } },
      'cancelled',
      true,
      LATER,
    ],
    [
      'in grace',
      { status: 4, transaction: { expiresDate: PAST }, renewal: { gracePeriodExpiresDate: SOON } },
      'active',
      true,
      SOON,
    ],
    ['in billing retry', { status: 3, transaction: { expiresDate: PAST } }, 'expired', false, PAST],
    ['over', { status: 2, transaction: { expiresDate: PAST } }, 'expired', false, PAST],
    ['revoked', { status: 5, transaction: { expiresDate: LATER } }, 'expired', false, null],
    ['from the sandbox', { environment: 'Sandbox', transaction: { expiresDate: SOON } }, 'active', true, SOON],
  ])('a subscription that is %s', async (_name, fields, status, isPro, until) => {
    expect(await standingOf(await subscriber('apple', await apple.sell(fields)))).toEqual([status, isPro, iso(until)]);
  });

  test.each([
    ['for another app', { bundleId: 'com.other.app' }],
    ['for another product', { transaction: { productId: 'tees.dozen' } }],
    ['that Apple does not know', { environment: 'Nowhere' }],
  ])('a receipt %s grants nothing', async (_name, fields) => {
    await expect(subscriber('apple', await apple.sell(fields))).rejects.toMatchObject({ status: 400 });
  });

  test('App Review can buy before the first release, while production still answers 401', async () => {
    apple.state.isReleased = false;
    expect(await standingOf(await subscriber('apple', await apple.sell({ environment: 'Sandbox' })))).toContain(
      'active',
    );
  });

  test('a refund ends Pro, and the old receipt does not bring it back', async () => {
    const purchase = await apple.sell();
    const golfer = await subscriber('apple', purchase);
    purchase.status = 5;
    await apple.notify(server, purchase, 'REFUND');
    await eventually(golfer).toEqual(['expired', false, null]);
    expect((await verify(golfer, 'apple', purchase)).user.isPro).toBe(false);
  });

  test('a notification is only a reason to ask, and credits a buyer whose app never reported', async () => {
    const golfer = await server.addGolfer();
    const purchase = await apple.sell({
      transaction: { appAccountToken: golfer.id.toUpperCase(), expiresDate: LATER },
    });
    await apple.notify(server, purchase, 'EXPIRED');
    await eventually(golfer).toEqual(['active', true, iso(LATER)]);
  });

  test('a renewal whose notification was lost is found near expiry', async () => {
    const purchase = await apple.sell({ transaction: { expiresDate: Date.now() + DAY_MS / 2 } });
    const golfer = await subscriber('apple', purchase);
    purchase.transaction.expiresDate = LATER;
    await enqueueJob(server.db, 'checkDuePurchases', {});
    await eventually(golfer).toEqual(['active', true, iso(LATER)]);
  });

  test('an outage takes nothing away', async () => {
    const purchase = await apple.sell();
    const golfer = await subscriber('apple', purchase);
    apple.state.isDown = true;
    await expect(verify(golfer, 'apple', purchase)).rejects.toMatchObject({ status: 503 });
    expect(await standingOf(golfer)).toContain('active');
  });

  test('a purchase belongs to its buyer, and moves only once that account is erased', async () => {
    const [buyer, other] = [await server.addGolfer(), await server.addGolfer()];
    const purchase = await apple.sell({ transaction: { appAccountToken: buyer.id } });
    await expect(verify(other, 'apple', purchase)).rejects.toMatchObject({ status: 409 });
    expect(await standingOf(other)).toEqual([undefined, false, null]);

    await buyer.api('DELETE /me');
    await expect
      .poll(async () => (await server.db.execute('select from erasures')).rowCount, { timeout: 30_000 })
      .toBe(0);
    expect((await verify(other, 'apple', purchase)).user.isPro).toBe(true);
  });

  test('a subscription bought again from another account moves to that account', async () => {
    const [first, second] = [await server.addGolfer(), await server.addGolfer()];
    const purchase = await apple.sell({ transaction: { appAccountToken: first.id, expiresDate: SOON } });
    await verify(first, 'apple', purchase);
    Object.assign(purchase.transaction, { appAccountToken: second.id, expiresDate: LATER });
    await verify(second, 'apple', purchase);
    expect(await standingOf(second)).toEqual(['active', true, iso(LATER)]);
    expect(await standingOf(first)).toEqual([undefined, false, null]);
  });

  test('an invalid reply counts as an outage', async () => {
    await expect(subscriber('apple', await apple.sell({ status: 'unknown' }))).rejects.toMatchObject({ status: 503 });
  });

  test('of golfers who send one receipt at the same moment, one gets it', async () => {
    const purchase = await apple.sell();
    const golfers = await Promise.all([1, 2, 3, 4].map(() => server.addGolfer()));
    await Promise.allSettled(golfers.map((golfer) => verify(golfer, 'apple', purchase)));
    expect((await Promise.all(golfers.map(standingOf))).filter(([, isPro]) => isPro)).toHaveLength(1);
  });
});

describe('Google Play', () => {
  test.each([
    ['ACTIVE', LATER, 'active', true],
    ['CANCELED', LATER, 'cancelled', true],
    ['IN_GRACE_PERIOD', SOON, 'active', true],
    ['ON_HOLD', PAST, 'expired', false],
    ['PAUSED', PAST, 'expired', false],
    ['EXPIRED', PAST, 'expired', false],
  ])('a subscription that is %s, acknowledged only if it grants Pro', async (state, until, status, isPro) => {
    const purchase = google.sell({ state, item: { expiryTime: iso(until) } });
    expect(await standingOf(await subscriber('google', purchase))).toEqual([status, isPro, iso(until)]);
    expect(purchase.acknowledgementState.endsWith('ACKNOWLEDGED')).toBe(isPro);
  });

  test('a pending purchase grants nothing until Google says that it went through', async () => {
    const golfer = await server.addGolfer();
    const externalAccountIdentifiers = { obfuscatedExternalAccountId: golfer.id };
    const purchase = google.sell({ state: 'PENDING', item: { expiryTime: undefined }, externalAccountIdentifiers });
    await verify(golfer, 'google', purchase);
    expect(await standingOf(golfer)).toEqual([undefined, false, null]);
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');

    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    Object.assign(purchase.lineItems[0], { expiryTime: iso(SOON), offerPhase: { freeTrial: {} } });
    await google.notify(server, purchase);
    await eventually(golfer).toEqual(['trial', true, iso(SOON)]);
  });

  test('a refund ends Pro though the purchase still reads as active, until the next payment', async () => {
    const purchase = google.sell({ item: { expiryTime: iso(LATER) } });
    const golfer = await subscriber('google', purchase);
    google.refund(google.sell());
    google.refund(purchase);
    await google.notify(server, purchase, { kind: 'voidedPurchaseNotification' });
    await eventually(golfer).toEqual(['expired', false, null]);
    expect((await verify(golfer, 'google', purchase)).user.isPro).toBe(false);

    purchase.lineItems[0].latestSuccessfulOrderId += '..0';
    expect((await verify(golfer, 'google', purchase)).user.isPro).toBe(true);
  });

  test('a replaced token is retired, and serves no second account', async () => {
    const older = google.sell();
    const golfer = await subscriber(
      'google',
      google.sell({ linkedPurchaseToken: older.receipt, item: { expiryTime: iso(SOON) } }),
    );
    await expect(subscriber('google', older)).rejects.toMatchObject({ status: 409 });
    expect(await standingOf(golfer)).toEqual(['active', true, iso(SOON)]);
  });

  test('a replaced token is retired even when its own check began later', async () => {
    const older = google.sell();
    const golfer = await subscriber('google', older);
    await server.context.pool.query('update subscriptions set checked_at = $1 where user_id = $2', [
      iso(SOON),
      golfer.id,
    ]);
    await verify(
      golfer,
      'google',
      google.sell({ linkedPurchaseToken: older.receipt, item: { expiryTime: iso(SOON) } }),
    );
    expect(await standingOf(golfer)).toEqual(['active', true, iso(SOON)]);
  });

  test.each([{ email: 'other@parlark.test' }, { aud: 'other' }, { iss: 'other' }, { email_verified: false }])(
    'a push signed as %o is refused',
    (claims) => expect(google.notify(server, google.sell(), { claims })).rejects.toMatchObject({ status: 401 }),
  );
});

test.each(['apple', 'google'])(
  "the real %s store refuses dev's receipt, and says so when it has no settings",
  async (store) => {
    await expect(subscriber(store, { receipt: 'test-1' })).rejects.toMatchObject({
      status: 400,
      fields: { receipt: expect.any(String) },
    });
    expect(() => createStores({})[store].refOf('test-1')).toThrow(/not set up/);
  },
);

test('a half-set store stops the server, naming what is missing', () => {
  expect(() => createStores({ APPLE_KEY_FILE: 'missing.p8' })).toThrow(/missing\.p8 \(ENOENT\)\nAPPLE_KEY_ID/);
});

test('expiry blocks new paid actions, and nothing else', async () => {
  const purchase = await apple.sell();
  const golfer = await subscriber('apple', purchase);
  const course = await addCourse(golfer);
  const startWolf = (fields) =>
    startRoundOn(course, golfer, {
      others: ['Bo', 'Cy', 'Di'].map((name) => ({ name })),
      games: [{ id: randomUUID(), type: 'wolf', stakeCents: 100 }],
      ...fields,
    });
  const begun = await startWolf();

  Object.assign(purchase, { status: 2, transaction: { ...purchase.transaction, expiresDate: PAST } });
  await verify(golfer, 'apple', purchase);

  await expect(startWolf()).rejects.toMatchObject({ status: 403, code: 'pro_required' });
  await sendScores(golfer, begun, [[4]]);
  const kept = await golfer.api('GET /rounds/:id', { params: { id: begun.round.id } });
  expect(kept).toMatchObject({ games: [{ type: 'wolf' }], scores: [{ strokes: 4 }] });
  const playedOffline = await startWolf({ startedAt: iso(PAST - DAY_MS) });
  expect(playedOffline.games).toHaveLength(1);
});

test('no request grants Pro', async () => {
  const claim = { isPro: true, proExpiresAt: iso(LATER), emailConfirmed: true };
  const body = { email: 'keen@parlark.test', password: 'three wood fade', ...claim };
  const api = server.as((await server.signedOut('POST /auth/signup', { body })).token);
  const free = { user: { isPro: false, proExpiresAt: null, emailConfirmed: false } };
  expect(await api('PUT /me', { body: claim })).toMatchObject(free);
  expect(await api('GET /me')).toMatchObject(free);
});
