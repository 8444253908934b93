import type { ScoreValues } from '../round/types';

/** What a card shows for a hole: strokes, X for a pick-up, or null for a blank. */
export type Mark = number | 'X' | null;

export interface ScoreChange {
  hole: number;
  from: NonNullable<Mark>;
  to: Mark;
}

type Marked = Pick<ScoreValues, 'strokes' | 'pickedUp'>;

const markOf = ({ strokes, pickedUp }: Marked): Mark => strokes ?? (pickedUp ? 'X' : null);

/** Null when the score is the same, or was blank: filling in a hole is the scorer's job, and no news. */
export function scoreChangeOf(before: Marked | undefined, after: Marked & { hole: number }): ScoreChange | null {
  const [from, to] = [before ? markOf(before) : null, markOf(after)];
  return from === null || from === to ? null : { hole: after.hole, from, to };
}

const inWords = (mark: Mark): string => (mark === 'X' ? 'a pick-up' : `${mark ?? 'blank'}`);

export function describeScoreChange({ editorName, hole, from, to }: ScoreChange & { editorName: string }): string {
  return `${editorName} changed your score on hole ${hole} from ${inWords(from)} to ${inWords(to)}.`;
}
