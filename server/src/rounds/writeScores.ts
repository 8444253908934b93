// The busiest path in the product, so it is two prepared statements with no open transaction between them:
// read what the edits touch, merge by the rules, then write only if the round has not moved on meanwhile.
import type { ScoreView } from '@parlark/contract/roundShapes';
import { requireOwnCard, roundNotFound, type Seat } from '@parlark/rules/round/access';
import { holdToPresent, type HeldTimes } from '@parlark/rules/round/futureStamps';
import { cellKey, mergeScore, scoreFromEdit } from '@parlark/rules/round/merge';
import { acceptsByScoring, applyEdits, requireEditsAllowed } from '@parlark/rules/round/scoring';
import { compareStamps } from '@parlark/rules/round/stamp';
import type { ScoreEdit } from '@parlark/rules/round/types';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { EVENT_CHANNEL } from '../events/bus';
import type { ServerEvent } from '../events/types';
import { noteScoreChanges, type MarkedScore } from '../groups/scoreChanges';
import { requirePro } from '../subscriptions/requirePro';
import { SCORE_JSON } from './queries';
import { changeRound } from './save';
import { viewOfScore } from './viewOf';

interface StoredCell extends MarkedScore {
  held: HeldTimes;
}

interface Touched {
  revision: number;
  holes: number[];
  startedAt: Date;
  players: (Seat & { totalOnly: number | null; pars: (number | null)[] })[];
  cells: StoredCell[] | null;
}

export interface WrittenScores {
  revision: number;
  scores: ScoreView[];
}

const READ_TOUCHED = `
  select r.revision, r.holes, r.started_at as "startedAt",
    (select json_agg(json_build_object(
        'id', c.id, 'userId', c.user_id, 'name', c.name, 'isScorer', c.is_scorer, 'accepted', c.accepted,
        'status', c.status, 'completedAt', c.completed_at, 'totalOnly', c.total_only,
        'pars', case when c.id = any($2) then jsonb_path_query_array(c.tee, '$.holes[*].par') else '[]' end))
      from cards c where c.round_id = r.id) as players,
    (select json_agg(json_build_object('score', ${SCORE_JSON}, 'held', s.held, 'markedBy', s.marked_by))
      from hole_scores s where s.round_id = r.id and s.player_id = any($2) and s.hole = any($3)) as cells
  from rounds r where r.id = $1`;

const WRITE_IF_UNMOVED = `
  with moved as (update rounds set revision = revision + 1 where id = $1 and revision = $2 returning id),
  written as (
    insert into hole_scores (
      round_id, player_id, hole, strokes, picked_up, putts, fairway, penalties, sand, stamps, held, marked_by)
    select moved.id, s.* from moved, json_to_recordset($3) as s(
      "playerId" uuid, hole smallint, strokes smallint, "pickedUp" boolean, putts smallint, fairway text,
      penalties smallint, sand smallint, stamps jsonb, held jsonb, "markedBy" uuid)
    on conflict (round_id, player_id, hole) do update set
      strokes = excluded.strokes, picked_up = excluded.picked_up, putts = excluded.putts, fairway = excluded.fairway,
      penalties = excluded.penalties, sand = excluded.sand, stamps = excluded.stamps, held = excluded.held,
      marked_by = excluded.marked_by)
  select pg_notify('${EVENT_CHANNEL}', event) from moved, unnest($4::text[]) as event`;

/** The cells that the edits touch, after merging. One that nothing changed is the stored object itself. */
function mergeEdits(stored: ReadonlyMap<string, StoredCell>, edits: readonly ScoreEdit[], editor: Seat): StoredCell[] {
  const now = Date.now();
  const merged = new Map<string, StoredCell>();
  for (const edit of edits.toSorted((a, b) => compareStamps(a.stamp, b.stamp))) {
    const cell = merged.get(cellKey(edit)) ?? stored.get(cellKey(edit));
    const { stamp, held } = holdToPresent(edit.stamp, Object.values(cell?.score.stamps ?? {}), cell?.held ?? [], now);
    const score = mergeScore(cell?.score, scoreFromEdit({ ...edit, stamp }));
    const markedBy = score.stamps.strokes === stamp ? editor.id : (cell?.markedBy ?? null);
    merged.set(cellKey(edit), score === cell?.score ? cell : { score, held, markedBy });
  }
  return [...merged.values()];
}

/** Null when another change to the round got in first. */
async function tryWrite(
  { pool, db }: Context,
  roundId: string,
  edits: ScoreEdit[],
  caller: Caller,
): Promise<WrittenScores | null> {
  const { user } = caller;
  const values = [roundId, edits.map(({ playerId }) => playerId), edits.map(({ hole }) => hole)];
  const [touched] = (await pool.query<Touched>({ name: 'read_touched', text: READ_TOUCHED, values })).rows;
  if (!touched) throw roundNotFound();
  requireEditsAllowed(touched, edits, user.id);
  if (caller.scope === 'play') requirePro(user, 'watchPlay', touched.startedAt.toISOString());
  const editor = requireOwnCard(touched.players, user.id);
  if (acceptsByScoring(editor, edits)) {
    await changeRound(db, roundId, (record) => applyEdits(record, edits, user.id));
    return null;
  }

  const view = ({ score }: StoredCell): ScoreView =>
    viewOfScore(score, touched.players.find(({ id }) => id === score.playerId)?.pars[score.hole - 1] ?? null);
  const stored = new Map(touched.cells?.map((cell) => [cellKey(cell.score), cell]));
  const merged = mergeEdits(stored, edits, editor);
  const changed = merged.filter((cell) => cell !== stored.get(cellKey(cell.score)));
  async function answer(revision: number, { players }: Touched): Promise<WrittenScores> {
    await noteScoreChanges(db, { roundId, editor, players, edits, stored, merged });
    return { revision, scores: merged.map(view) };
  }
  if (changed.length === 0) return answer(touched.revision, touched);

  const revision = touched.revision + 1;
  const events = changed.map((cell): ServerEvent => {
    return { type: 'score', roundId, revision, score: view(cell), isLast: cell === changed.at(-1), editorId: user.id };
  });
  const rows = JSON.stringify(changed.map(({ score, ...kept }) => ({ ...score, ...kept })));
  const { rowCount } = await pool.query({
    name: 'write_if_unmoved',
    text: WRITE_IF_UNMOVED,
    values: [roundId, touched.revision, rows, events.map((event) => JSON.stringify(event))],
  });
  return rowCount === 0 ? null : answer(revision, touched);
}

export async function writeScores(
  context: Context,
  roundId: string,
  edits: ScoreEdit[],
  caller: Caller,
): Promise<WrittenScores> {
  // Each lost race means that another write won, so this always comes to an end.
  for (;;) {
    const written = await tryWrite(context, roundId, edits, caller);
    if (written) return written;
  }
}
