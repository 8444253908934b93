import type { Write } from './writes';

/** A write that was refused for want of Pro, as a free write followed by the paid ones; empty when it has no free part. */
export function splitOffPaidParts(write: Write): Write[] {
  if (write.route !== 'POST /rounds' || !write.input.body.games?.length) return [];
  return [{ ...write, input: { body: { ...write.input.body, games: [] } } }];
}
