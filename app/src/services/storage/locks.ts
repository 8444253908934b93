import { createSerially, type Serially } from '../../utils/serially';
import type { KeyValueStore } from './keyValueStore';

/** Named locks within one process, which is all there is on a phone. */
export function createLocks(): KeyValueStore['exclusive'] {
  const queues = new Map<string, Serially>();
  return (name, job) => {
    const queue = queues.get(name) ?? createSerially();
    queues.set(name, queue);
    return queue(job);
  };
}
