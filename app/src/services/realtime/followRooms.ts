import type { Room } from '@parlark/contract/socket';
import { DAY_MS } from '@parlark/rules/calendar';
import { oldestFirst } from '@parlark/rules/round/played';
import type { Account } from '../session/account';
import { liveState } from './liveState';
import type { RealtimeConnection } from './types';

const MOST_ROUNDS = 20;

/** Scores kept offline, and corrections, still arrive for a while after the last putt. */
const AFTERMATH_MS = DAY_MS;

function wantedRooms({ rounds, device }: Account): Room[] {
  const { inPlay, records } = rounds.state.getState();
  const opened = Object.values(records).flatMap((record) => record?.round ?? []);
  const recent = opened.filter(({ finishedAt }) => !finishedAt || device.now() - Date.parse(finishedAt) < AFTERMATH_MS);
  const known = [...inPlay, ...recent].filter(({ revision }) => revision > 0).sort(oldestFirst);
  const roundIds = [...new Set(known.map(({ id }) => id))].slice(-MOST_ROUNDS);
  const { openThreadId } = liveState.getState();
  return [...roundIds.map((roundId) => ({ roundId })), ...(openThreadId ? [{ threadId: openThreadId }] : [])];
}

const idOf = ({ roundId, threadId }: Room): string | undefined => roundId ?? threadId;

interface FollowedRooms {
  /** Notes that the server has put the golfer out, so that the room is joined afresh if they are let back in. */
  forget(room: Room): void;
  stop(): void;
}

/** Keeps the connection in the rooms of the rounds under way and of the open chat. */
export function followRooms(account: Account, connection: RealtimeConnection): FollowedRooms {
  const leavers = new Map<string | undefined, () => void>();

  function leave(id: string | undefined): void {
    leavers.get(id)?.();
    leavers.delete(id);
  }

  function update(): void {
    const wanted = new Map(wantedRooms(account).map((room) => [idOf(room), room]));
    for (const id of leavers.keys()) if (!wanted.has(id)) leave(id);
    for (const [id, room] of wanted) if (!leavers.has(id)) leavers.set(id, connection.join(room));
  }

  update();
  const stops = [account.rounds.state.subscribe(update), liveState.subscribe(update)];
  return { forget: (room) => leave(idOf(room)), stop: () => stops.forEach((stop) => stop()) };
}
