// Reads the vectors that hold the TypeScript rules and both watch cores to one behaviour.
import { readFileSync } from 'node:fs';
import { isRough } from '@parlark/rules/distance/fix';
import { greenDistances } from '@parlark/rules/distance/green';
import { inUnits } from '@parlark/rules/distance/units';
import { isOffCourse } from '@parlark/rules/distance/whereabouts';

const read = (name) => JSON.parse(readFileSync(new URL(`vectors/${name}.json`, import.meta.url), 'utf8'));

export const [DISTANCES, CONFLICTS, SCRIPTS, WIRE] = ['distances', 'conflicts', 'scripts', 'wire'].map(read);

export const TEE_TIME = WIRE.snapshot.round.startedAt;

const BLANK = { strokes: null, pickedUp: false, putts: null };

/** The snapshot of wire.json with a vector's changes. A score's `after` is milliseconds from the start of the round. */
export function snapshotWith({ golfer, round = {}, endedIds = [] } = {}) {
  const scores = (round?.scores ?? []).map(({ after, ...score }) => ({
    ...BLANK,
    ...score,
    strokesAt: 'strokes' in score ? TEE_TIME + after : 0,
    puttsAt: 'putts' in score ? TEE_TIME + after : 0,
  }));
  return {
    golfer: { ...WIRE.snapshot.golfer, ...golfer },
    round: round && { ...WIRE.snapshot.round, ...round, scores },
    endedIds,
  };
}

/** What a watch must show at a spot, by the rules that the phone uses. */
export function readingAt(fix, { greens, lines }, ground, units) {
  const holes = lines.map((line) => ({ line, greenCentre: null }));
  if (isOffCourse(fix, holes)) return { message: 'Off course', yardages: null };
  const metres = greenDistances(
    fix,
    greens.find(({ number }) => number === ground),
  );
  if (!metres) return { message: 'This green isn’t mapped.', yardages: null };
  const label = (value) => (value === null ? '–' : `${isRough(fix) ? '~' : ''}${inUnits(value, units)}`);
  return { yardages: { front: label(metres.front), centre: label(metres.centre), back: label(metres.back), units } };
}
