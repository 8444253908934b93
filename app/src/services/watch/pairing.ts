// A watch is paired the first time it asks. Once its token is revoked, it stays out until the golfer lets it back in.
import type { WatchRequest } from '@parlark/rules/watch/types';
import type { Account } from '../session/account';
import { knownWatches, listKnownWatches } from '../storage/watchStorage';

export async function hasPairedWatch({ storage }: Account): Promise<boolean> {
  return (await listKnownWatches(storage)).some(([, { isRevoked }]) => !isRevoked);
}

/** Asks the server which watches are still signed in, so that a revoked one cannot go on through this phone. */
export async function noticeRevoked({ storage, api }: Account): Promise<void> {
  const paired = (await listKnownWatches(storage)).filter(([, { isRevoked }]) => !isRevoked);
  if (paired.length === 0) return;
  const { devices } = await api('GET /me/devices', {});
  for (const [deviceId, { sessionId }] of paired) {
    if (devices.some(({ id }) => id === sessionId)) continue;
    await knownWatches(storage).put(deviceId, { sessionId, isRevoked: true });
  }
}

export async function allowPairingAgain(account: Account): Promise<void> {
  await noticeRevoked(account);
  const revoked = (await listKnownWatches(account.storage)).filter(([, { isRevoked }]) => isRevoked);
  await knownWatches(account.storage).remove(...revoked.map(([deviceId]) => deviceId));
}

/** Null for a revoked watch. There is a `token` when this request paired it. */
export async function admitWatch(
  account: Account,
  { deviceId, deviceName, userId }: WatchRequest,
): Promise<{ token?: string } | null> {
  const shelf = knownWatches(account.storage);
  const hasToken = userId === account.userId;
  // A known watch with no token either never received it or has had it revoked.
  if (!hasToken) await noticeRevoked(account);
  const known = await shelf.get(deviceId);
  if (known?.isRevoked) return null;
  if (known && hasToken) return {};

  const { token, sessionId } = await account.api('POST /watch/pair', { body: { deviceId, deviceName } });
  await shelf.put(deviceId, { sessionId, isRevoked: false });
  void account.queries.client.invalidateQueries({ queryKey: ['GET /me/devices'] });
  return { token };
}
