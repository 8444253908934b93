import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLocks } from '../../app/src/services/storage/locks';

const never = () => new Promise(() => {});

/** A device's storage. Each run of the app, or browser tab, attaches to it and can crash part-way through a write. */
export function createMemoryDisk() {
  const locks = createLocks();
  const runs = new Set();
  const disk = { entries: new Map(), isFull: false, attach };

  function attach() {
    const listeners = new Set();
    let crash;
    const crashed = new Promise((resolve) => (crash = resolve));
    runs.add(listeners);

    /** A crash before the middle loses the work; one after it loses only the news that it was done. */
    async function slowly(work) {
      await nextTurn();
      if (!runs.has(listeners)) return never();
      const result = work();
      await nextTurn();
      return runs.has(listeners) ? result : never();
    }

    function announce(key) {
      for (const listener of [...runs].flatMap((run) => (run === listeners ? [] : [...run])))
        setImmediate(listener, key);
    }

    return {
      getMany: (keys) => slowly(() => keys.map((key) => disk.entries.get(key))),
      keys: (prefix) => slowly(() => [...disk.entries.keys()].filter((key) => key.startsWith(prefix))),
      setMany: (entries) =>
        slowly(() => {
          if (disk.isFull) throw new Error('The disk is full.');
          for (const [key, value] of entries) disk.entries.set(key, value);
        }).then(() => entries.forEach(([key]) => announce(key))),
      remove: (keys) =>
        slowly(() => keys.forEach((key) => disk.entries.delete(key))).then(() => keys.forEach(announce)),
      async exclusive(name, job) {
        const result = await locks(name, () => (runs.has(listeners) ? Promise.race([job(), crashed]) : crashed));
        return runs.has(listeners) ? result : never();
      },
      onOutsideChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      crashed,
      crash() {
        runs.delete(listeners);
        crash();
      },
    };
  }

  return disk;
}
