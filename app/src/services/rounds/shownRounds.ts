import { digestOf, oldestFirst, type RoundDigest } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { QueuedWrite } from '../sync/writes';
import type { ConfirmedRounds } from './confirmedRounds';
import { withPendingWrites, writesOnRound } from './pendingWrites';

/** The golfer's rounds as screens show them: the server's copies with unsent writes laid over. */
export interface RoundsState {
  /** Both newest first. They are apart so that scoring a hole leaves `finished`, and all that derives from it, alone. */
  inPlay: RoundDigest[];
  finished: RoundDigest[];
  /** The whole records of rounds that have been opened. */
  records: Record<string, RoundRecord | undefined>;
}

interface ShownRounds {
  state: StoreApi<RoundsState>;
  redraw(roundIds: Iterable<string>, confirmed: ConfirmedRounds, queue: readonly QueuedWrite[]): void;
}

interface Drawn {
  base: RoundRecord | RoundDigest | undefined;
  writes: QueuedWrite[];
  record: RoundRecord | undefined;
  digest: RoundDigest | null | undefined;
}

function replaceIn(list: RoundDigest[], changedIds: ReadonlySet<string>, arrivals: RoundDigest[]): RoundDigest[] {
  const kept = list.filter(({ id }) => !changedIds.has(id));
  if (kept.length === list.length && arrivals.length === 0) return list;
  return [...arrivals, ...kept].sort((a, b) => oldestFirst(b, a));
}

export function createShownRounds(userId: string): ShownRounds {
  const state = createStore<RoundsState>(() => ({ inPlay: [], finished: [], records: {} }));
  const drawn = new Map<string, Drawn>();

  function draw(roundId: string, confirmed: ConfirmedRounds, writes: QueuedWrite[]): Drawn {
    const [held, heldDigest] = [confirmed.records.get(roundId), confirmed.digests.get(roundId)];
    const base = held ?? heldDigest;
    const last = drawn.get(roundId);
    // A round played offline gathers hundreds of writes, so a tap applies only its own.
    const carriesOn =
      last !== undefined && last.base === base && last.writes.every((write, at) => write === writes[at]);
    if (carriesOn && writes.length === last.writes.length) return last;
    const record = carriesOn
      ? withPendingWrites(last.record, writes.slice(last.writes.length), userId)
      : withPendingWrites(held, writes, userId);
    return { base, writes, record, digest: record ? digestOf(record, userId) : heldDigest };
  }

  return {
    state,
    redraw(roundIds, confirmed, queue) {
      const { inPlay, finished, records: lastRecords } = state.getState();
      const records = { ...lastRecords };
      const changedIds = new Set<string>();
      const arrivals: RoundDigest[] = [];
      for (const id of roundIds) {
        const next = draw(id, confirmed, writesOnRound(queue, id));
        if (next === drawn.get(id)) continue;
        drawn.set(id, next);
        changedIds.add(id);
        if (next.digest) arrivals.push(next.digest);
        if (next.digest && next.record) records[id] = next.record;
        else delete records[id];
      }
      if (changedIds.size === 0) return;
      state.setState({
        records,
        inPlay: replaceIn(
          inPlay,
          changedIds,
          arrivals.filter(({ status }) => status === 'in_progress'),
        ),
        finished: replaceIn(
          finished,
          changedIds,
          arrivals.filter(({ status }) => status !== 'in_progress'),
        ),
      });
    },
  };
}
