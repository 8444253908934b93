import { isLater } from './stamp';
import type { Cell, HoleScore, ScoreChanges, ScoreEdit, ScoreField, ScoreValues } from './types';

export const BLANK_VALUES: ScoreValues = {
  strokes: null,
  pickedUp: false,
  putts: null,
  fairway: null,
  penalties: null,
  sand: null,
};

const SCORE_FIELDS = Object.keys(BLANK_VALUES) as ScoreField[];

export function cellKey({ playerId, hole }: Cell): string {
  return `${playerId}/${hole}`;
}

/** A hole is a number or picked up, so setting one clears the other. */
function withImpliedFields(changes: ScoreChanges): ScoreChanges {
  if (changes.pickedUp) return { ...changes, strokes: changes.strokes ?? null };
  if (typeof changes.strokes === 'number') return { ...changes, pickedUp: false };
  return changes;
}

/** An edit as a hole score in which only the edited fields carry a stamp. */
export function scoreFromEdit({ playerId, hole, changes, stamp }: ScoreEdit): HoleScore {
  const score: HoleScore = { playerId, hole, ...BLANK_VALUES, stamps: {} };
  const values = withImpliedFields(changes);
  for (const field of SCORE_FIELDS) {
    if (values[field] === undefined) continue;
    Object.assign(score, { [field]: values[field] ?? BLANK_VALUES[field] });
    score.stamps[field] = stamp;
  }
  return score;
}

/** Keeps the later value of each field. Arrival order and repeats make no difference. */
export function mergeScore(held: HoleScore | undefined, incoming: HoleScore): HoleScore {
  let merged = held ?? { playerId: incoming.playerId, hole: incoming.hole, ...BLANK_VALUES, stamps: {} };
  for (const field of SCORE_FIELDS) {
    const stamp = incoming.stamps[field];
    if (stamp && isLater(stamp, merged.stamps[field])) {
      merged = { ...merged, [field]: incoming[field], stamps: { ...merged.stamps, [field]: stamp } };
    }
  }
  return merged;
}

export function mergeScores(held: readonly HoleScore[], incoming: readonly HoleScore[]): HoleScore[] {
  const byCell = new Map(held.map((score) => [cellKey(score), score]));
  for (const score of incoming) byCell.set(cellKey(score), mergeScore(byCell.get(cellKey(score)), score));
  return [...byCell.values()];
}
