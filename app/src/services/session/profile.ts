import type { RouteInput } from '@parlark/contract/routes';
import type { User } from '@parlark/rules/golfer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountStorage } from '../storage/accountStorage';
import type { Shelf } from '../storage/shelf';
import type { Outbox } from '../sync/outbox';

/** The signed-in golfer, kept on the device so that the app opens, and knows about Pro, with no signal. */
export interface Profile {
  state: StoreApi<User>;
  update(changes: RouteInput<'PUT /me'>['body']): Promise<void>;
  /** Takes the server's latest word, from any reply that carries the user. */
  adopt(user: User): Promise<void>;
}

export function profileShelf(storage: AccountStorage): Shelf<User> {
  return storage.shelf<User>('profile', ['id', 'displayName', 'units']);
}

export function createProfile(user: User, storage: AccountStorage, outbox: Outbox): Profile {
  const state = createStore<User>(() => user);
  let confirmed = user;

  function redraw(): void {
    const shown = { ...confirmed };
    for (const write of outbox.queue.getState().writes) {
      if (write.route === 'PUT /me' && !write.refusal) Object.assign(shown, write.input.body);
    }
    if (!shallow(shown, state.getState())) state.setState(shown);
  }

  async function adopt(latest: User): Promise<void> {
    await profileShelf(storage).put('me', latest);
    confirmed = latest;
    redraw();
  }

  redraw();
  outbox.queue.subscribe(redraw);
  outbox.onSent((sent) => (sent.route === 'PUT /me' ? adopt(sent.reply.user) : undefined));
  return { state, adopt, update: (body) => outbox.add({ route: 'PUT /me', input: { body }, label: 'Your profile' }) };
}
