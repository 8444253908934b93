// IndexedDB, because localStorage holds only 5 MB.
import { createStore, delMany, getMany, promisifyRequest } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

export function createDeviceStore(): KeyValueStore {
  const database = createStore('parlark', 'entries');
  const otherTabs = new BroadcastChannel('parlark-storage');
  return {
    getMany: (names) => getMany<string | undefined>(names, database),
    async setMany(entries) {
      await database('readwrite', (table) => {
        for (const [key, value] of entries) table.put(value, key);
        // An explicit commit does not wait for the success events, which saves a round trip on every score.
        table.transaction.commit();
        return promisifyRequest(table.transaction);
      });
      otherTabs.postMessage(entries.map(([key]) => key));
    },
    async remove(names) {
      await delMany(names, database);
      otherTabs.postMessage(names);
    },
    keys: (prefix) =>
      database('readonly', (table) =>
        promisifyRequest(table.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
    exclusive: async (name, job) => navigator.locks.request(name, job),
    onOutsideChange(listener) {
      const onMessage = ({ data }: MessageEvent<string[]>): void => data.forEach(listener);
      otherTabs.addEventListener('message', onMessage);
      return () => otherTabs.removeEventListener('message', onMessage);
    },
  };
}
