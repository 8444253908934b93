// A round played with no signal leaves hundreds of writes. Scores that stand together in the queue go as one request.
import { LIMITS } from '@parlark/rules/limits';
import type { QueuedWrite } from './writes';

type ScoreWrite = QueuedWrite<'PUT /rounds/:id/scores'>;

const isScore = (write: QueuedWrite): write is ScoreWrite => write.route === 'PUT /rounds/:id/scores';

/** `first` and the score writes straight after it for the same round, with the one write that says the same. */
export function runFrom(
  queue: readonly QueuedWrite[],
  first: QueuedWrite,
): { run: QueuedWrite[]; joined: QueuedWrite } {
  if (!isScore(first)) return { run: [first], joined: first };
  const { params, body } = first.input;
  const run = [first];
  const scores = [...body.scores];
  for (const next of queue.slice(queue.indexOf(first) + 1)) {
    if (!isScore(next) || next.refusal || next.roundId !== first.roundId) break;
    const more = next.input.body;
    if (more.deviceId !== body.deviceId || scores.length + more.scores.length > LIMITS.editsPerRequest.max) break;
    run.push(next);
    scores.push(...more.scores);
  }
  return { run, joined: { ...first, input: { params, body: { ...body, scores } } } };
}
