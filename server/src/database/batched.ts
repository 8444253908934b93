import DataLoader from 'dataloader';

const MOST_AT_ONCE = 100;

/**
 * Lets the calls made in one turn of the event loop share a statement. A lone call waits for nothing, and the busier a
 * process is, the less each call costs it. `run` answers in the order it was asked. Nothing is remembered.
 */
export function batched<Asked, Answer>(
  run: (asked: readonly Asked[]) => Promise<Answer[]>,
): (asked: Asked) => Promise<Answer> {
  const loader = new DataLoader(run, { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: setImmediate });
  return (asked) => loader.load(asked);
}
