import { sum } from '../numbers';
import type { CardHole } from '../round/card';
import { expectedStrokes } from './expectedStrokes';
import { isAroundGreen } from './played';
import type { Lie, Shot } from './types';

export const SHOT_CATEGORIES = {
  tee: 'Off the tee',
  approach: 'Approach',
  aroundGreen: 'Around the green',
  putting: 'Putting',
};

export type ShotCategory = keyof typeof SHOT_CATEGORIES;

/** One shot against the Tour's average from the same place. A hole's putts are taken together, as its last entry. */
export interface GainedShot {
  id: string;
  category: ShotCategory;
  lie: Lie;
  metres: number;
  expected: number;
  gained: number;
}

/** Why a hole's shots cannot be priced, in words that say how to mend it. */
export const TRACKING_GAPS = {
  score: 'Score the hole to see its strokes gained.',
  tee: 'Add the tee shot to see strokes gained.',
  map: 'Strokes gained needs a map of this green.',
  lie: 'Choose a lie for every shot to see strokes gained.',
  putt: 'Add the first putt and its length to see strokes gained.',
  penalty: 'The card has a penalty here. Mark the shot that cost it.',
  count: 'These shots and the card’s putts don’t add up to your score.',
};

export type HoleGained = { shots: GainedShot[]; gap: null } | { shots: null; gap: keyof typeof TRACKING_GAPS };

type ScoredHole = Pick<CardHole, 'par' | 'metres' | 'strokes' | 'putts' | 'penalties'>;

/** With no putts on the card, more than this left over means a shot was not marked. */
const MOST_UNCOUNTED_PUTTS = 3;

/** Even round a sharp dogleg, a tee is further from the green than this share of the card's length. */
const LEAST_TEE_SHARE = 0.65;

/** A tee shot's length follows the dogleg, so it is the card's. */
function metresToHole({ lie, ground, puttMetres }: Shot, hole: ScoredHole): number | null {
  if (lie === 'green') return puttMetres;
  return (lie === 'tee' ? hole.metres : null) ?? ground?.toPinMetres ?? null;
}

function categoryOf({ lie, ground }: Shot, par: number): ShotCategory {
  if (lie === 'green') return 'putting';
  if (lie === 'tee') return par === 3 ? 'approach' : 'tee';
  return isAroundGreen(ground) ? 'aroundGreen' : 'approach';
}

/** Each shot gains what it took off the expected strokes, less what it cost, so a hole sums to expected minus score. */
export function gainedOnHole(hole: ScoredHole, marked: readonly Shot[]): HoleGained {
  const lacking = (gap: keyof typeof TRACKING_GAPS): HoleGained => ({ shots: null, gap });
  const { par, strokes } = hole;
  if (strokes === null || par === null) return lacking('score');
  const [first] = marked;
  if (first?.lie !== 'tee' || (first.ground?.toPinMetres ?? Infinity) < (hole.metres ?? 0) * LEAST_TEE_SHARE)
    return lacking('tee');

  const struck = marked.map(({ lie }) => lie === 'green').lastIndexOf(false) + 1;
  const penalties = sum(marked.map((shot) => shot.penalties));
  const putts = strokes - struck - penalties;
  const hasPutt = marked.length > struck;
  if ((hole.penalties ?? 0) > penalties) return lacking('penalty');
  if (putts > 0 && !hasPutt) return lacking('putt');
  if (putts < Number(hasPutt) || (hole.putts === null ? putts > MOST_UNCOUNTED_PUTTS : putts !== hole.putts))
    return lacking('count');

  const shots: GainedShot[] = [];
  let expectedAfter = 0;
  for (const [at, shot] of [...marked.slice(0, struck + 1).entries()].reverse()) {
    const [{ id, lie }, metres] = [shot, metresToHole(shot, hole)];
    if (metres === null) return lacking(lie === 'green' ? 'putt' : 'map');
    if (lie === null) return lacking('lie');
    const expected = expectedStrokes(lie, metres);
    const cost = (at === struck ? putts : 1) + shot.penalties;
    shots.unshift({
      id,
      category: categoryOf(shot, par),
      lie,
      metres,
      expected,
      gained: expected - expectedAfter - cost,
    });
    expectedAfter = expected;
  }
  return { shots, gap: null };
}
