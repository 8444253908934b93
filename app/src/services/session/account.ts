import type { User } from '@parlark/rules/golfer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api, type SignOutReason } from '../api/client';
import { createQueries, type Queries } from '../api/queryClient';
import type { Transport } from '../api/transport';
import { openCourseBook, type CourseBook } from '../courses/courseBook';
import { openRoundBook, type RoundBook } from '../rounds/roundBook';
import type { AccountStorage } from '../storage/accountStorage';
import type { Device } from '../sync/device';
import { createOutbox, type Outbox } from '../sync/outbox';
import { openWriteQueue } from '../sync/writeQueue';
import { createProfile, type Profile } from './profile';

export interface SyncState {
  isSyncing: boolean;
  /** Whether this device has ever had the golfer's whole record; until then an empty list means nothing. */
  hasCaughtUp: boolean;
  /** Why the last attempt failed. */
  error: unknown;
}

/** Everything that belongs to one signed-in golfer on this device. It needs no screen, so tests drive it as it is. */
export interface Account {
  userId: string;
  token: string;
  api: Api;
  device: Device;
  storage: AccountStorage;
  outbox: Outbox;
  rounds: RoundBook;
  courses: CourseBook;
  profile: Profile;
  queries: Queries;
  syncState: StoreApi<SyncState>;
  /** Sends what is waiting, then catches up. A failure goes to `syncState`. */
  sync(): Promise<void>;
  close(): void;
}

interface AccountParts {
  token: string;
  user: User;
  transport: Transport;
  storage: AccountStorage;
  device: Device;
  /** Tells this run of the app from any other on the same storage. */
  tab: string;
  onSignedOut: (reason: SignOutReason) => void;
  /** Hears of failures in work that no screen is waiting on. */
  onError: (error: unknown) => void;
}

export async function openAccount({
  token,
  user,
  transport,
  storage,
  device,
  tab,
  onSignedOut,
  onError,
}: AccountParts): Promise<Account> {
  const onServerTime = (serverTime: number): void => void device.observeServerTime(serverTime).catch(onError);
  const api = createApi(transport, { token, onSignedOut, onServerTime });
  const outbox = createOutbox({ queue: await openWriteQueue(storage, tab, onError), storage, api, device });
  const marks = storage.shelf<{ at: number }>('marks', ['at']);
  const [rounds, courses, caughtUpMark] = await Promise.all([
    openRoundBook({ userId: user.id, api, storage, outbox, device, onError }),
    openCourseBook({ api, storage, outbox, device, onError }),
    marks.get('caughtUp'),
  ]);
  const profile = createProfile(user, storage, outbox);
  const queries = createQueries(storage);

  const hasCaughtUp = caughtUpMark !== undefined;
  const syncState = createStore<SyncState>(() => ({ isSyncing: false, hasCaughtUp, error: null }));

  async function sync(): Promise<void> {
    syncState.setState({ isSyncing: true });
    try {
      await outbox.flush();
      await storage.exclusive('sync', async () => profile.adopt((await api('GET /me', {})).user));
      await rounds.pull();
      if (!syncState.getState().hasCaughtUp) await marks.put('caughtUp', { at: device.now() });
      syncState.setState({ isSyncing: false, hasCaughtUp: true, error: null });
    } catch (error) {
      syncState.setState({ isSyncing: false, error });
    }
  }

  function close(): void {
    outbox.close();
    rounds.close();
    courses.close();
    queries.client.clear();
  }

  const syncInTurn = (): Promise<void> => storage.exclusive('catch-up', sync);
  return {
    userId: user.id,
    token,
    api,
    device,
    storage,
    outbox,
    rounds,
    courses,
    profile,
    queries,
    syncState,
    sync: syncInTurn,
    close,
  };
}
