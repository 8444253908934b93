import type { ReadRow } from '@parlark/rules/scorecard/types';
import { Piscina } from 'piscina';
import { HttpError } from '../http/errors';
import type { CardPhoto, ReadFailure } from './reader/readCard';

/** With the one being read. Each holds its photo in memory, and waits a few seconds for each ahead of it. */
const MOST_PHOTOS_IN_HAND = 6;
const IDLE_MS = 30_000;
/** A card takes a few seconds, and a dense pattern of dots or digits can take ten times as long. */
const READ_TIMEOUT_MS = 60_000;

/** Reads one photo at a time, on a thread that starts when needed and gives its memory back when idle. */
export function createReaderQueue(timeoutMs = READ_TIMEOUT_MS): (photo: CardPhoto) => Promise<ReadRow[] | ReadFailure> {
  const pool = new Piscina<CardPhoto, ReadRow[] | ReadFailure>({
    filename: new URL('./readerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  let inHand = 0;
  let lastRead: Promise<unknown> = Promise.resolve();

  function readWithTimeout(photo: CardPhoto): Promise<ReadRow[] | ReadFailure> {
    const signal = AbortSignal.timeout(timeoutMs);
    return pool.run(photo, { signal }).catch((error: unknown) => {
      if (signal.aborted) return 'no_card';
      throw error;
    });
  }

  return (photo) => {
    if (inHand >= MOST_PHOTOS_IN_HAND) {
      throw new HttpError(503, 'busy', 'Many cards are being read just now. Try again in a moment.', {
        'Retry-After': '15',
      });
    }
    inHand++;
    // Photos wait here and not in the pool, so that `timeoutMs` excludes the wait.
    const read = lastRead.then(() => readWithTimeout(photo)).finally(() => inHand--);
    lastRead = Promise.allSettled([read]).then(() => undefined);
    return read;
  };
}
