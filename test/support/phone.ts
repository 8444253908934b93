import { randomUUID } from 'node:crypto';
import { openAccount } from '../../app/src/services/session/account';
import { openAccountStorage } from '../../app/src/services/storage/accountStorage';
import { openDevice } from '../../app/src/services/sync/device';
import { createMemoryDisk } from '../standIns/memoryDisk';

/** One run of the app's real account and sync code, with no screen. Pass the same `disk` again to restart it. */
export async function runApp(
  { token, user },
  transport,
  { disk = createMemoryDisk(), clock = Date.now, ...listeners } = {},
) {
  const store = disk.attach();
  const account = await openAccount({
    token,
    user,
    transport,
    storage: openAccountStorage(store, user.id),
    device: await openDevice(store, randomUUID, clock),
    tab: randomUUID().slice(0, 8),
    onSignedOut() {},
    onError(error) {
      throw error;
    },
    ...listeners,
  });
  return {
    ...account,
    disk,
    crashed: store.crashed,
    unsent: () => account.outbox.queue.getState().writes,
    shownRound: (roundId) => account.rounds.state.getState().records[roundId],
    crash() {
      store.crash();
      account.close();
    },
  };
}
