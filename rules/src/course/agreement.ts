// When golfers' changes say the same thing often enough to hold for everyone.
import { metresBetween } from '../distance/point';
import { subjectOf } from './changes';
import type { CourseChange, TeeFigures } from './types';

/** Two phones in the middle of one green. */
const SAME_GREEN_METRES = 12;
/** One card in yards and another in metres. */
const SAME_LENGTH_METRES = 2;

interface Witness {
  userId: string;
  change: CourseChange;
  /** The golfer's live rounds on the course, each as everyone who had a card in it. */
  groups: string[][];
}

function scoringFigures({ rating, slope, nines, holes }: TeeFigures): string {
  const nineRatings = nines.flatMap((nine, at) => (nine ? [at, nine.rating, nine.slope] : []));
  return JSON.stringify([rating, slope, nineRatings, holes.map(({ par, strokeIndex }) => [par, strokeIndex])]);
}

/** Lengths may be left blank; everything that a score depends on must match. */
function teesAgree(a: TeeFigures, b: TeeFigures): boolean {
  const lengthsAgree = a.holes.every(({ metres }, at) => {
    const other = b.holes[at]?.metres ?? null;
    return metres === null || other === null || Math.abs(metres - other) <= SAME_LENGTH_METRES;
  });
  return lengthsAgree && scoringFigures(a) === scoringFigures(b);
}

export function changesAgree(a: CourseChange, b: CourseChange): boolean {
  if (subjectOf(a) !== subjectOf(b)) return false;
  if (a.kind === 'tee' && b.kind === 'tee') return teesAgree(a.figures, b.figures);
  if (a.kind === 'green' && b.kind === 'green') return metresBetween(a.centre, b.centre) <= SAME_GREEN_METRES;
  if (a.kind !== 'numbers' || b.kind !== 'numbers') return true;
  const isInBoth = a.holes.every((hole) =>
    b.holes.some(({ number, key }) => number === hole.number && key === hole.key),
  );
  return isInBoth && a.holes.length === b.holes.length;
}

/** Each has played there without either of the others, so that one group cannot vouch for itself. */
function areSeparate(trio: readonly Witness[]): boolean {
  return trio.every(({ groups }, at) =>
    groups.some((group) => trio.every((other, otherAt) => otherAt === at || !group.includes(other.userId))),
  );
}

/** Three golfers from separate rounds who all say the same, if there are any. */
export function findAgreeingTrio<Entry extends Witness>(witnesses: readonly Entry[]): Entry[] | undefined {
  const agreeing = (entry: Entry, among: readonly Entry[]): Entry[] =>
    among.filter((other) => changesAgree(entry.change, other.change) && areSeparate([entry, other]));

  for (const [at, first] of witnesses.entries()) {
    const seconds = agreeing(first, witnesses.slice(at + 1));
    for (const second of seconds) {
      const third = agreeing(second, seconds).find((entry) => areSeparate([first, second, entry]));
      if (third) return [first, second, third];
    }
  }
  return undefined;
}
