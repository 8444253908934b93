// Strings glyphs into runs: short numbers, evenly spaced along a line, as a card prints its holes and pars.
// A run needs no ruled lines, and follows a card that is turned, bent or seen from an angle.
import type { Spot } from '@parlark/rules/scorecard/types';
import { least, median, sort, sum } from 'd3-array';
import KDBush from 'kdbush';
import { QUARTER_TURN, angleFrom, apart, dot, heading, minus, moved } from './geometry';
import type { Glyph } from './glyphs';

export interface Run {
  /** In order along the line. A gap, and one step past each end, is filled with where a number would be. */
  places: Spot[];
  glyphSize: number;
}

type Finder = (near: Spot, radius: number, like: Glyph) => Glyph[];

const FEWEST_IN_A_RUN = 5;
/** Eighteen holes and their totals. In gravel a walk could otherwise go round for ever. */
const FURTHEST_WALK = 24;
const WIDEST_BEND = Math.cos(0.42);

/** Looks up glyphs of much the same size as a given one, nearest first. */
function finderOf(glyphs: Glyph[]): Finder {
  const index = new KDBush(glyphs.length);
  for (const { x, y } of glyphs) index.add(x, y);
  index.finish();
  return (near, radius, like) => {
    const around = index.within(near.x, near.y, radius).map((at) => glyphs[at]!);
    const alike = around.filter((other) => other !== like && Math.abs(Math.log(other.size / like.size)) < 0.42);
    return sort(alike, (other) => apart(near, other));
  };
}

/** Lone glyphs, and pairs as one. Longer strings are words or yardages. */
function shortNumbers(glyphs: Glyph[]): Glyph[] {
  const find = finderOf(glyphs);
  const beside = new Map(glyphs.map((glyph) => [glyph, find(glyph, glyph.size * 1.08, glyph)]));
  const partnerOf = (glyph: Glyph): Glyph | undefined => {
    const [nearest, next] = beside.get(glyph)!;
    return nearest && (!next || apart(glyph, next) > 1.2 * apart(glyph, nearest)) ? nearest : undefined;
  };
  return glyphs.flatMap((glyph) => {
    if (beside.get(glyph)!.length === 0) return glyph;
    const partner = partnerOf(glyph);
    if (!partner || partnerOf(partner) !== glyph || (glyph.x - partner.x || glyph.y - partner.y) > 0) return [];
    return { ...moved(glyph, minus(partner, glyph), 0.5), size: Math.max(glyph.size, partner.size) };
  });
}

/** Steps on from `last`, over up to two missing numbers at a time. */
function walk(find: Finder, last: Glyph, step: Spot, stepsLeft = FURTHEST_WALK): Spot[] {
  for (const steps of [1, 2, 3].slice(0, stepsLeft)) {
    const expected = moved(last, step, steps);
    const stride = Math.hypot(step.x, step.y);
    const aside = (glyph: Glyph): number => Math.abs(dot(minus(glyph, expected), { x: -step.y, y: step.x })) / stride;
    // A crease turns the line, but a turn is believed only when no number was skipped.
    const leeway = steps === 1 ? stride : 0.55 * last.size;
    const next = find(expected, stride * 0.33, last).find((glyph) => aside(glyph) < leeway);
    if (!next) continue;
    const taken = moved({ x: 0, y: 0 }, minus(next, last), 1 / steps);
    const gaps = Array.from({ length: steps - 1 }, (_, gap) => moved(last, taken, gap + 1));
    const onward =
      apart(next, last) > last.size ? walk(find, next, moved(step, minus(taken, step), 0.65), stepsLeft - steps) : [];
    return [...gaps, next, ...onward];
  }
  return [moved(last, step)];
}

const isSeen = (place: Spot): place is Glyph => 'size' in place;

function runsAlong(numbers: Glyph[], direction: Spot): Run[] {
  const find = finderOf(numbers);
  const follower = new Map<Spot, Spot | undefined>();
  return numbers.flatMap((first) => {
    const second = find(first, first.size * 9, first).find(
      (other) => dot(minus(other, first), direction) > Math.max(first.size, WIDEST_BEND * apart(other, first)),
    );
    if (!second || follower.get(first) === second) return [];
    const [before, after] = [walk(find, first, minus(first, second)), walk(find, second, minus(second, first))];
    if (!isSeen(after[0]!)) return [];
    const places = [...before.reverse(), first, second, ...after];
    const seen = places.filter(isSeen);
    const fresh = seen.filter((glyph, at) => follower.get(glyph) !== seen[at + 1]);
    if (seen.length < FEWEST_IN_A_RUN || fresh.length < 2) return [];
    seen.slice(0, -1).forEach((glyph, at) => follower.set(glyph, seen[at + 1]));
    return { places, glyphSize: median(seen, ({ size }) => size)! };
  });
}

/** Which way the card's rows and columns lie, give or take quarter turns: where threes of glyphs line up. */
function tiltOf(sets: Glyph[][]): number {
  const angles = sets.flatMap((numbers) => {
    const find = finderOf(numbers);
    return numbers.flatMap((middle) => {
      const nearest = least(find(middle, middle.size * 7, middle), (other) => apart(other, middle));
      const opposite = nearest && moved(middle, minus(middle, nearest));
      return opposite && find(opposite, 0.12 * apart(middle, nearest), middle).length ? angleFrom(middle, nearest) : [];
    });
  });
  const [sines, cosines] = [Math.sin, Math.cos].map((wave) => sum(angles, (angle) => wave(4 * angle)));
  return Math.atan2(sines!, cosines!) / 4;
}

/** Print is more even than handwriting, grass or gravel. */
function raggedness({ places, glyphSize }: Run): number {
  const inner = places.slice(1, -1);
  const flaws = inner.map((place, at) => {
    if (!isSeen(place)) return 0.5;
    const between = moved(places[at]!, minus(places[at + 2]!, places[at]!), 0.5);
    return apart(place, between) / apart(place, places[at]!) + Math.abs(Math.log(place.size / glyphSize));
  });
  return (sum(flaws) + 1) / inner.length;
}

/** Every run, the most even first, and the angle of the card. */
export function findRuns(glyphSets: Glyph[][]): { runs: Run[]; tilt: number } {
  const sets = glyphSets.map(shortNumbers);
  const tilt = tiltOf(sets);
  const runs = sets.flatMap((numbers) => [0, QUARTER_TURN].flatMap((turn) => runsAlong(numbers, heading(tilt + turn))));
  return { runs: sort(runs, raggedness), tilt };
}
