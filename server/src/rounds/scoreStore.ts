// The two statements behind a score write. They are prepared, hold no transaction open, and serve many rounds at once.
import type { Seat } from '@parlark/rules/round/access';
import type { HeldTimes } from '@parlark/rules/round/futureStamps';
import type { Cell } from '@parlark/rules/round/types';
import type pg from 'pg';
import { batched } from '../database/batched';
import { EVENT_CHANNEL } from '../events/bus';
import type { ServerEvent } from '../events/types';
import type { MarkedScore } from '../groups/scoreChanges';

export interface StoredCell extends MarkedScore {
  held: HeldTimes;
}

export interface Touched {
  revision: number;
  holes: number[];
  startedAt: Date;
  /** `pars` is filled only for the cards that were asked about. */
  players: (Seat & { totalOnly: number | null; pars: (number | null)[] | null })[];
  cells: StoredCell[] | null;
}

interface CellWrite {
  roundId: string;
  /** The revision that the cells were merged into. */
  revision: number;
  cells: StoredCell[];
  events: ServerEvent[];
}

type IfLocked = 'skip' | 'wait';

export interface ScoreStore {
  /** Undefined when there is no such round. */
  read(asked: { roundId: string; cells: readonly Cell[] }): Promise<Touched | undefined>;
  /** False, with nothing written, when the round has moved on. */
  writeIfUnmoved(write: CellWrite): Promise<boolean>;
}

// The `limit 1` keeps the planner, which expects a hundred rounds, to the index.
const READ = `
  select asked.at, r.revision, r.holes, r.started_at as "startedAt",
    (select json_agg(seat) from (
      select id, user_id as "userId", name, is_scorer as "isScorer", accepted, status, completed_at as "completedAt",
        total_only as "totalOnly",
        case when id = any(asked."playerIds") then jsonb_path_query_array(tee, '$.holes[*].par') end as pars
      from cards where round_id = asked."roundId") seat) as players,
    (select json_agg(cell) from (
      select score, held, marked_by as "markedBy" from hole_scores, lateral (
        select player_id as "playerId", hole, strokes, picked_up as "pickedUp", putts, fairway, penalties, sand, stamps
      ) score
      where round_id = asked."roundId" and player_id = any(asked."playerIds") and score.hole = any(asked.holes)
    ) cell) as cells
  from json_to_recordset($1) as asked(at int, "roundId" uuid, "playerIds" uuid[], holes smallint[]),
    lateral (select * from rounds where id = asked."roundId" limit 1) r`;

// Of two writes to one round, the update takes one.
const writeStatement = (ifLocked: IfLocked): string => `
  with moved as (
    update rounds set revision = rounds.revision + 1
    from json_to_recordset($2) as asked(at int, id uuid, revision int, cells json, events json)
    where rounds.id = asked.id and rounds.revision = asked.revision and rounds.id = any(array(
      select id from rounds where id = any($1::uuid[]) for no key update ${ifLocked === 'skip' ? 'skip locked' : ''}))
    returning asked.*),
  written as (
    insert into hole_scores (
      round_id, player_id, hole, strokes, picked_up, putts, fairway, penalties, sand, stamps, held, marked_by)
    select moved.id, cell.* from moved, json_to_recordset(cells) as cell(
      "playerId" uuid, hole smallint, strokes smallint, "pickedUp" boolean, putts smallint, fairway text,
      penalties smallint, sand smallint, stamps json, held json, "markedBy" uuid)
    on conflict (round_id, player_id, hole) do update set
      strokes = excluded.strokes, picked_up = excluded.picked_up, putts = excluded.putts, fairway = excluded.fairway,
      penalties = excluded.penalties, sand = excluded.sand, stamps = excluded.stamps, held = excluded.held,
      marked_by = excluded.marked_by)
  select at, pg_notify('${EVENT_CHANNEL}', event::text) from moved, json_array_elements(events) as event`;

async function writeAll(pool: pg.Pool, writes: readonly CellWrite[], ifLocked: IfLocked): Promise<boolean[]> {
  const records = writes.map(({ roundId, revision, cells, events }, at) => {
    const flatCells = cells.map(({ score, held, markedBy }) => ({ held, markedBy, ...score }));
    return { at, id: roundId, revision, cells: flatCells, events };
  });
  const { rows } = await pool.query<{ at: number }>({
    name: `write_or_${ifLocked}`,
    text: writeStatement(ifLocked),
    values: [writes.map(({ roundId }) => roundId), JSON.stringify(records)],
  });
  return writes.map((_, at) => rows.some((row) => row.at === at));
}

export function createScoreStore(pool: pg.Pool): ScoreStore {
  const writeTogether = batched((writes: readonly CellWrite[]) => writeAll(pool, writes, 'skip'));
  return {
    read: batched(async (asked) => {
      const wanted = asked.map(({ roundId, cells }, at) => ({
        at,
        roundId,
        playerIds: cells.map(({ playerId }) => playerId),
        holes: cells.map(({ hole }) => hole),
      }));
      const { rows } = await pool.query<Touched & { at: number }>({
        name: 'read_touched',
        text: READ,
        values: [JSON.stringify(wanted)],
      });
      return asked.map((_, at) => rows.find((row) => row.at === at));
    }),

    // A locked round waits alone, so that it neither holds up the others nor deadlocks with them.
    writeIfUnmoved: async (write) =>
      (await writeTogether(write)) || (await writeAll(pool, [write], 'wait')).includes(true),
  };
}
