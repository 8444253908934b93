import DataLoader from 'dataloader';

/** With one large batch, the process would sit idle while PostgreSQL works. Smaller ones overlap. */
const MAX_BATCH_SIZE = 16;

/**
 * Lets the calls made in one turn of the event loop share a statement. A lone call waits for nothing, and the busier a
 * process is, the less each call costs it. `run` answers in the order it was asked. Nothing is remembered.
 */
export function batched<Asked, Answer>(
  run: (asked: readonly Asked[]) => Promise<Answer[]>,
): (asked: Asked) => Promise<Answer> {
  const loader = new DataLoader(run, { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate });
  return (asked) => loader.load(asked);
}
