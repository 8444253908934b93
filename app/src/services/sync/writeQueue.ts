import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerially } from '../../utils/serially';
import type { AccountStorage } from '../storage/accountStorage';
import { nextKey, type QueuedWrite, type Write } from './writes';

export interface QueueState {
  writes: QueuedWrite[];
  /** Keys of entries that can no longer be read. */
  damaged: string[];
}

/** The unsent writes, a storage key each. `state` only ever shows what the device has stored. */
export interface WriteQueue {
  state: StoreApi<QueueState>;
  append(write: Write, now: number): Promise<void>;
  replace(write: QueuedWrite): Promise<void>;
  remove(keys: string[]): Promise<void>;
  close(): void;
}

const byKey = (a: QueuedWrite, b: QueuedWrite): number => (a.key < b.key ? -1 : 1);

export async function openWriteQueue(
  storage: AccountStorage,
  tab: string,
  onError: (error: unknown) => void,
): Promise<WriteQueue> {
  const shelf = storage.shelf<QueuedWrite>('outbox', ['key', 'route', 'input', 'madeAt']);
  const state = createStore<QueueState>(() => ({ writes: [], damaged: [] }));
  const serially = createSerially();

  function show(keys: string[], stored: QueuedWrite[]): void {
    state.setState(({ writes, damaged }) => ({
      writes: [...writes.filter(({ key }) => !keys.includes(key)), ...stored].sort(byKey),
      damaged: damaged.filter((key) => !keys.includes(key)),
    }));
  }

  async function put(write: QueuedWrite): Promise<void> {
    await shelf.put(write.key, write);
    show([write.key], [write]);
  }

  const close = shelf.onOutsideChange((key) => {
    serially(async () => show([key], [...(await shelf.getMany([key])).values()])).catch(onError);
  });

  await serially(async () => {
    const keys = await shelf.ids();
    const stored = await shelf.getMany(keys);
    state.setState({ writes: [...stored.values()].sort(byKey), damaged: keys.filter((key) => !stored.has(key)) });
  });

  return {
    state,
    close,
    append: (write, now) =>
      serially(() =>
        put({ ...write, key: nextKey(state.getState().writes, now, tab), madeAt: new Date(now).toISOString() }),
      ),
    replace: (write) => serially(() => put(write)),
    remove: (keys) =>
      serially(async () => {
        await shelf.remove(...keys);
        show(keys, []);
      }),
  };
}
