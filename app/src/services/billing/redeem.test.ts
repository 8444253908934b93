import { expect, test, vi } from 'vitest';
import { ApiError, OfflineError } from '../api/errors';
import { deliverWaiting } from './redeem';
import { billingThrough } from './storeKit';

const REFUSED_WRITES = [{ refusal: { code: 'pro_required' } }, { refusal: { code: 'forbidden' } }];

async function deliver(api) {
  const storeKit = { unfinished: async () => [{ id: '9007199254740993', jws: 'a.b.c' }], finish: vi.fn() };
  const account = {
    api,
    profile: { adopt: vi.fn() },
    storage: { exclusive: (_name, job) => job() },
    queries: { client: { invalidateQueries: vi.fn() } },
    outbox: { queue: { getState: () => ({ writes: REFUSED_WRITES }) }, retry: vi.fn() },
  };
  await deliverWaiting(account, billingThrough(storeKit));
  return { finished: storeKit.finish.mock.calls.flat(), ...account };
}

test('a purchase is finished once the server has it, and what was refused for the lack of Pro is sent again', async () => {
  const { api, finished, profile, outbox } = await deliver(vi.fn(async () => ({ user: { isPro: true } })));
  expect(api).toHaveBeenCalledWith('POST /subscription/verify', { body: { store: 'apple', receipt: 'a.b.c' } });
  expect(finished).toEqual(['9007199254740993']);
  expect(profile.adopt).toHaveBeenCalledWith({ isPro: true });
  expect(outbox.retry.mock.calls).toEqual([[REFUSED_WRITES[0]]]);
});

test.each([new OfflineError(), new ApiError(503, 'unavailable', 'The store is down.')])(
  'a purchase stays with the store when the server says: $message',
  async (error) => expect((await deliver(() => Promise.reject(error))).finished).toEqual([]),
);
