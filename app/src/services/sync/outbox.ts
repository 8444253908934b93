// Sends an account's queued writes in order, until each is accepted or refused for good.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { backoffDelay } from '../../utils/backoff';
import type { Api } from '../api/client';
import { ApiError, isFinalRefusal } from '../api/errors';
import type { AccountStorage } from '../storage/accountStorage';
import type { Device } from './device';
import { splitOffPaidParts } from './paidParts';
import { runFrom } from './scoreRuns';
import type { WriteQueue } from './writeQueue';
import { heldBack, nextToSend, type QueuedWrite, type SentWrite, type Write } from './writes';

type SentListener = (sent: SentWrite) => Promise<unknown> | void;

export interface Outbox {
  queue: WriteQueue['state'];
  /** `isStalled` is true from a failed attempt until one gets through. */
  status: StoreApi<{ isStalled: boolean }>;
  /** Resolves once the write is safe on the device. */
  add(write: Write): Promise<void>;
  /** Resolves when everything that can be sent now has been; never rejects. */
  flush(): Promise<void>;
  /** The write leaves the queue only after every listener has stored its result. */
  onSent(listener: SentListener): () => void;
  retry(write: QueuedWrite): Promise<void>;
  /** Gives up a refused or damaged write, and those that wait on it. */
  discard(key: string): Promise<void>;
  close(): void;
}

interface OutboxParts {
  queue: WriteQueue;
  storage: AccountStorage;
  api: Api;
  device: Device;
}

const LONGEST_RETRY_MS = 60_000;

export function createOutbox({ queue, storage, api, device }: OutboxParts): Outbox {
  const status = createStore(() => ({ isStalled: false }));
  const listeners = new Set<SentListener>();
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let waiting: Promise<void> | null = null;
  let isClosed = false;

  async function setAside(write: QueuedWrite, { code, message }: ApiError): Promise<void> {
    const [free, ...paid] = code === 'pro_required' ? splitOffPaidParts(write) : [];
    if (!free) return queue.replace({ ...write, refusal: { code, message } });
    for (const [position, part] of paid.entries()) {
      await queue.replace({ ...part, key: `${write.key}.${position}`, madeAt: write.madeAt });
    }
    await queue.replace({ ...free, key: write.key, madeAt: write.madeAt });
  }

  async function send(write: QueuedWrite, run = [write]): Promise<void> {
    let reply: unknown;
    try {
      reply = await api(write.route, write.input);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (run.length === 1) return setAside(write, error);
      // One at a time, so that only what is refused is set aside.
      for (const part of run) await send(part);
      return;
    }
    for (const listener of listeners) await listener({ ...write, reply } as SentWrite);
    await queue.remove(run.map(({ key }) => key));
  }

  /** False when something is left to try again. Too many messages must not keep a score waiting. */
  async function sendAll(): Promise<boolean> {
    const overRate = new Set<Write['route']>();
    for (let write; !isClosed && (write = nextToSend(queue.state.getState().writes, overRate));) {
      const { joined, run } = runFrom(queue.state.getState().writes, write);
      await send(joined, run).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.status === 429) || joined.roundId) throw error;
        overRate.add(joined.route);
      });
    }
    return overRate.size === 0;
  }

  async function drain(): Promise<void> {
    waiting = null;
    clearTimeout(retryTimer);
    // No signal, a struggling server or a full disk: the write stays queued, and the screen shows it as waiting.
    const isStalled = !(await sendAll().catch(() => false));
    if (!isStalled) failures = 0;
    else if (!isClosed) retryTimer = setTimeout(() => void flush(), backoffDelay(failures++, LONGEST_RETRY_MS));
    status.setState({ isStalled });
  }

  function flush(): Promise<void> {
    return (waiting ??= storage.exclusive('sync', drain));
  }

  return {
    queue: queue.state,
    status,
    flush,
    async add(write) {
      await queue.append(write, device.now());
      void flush();
    },
    onSent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async retry(write) {
      await queue.replace({ ...write, refusal: undefined });
      await flush();
    },
    discard(key) {
      const { writes } = queue.state.getState();
      const dependents = heldBack(
        writes,
        writes.filter((write) => write.key === key),
      );
      return queue.remove([key, ...dependents.map((write) => write.key)]);
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      queue.close();
    },
  };
}
