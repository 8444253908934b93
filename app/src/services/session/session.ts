import type { User } from '@parlark/rules/golfer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api, type SignOutReason } from '../api/client';
import { ApiError } from '../api/errors';
import { openAccountStorage } from '../storage/accountStorage';
import { openShelf } from '../storage/shelf';
import { openDevice } from '../sync/device';
import type { AppServices } from '../types';
import { openAccount, type Account } from './account';
import { profileShelf } from './profile';

export type SessionState =
  | { status: 'opening'; account?: undefined }
  | { status: 'signedOut'; reason?: SignOutReason; account?: undefined }
  | { status: 'failed'; error: unknown; account?: undefined }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this device. */
export interface Session {
  state: StoreApi<SessionState>;
  /** For the routes that need no sign-in. */
  publicApi: Api;
  /** Picks up the last sign-in, from the device alone. */
  resume(): Promise<void>;
  signIn(credentials: { token: string; user: User }): Promise<void>;
  /** `keep` leaves the account's rounds and unsent work for its next sign-in; `erase` clears them from the device. */
  end(data: 'keep' | 'erase'): Promise<void>;
}

type SessionServices = Pick<AppServices, 'transport' | 'store' | 'vault' | 'newId'>;

export function createSession(
  { transport, store, vault, newId }: SessionServices,
  onError: (error: unknown) => void,
): Session {
  const state = createStore<SessionState>(() => ({ status: 'opening' }));
  const signIns = openShelf<{ userId: string }>(store, 'session', ['userId']);

  function become(next: SessionState): void {
    state.getState().account?.close();
    state.setState(next, true);
  }

  async function enter(token: string, user: User): Promise<void> {
    const onSignedOut = (reason: SignOutReason): void => {
      if (state.getState().account?.token !== token) return;
      end(reason === 'account_deleted' ? 'erase' : 'keep', reason).catch(onError);
    };
    const [storage, device] = [openAccountStorage(store, user.id), await openDevice(store, newId)];
    const tab = newId().slice(0, 8);
    become({
      status: 'signedIn',
      account: await openAccount({ token, user, transport, storage, device, tab, onSignedOut, onError }),
    });
  }

  async function signIn({ token, user }: { token: string; user: User }): Promise<void> {
    // The old account is forgotten first, so that a crash part-way cannot pair its queue with the new token.
    await signIns.remove('current');
    await profileShelf(openAccountStorage(store, user.id)).put('me', user);
    await vault.write(token);
    await signIns.put('current', { userId: user.id });
    await enter(token, user);
  }

  async function end(data: 'keep' | 'erase', reason?: SignOutReason): Promise<void> {
    const { account } = state.getState();
    await vault.clear();
    await signIns.remove('current');
    become({ status: 'signedOut', reason });
    if (data === 'erase') await account?.storage.erase();
  }

  async function resume(): Promise<void> {
    try {
      const [token, current] = await Promise.all([vault.read(), signIns.get('current')]);
      if (!token || !current) return become({ status: 'signedOut' });
      if (state.getState().account?.token === token) return;
      const stored = await profileShelf(openAccountStorage(store, current.userId)).get('me');
      await enter(token, stored ?? (await createApi(transport, { token })('GET /me', {})).user);
    } catch (error) {
      become(error instanceof ApiError && error.status === 401 ? { status: 'signedOut' } : { status: 'failed', error });
    }
  }

  const resumeInTurn = (): Promise<void> => store.exclusive('session', resume);
  signIns.onOutsideChange(() => void resumeInTurn());
  return { state, publicApi: createApi(transport), resume: resumeInTurn, signIn, end };
}
