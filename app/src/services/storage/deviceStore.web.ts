// IndexedDB, because localStorage holds only 5 MB.
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

export function createDeviceStore(): KeyValueStore {
  const database = createStore('parlark', 'entries');
  const otherTabs = new BroadcastChannel('parlark-storage');
  return {
    getMany: (names) => getMany<string | undefined>(names, database),
    async set(key, value) {
      await set(key, value, database);
      otherTabs.postMessage([key]);
    },
    async remove(names) {
      await delMany(names, database);
      otherTabs.postMessage(names);
    },
    keys: () => keys<string>(database),
    exclusive: async (name, job) => navigator.locks.request(name, job),
    onOutsideChange(listener) {
      const onMessage = ({ data }: MessageEvent<string[]>): void => data.forEach(listener);
      otherTabs.addEventListener('message', onMessage);
      return () => otherTabs.removeEventListener('message', onMessage);
    },
  };
}
