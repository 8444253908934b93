import type { Card } from './card';

export type Basis = 'gross' | 'net';

export interface Standing<Entry> {
  entry: Entry;
  /** Null for a player with nothing to rank, or who stopped short of the others. They are listed last. */
  place: number | null;
  isTied: boolean;
}

/** Ranks by score to par, which is fair when players are on different holes; without pars, by strokes a hole. */
export function standingsOf<Entry extends Pick<Card, 'totals' | 'isFinished'>>(
  entries: readonly Entry[],
  basis: Basis,
): Standing<Entry>[] {
  const hasPars = entries.every(({ totals }) => totals.gross === null || totals.toPar !== null);
  const furthest = Math.max(...entries.map(({ totals }) => totals.holesPlayed));
  const figureOf = ({ totals, isFinished }: Entry): number => {
    const strokes = totals[basis];
    if (strokes === null || (isFinished && totals.holesPlayed < furthest)) return Infinity;
    return (hasPars ? totals[basis === 'gross' ? 'toPar' : 'netToPar'] : null) ?? strokes / totals.holesPlayed;
  };
  const ranked = entries
    .map((entry) => ({ entry, figure: figureOf(entry) }))
    .sort((a, b) =>
      a.figure === b.figure ? b.entry.totals.holesPlayed - a.entry.totals.holesPlayed : a.figure - b.figure,
    );
  return ranked.map(({ entry, figure }) => {
    if (figure === Infinity) return { entry, place: null, isTied: false };
    const level = ranked.filter((other) => other.figure === figure).length;
    return { entry, place: ranked.findIndex((other) => other.figure === figure) + 1, isTied: level > 1 };
  });
}
