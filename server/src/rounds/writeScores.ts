// The busiest path in the product, so it takes no lock while it thinks:
// read what the edits touch, merge by the rules, then write only if the round has not moved on meanwhile.
import type { ScoreView } from '@parlark/contract/roundShapes';
import { requireOwnCard, roundNotFound, type Seat } from '@parlark/rules/round/access';
import { holdToPresent } from '@parlark/rules/round/futureStamps';
import { cellKey, mergeScore, scoreFromEdit } from '@parlark/rules/round/merge';
import { acceptsByScoring, applyEdits, requireEditsAllowed } from '@parlark/rules/round/scoring';
import { compareStamps } from '@parlark/rules/round/stamp';
import type { ScoreEdit } from '@parlark/rules/round/types';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { ServerEvent } from '../events/types';
import { noteScoreChanges } from '../groups/scoreChanges';
import { requirePro } from '../subscriptions/requirePro';
import { changeRound } from './save';
import type { StoredCell, Touched } from './scoreStore';
import { viewOfScore } from './viewOf';

interface WrittenScores {
  revision: number;
  changed: boolean;
  scores: ScoreView[];
}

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
  { db, scoreStore }: Context,
  roundId: string,
  edits: ScoreEdit[],
  caller: Caller,
): Promise<WrittenScores | null> {
  const { user } = caller;
  const touched = await scoreStore.read({ roundId, cells: edits });
  if (!touched) throw roundNotFound();
  requireEditsAllowed(touched, edits, user.id);
  if (caller.scope === 'play') requirePro(user, 'watchPlay', touched.startedAt.toISOString());
  const editor = requireOwnCard(touched.players, user.id);
  if (acceptsByScoring(editor, edits)) {
    await changeRound(db, roundId, (record) => applyEdits(record, edits, user.id));
    return null;
  }

  const view = ({ score }: StoredCell): ScoreView =>
    viewOfScore(score, touched.players.find(({ id }) => id === score.playerId)?.pars?.[score.hole - 1] ?? null);
  const stored = new Map(touched.cells?.map((cell) => [cellKey(cell.score), cell]));
  const merged = mergeEdits(stored, edits, editor);
  const changed = merged.filter((cell) => cell !== stored.get(cellKey(cell.score)));
  async function answer(revision: number, { players }: Touched): Promise<WrittenScores> {
    await noteScoreChanges(db, { roundId, editor, players, edits, stored, merged });
    return { revision, changed: changed.length > 0, scores: merged.map(view) };
  }
  if (changed.length === 0) return answer(touched.revision, touched);

  const revision = touched.revision + 1;
  const events = changed.map((cell): ServerEvent => {
    return { type: 'score', roundId, revision, score: view(cell), isLast: cell === changed.at(-1), editorId: user.id };
  });
  const isWritten = await scoreStore.writeIfUnmoved({ roundId, revision: touched.revision, cells: changed, events });
  return isWritten ? answer(revision, touched) : null;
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
