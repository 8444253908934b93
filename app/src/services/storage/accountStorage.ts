import type { KeyValueStore } from './keyValueStore';
import { openShelf, type Shelf } from './shelf';

/** One account's corner of the device's storage. */
export interface AccountStorage {
  shelf<Item extends object>(name: string, required: readonly (keyof Item)[]): Shelf<Item>;
  exclusive: KeyValueStore['exclusive'];
  /** Registers a way to free space by dropping what the server can send again. */
  whenFull(evict: () => Promise<void>): void;
  /** Removes everything of the account's, unsent work included. Later writes are dropped. */
  erase(): Promise<void>;
}

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('That could not be saved on this device. Free some space and try again.', { cause });
  }
}

export function openAccountStorage(store: KeyValueStore, userId: string): AccountStorage {
  const evictions: (() => Promise<void>)[] = [];
  let isErased = false;

  async function setMakingRoom(entries: [string, string][]): Promise<void> {
    if (isErased) return;
    try {
      await store.setMany(entries).catch(async () => {
        await Promise.all(evictions.map((evict) => evict()));
        await store.setMany(entries);
      });
    } catch (error) {
      throw new StorageError(error);
    }
  }

  return {
    shelf: (name, required) => openShelf({ ...store, setMany: setMakingRoom }, `${userId}/${name}`, required),
    exclusive: (name, job) => store.exclusive(`${userId}/${name}`, job),
    whenFull: (evict) => void evictions.push(evict),
    async erase() {
      isErased = true;
      const everything = openShelf(store, userId, []);
      await everything.remove(...(await everything.ids()));
    },
  };
}
