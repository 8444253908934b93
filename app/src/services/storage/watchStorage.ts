import type { AccountStorage } from './accountStorage';
import type { Shelf } from './shelf';

/** The watch's token passes through the phone and is never stored on it. */
interface KnownWatch {
  sessionId: string;
  isRevoked: boolean;
}

/** By the watch's device id. */
export function knownWatches(storage: AccountStorage): Shelf<KnownWatch> {
  return storage.shelf<KnownWatch>('watches', ['sessionId', 'isRevoked']);
}

export async function listKnownWatches(storage: AccountStorage): Promise<[deviceId: string, watch: KnownWatch][]> {
  const shelf = knownWatches(storage);
  return [...(await shelf.getMany(await shelf.ids()))];
}

const MOST_REMEMBERED = 10;

/** Notes the round being sent to a watch, and returns the latest such, so that it can be told of one that is deleted. */
export async function noteHandedRound(storage: AccountStorage, roundId: string | undefined): Promise<string[]> {
  const shelf = storage.shelf<{ ids: string[] }>('watchRounds', ['ids']);
  const ids = (await shelf.get('handed'))?.ids ?? [];
  if (roundId && !ids.includes(roundId)) await shelf.put('handed', { ids: [...ids, roundId].slice(-MOST_REMEMBERED) });
  return ids;
}
