// Finds where a card's nines are, by reading runs until some prove to be hole numbers, pars or stroke indexes.
import type { Spot } from '@parlark/rules/scorecard/types';
import { max, mean, pairs, range, sort } from 'd3-array';
import { likelyNumber, readCells } from './cellNetwork';
import { QUARTER_TURN, angleFrom, apart, heading, moved, quadOf, type Quad } from './geometry';
import type { Photo } from './picture';
import { HOLE_NUMBERS, agreement, couldBePars, couldBeStrokeIndexes, type Nine } from './printedRows';
import type { Run } from './runs';

/** Nine printed numbers, one for each hole. */
export interface Anchor extends Run {
  /** The holes run down the page, not across it. */
  isDown: boolean;
  /** About how many of the nine vouch for it. */
  strength: number;
}

/** Bounds the time spent on a photo with no card in it. */
const MOST_RUNS_READ = 36;
/** In pixels. */
const SHARP_GLYPH = 14;
const LEAST_STRENGTH = 5;
const SURE_STRENGTH = 7;

/** Stroke indexes have no total beside them, so they often are a whole run. */
function strengthOf(seen: Nine, pars: Nine[], isWholeRun: boolean): number {
  const read = seen.filter((value) => value !== null);
  const against = (expected: Nine): number => agreement(seen, expected) * 1.5 - read.length / 2;
  const isOddsOrEvens = new Set(read).size === 9 && read.every((index) => index <= 18 && index % 2 === read[0]! % 2);
  const isShuffled = pairs(read).filter(([a, b]) => b === a + 1).length < 3;
  return Math.max(
    // Hole numbers hardly agree by chance. Pars repeat, so a few agree wherever they are laid.
    max(HOLE_NUMBERS, against)! + 1.5,
    (max(pars, against) ?? 0) - 1,
    isOddsOrEvens ||
      (isWholeRun && isShuffled && couldBeStrokeIndexes(seen)) ||
      (read.length === 9 && couldBePars(seen))
      ? LEAST_STRENGTH
      : 0,
  );
}

async function anchorsIn(photo: Photo, run: Run, textAngle: number, pars: Nine[]): Promise<Anchor[]> {
  const { glyphSize } = run;
  // Tiny print is only a blur when enlarged, so it is given more room.
  const reach = Math.max(glyphSize, Math.min(1.5 * glyphSize, SHARP_GLYPH));
  const runAngle = angleFrom(run.places[0]!, run.places.at(-1)!);
  const turns = (Math.round((runAngle - textAngle) / QUARTER_TURN) + 8) % 4;
  const places = turns < 2 ? run.places : run.places.toReversed();
  const isDown = turns % 2 === 1;
  const [right, down] = [heading(runAngle - turns * QUARTER_TURN), heading(runAngle - (turns - 1) * QUARTER_TURN)];
  const along = Math.min(reach, Math.max(0.7 * glyphSize, apart(places[1]!, places[2]!) / 2));
  const [reachX, reachY] = isDown ? [reach, along] : [along, reach];
  const boxAt = (place: Spot): Quad =>
    quadOf((x, y) => moved(moved(place, right, x), down, y), -reachX, -reachY, reachX, reachY);

  const probes = [1, places.length >> 1, places.length - 2].map((at) => boxAt(places[at]!));
  if ((await readCells(photo, probes)).filter(({ isNumber }) => isNumber > 0.4).length < 2) return [];

  const readings = await readCells(photo, places.map(boxAt));
  return range(places.length - 8).flatMap((first) => {
    const nine = readings.slice(first, first + 9);
    const seen = nine.map((reading) => likelyNumber(reading, 0.3));
    // Scores look like pars, so handwriting anchors only as the hole numbers of a home-made card.
    const counts = mean(nine, ({ isPrinted }) => isPrinted)! > 0.5 || new Set(seen).size > 7;
    const strength = counts ? strengthOf(seen, pars, places.length === 11 && first === 1) : 0;
    return strength < LEAST_STRENGTH ? [] : { places: places.slice(first, first + 9), glyphSize, isDown, strength };
  });
}

/** Finds anchors for writing at this angle: sure ones at once, the rest last. `pars` are those of the course's nines. */
export async function* findAnchors(
  photo: Photo,
  runs: Run[],
  textAngle: number,
  pars: Nine[],
  isSpent: (run: Run) => boolean,
): AsyncGenerator<Anchor> {
  const unsure: Anchor[] = [];
  for (const run of runs.filter(({ places }) => places.length >= 9).slice(0, MOST_RUNS_READ)) {
    if (isSpent(run)) continue;
    for (const anchor of await anchorsIn(photo, run, textAngle, pars)) {
      if (anchor.strength >= SURE_STRENGTH) yield anchor;
      else unsure.push(anchor);
    }
  }
  yield* sort(unsure, ({ strength }) => -strength);
}
