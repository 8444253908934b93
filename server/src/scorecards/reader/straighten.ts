// Follows the roughly upright lines of a picture through perspective and folds.
import { blur, greatest, range, sum } from 'd3-array';
import type { Picture } from './picture';

/** How far lines have strayed sideways in one band of the picture, at its middle and for each half-width from it. */
interface Drift {
  shift: number;
  spread: number;
}

/** The most that the line `at` some x may lean, and others lean away from it, in pixels sideways for each along. */
type Lean = Drift & { at: number };

const BAND = 8;
/** An edge of this many grey levels counts half as much as the boldest, so that faint rules weigh as much as ink. */
const FAINT_EDGE = 4;

/** For each band, how much like an upright edge each x is, against its surroundings. */
function edgeProfiles({ width, height, pixels }: Picture): Float32Array[] {
  return range(Math.floor(height / BAND)).map((band) => {
    const edges = new Float32Array(width);
    for (let x = 1; x < width - 1; x++) {
      let step = 0;
      for (let y = band * BAND; y < (band + 1) * BAND; y++)
        step += pixels[y * width + x + 1]! - pixels[y * width + x - 1]!;
      edges[x] = Math.abs(step) / (Math.abs(step) + FAINT_EDGE * BAND);
    }
    blur(edges, 0.7);
    const surroundings = blur(edges.slice(), 5);
    return edges.map((edge, x) => edge - surroundings[x]!);
  });
}

function addUndrifted(total: Float32Array, profile: Float32Array, { shift, spread }: Drift): Float32Array {
  const widening = 1 + spread / (profile.length / 2);
  for (let x = 0; x < profile.length; x++) {
    const from = x * widening + shift - spread;
    const left = Math.floor(from);
    if (left >= 0 && left < profile.length - 1) {
      total[x]! += profile[left]! + (profile[left + 1]! - profile[left]!) * (from - left);
    }
  }
  return total;
}

function likeness(a: Float32Array, b: Float32Array, shift = 0): number {
  let total = 0;
  for (let x = shift < 0 ? -shift : 0, end = a.length - Math.max(0, shift); x < end; x++)
    total += a[x]! * b[(x + shift) | 0]!;
  return total;
}

const scaled = ({ shift, spread }: Drift, by: number): Drift => ({ shift: shift * by, spread: spread * by });

const plus = (a: Drift, b: Drift): Drift => ({ shift: a.shift + b.shift, spread: a.spread + b.spread });

/** Nearest first, so that with nothing to go by the centre wins. */
function driftsAround(centre: Drift, step: number, reach: Drift): Drift[] {
  const offsets = (most: number): number[] => [0, ...range(step, most + step / 2, step).flatMap((by) => [by, -by])];
  return offsets(reach.shift).flatMap((shift) =>
    offsets(reach.spread).map((spread) => ({ shift: centre.shift + shift, spread: centre.spread + spread })),
  );
}

const NONE: Drift = { shift: 0, spread: 0 };
const NUDGES = driftsAround(NONE, 1, { shift: 1, spread: 1 });

/** The fan of straight lines that fits best: roughly near the start, then ever more finely and further out. */
function bestFan(profiles: Float32Array[], startY: number, lean: Lean): Drift {
  const pivot = lean.at / (profiles[0]!.length / 2) - 1;
  const aboutPivot = ({ shift, spread }: Drift): Drift => ({ shift: shift - spread * pivot, spread });
  let [fan, reach]: [Drift, Drift] = [NONE, lean];
  for (const distance of [64, 128, 200]) {
    const step = 1.8 / distance;
    fan = greatest(driftsAround(fan, step, reach), (candidate) => {
      const total = new Float32Array(profiles[0]!.length);
      profiles.forEach((profile, band) => {
        const along = (band + 0.5) * BAND - startY;
        if (Math.abs(along) <= distance) addUndrifted(total, profile, scaled(aboutPivot(candidate), along));
      });
      return likeness(total, total);
    })!;
    reach = { shift: step * 1.5, spread: step * 2 };
  }
  return aboutPivot(fan);
}

/** A crease turns the lines, which shows in this many bands ahead. */
const LOOK_AHEAD = 7;
/** How steeply lines may leave the fan at a crease, in pixels a band. */
const VEERS = range(-3.5, 4, 0.5);
/** What a turn of one pixel a band must gain to be believed; a band that matches well scores about 1. */
const COST_OF_TURNING = 0.4;

/** Paper bends, so each band may stray from the fan to stay in line with the bands before it. */
function followBends(profiles: Float32Array[], startY: number, fan: Drift): Drift[] {
  const blank = (): Float32Array => new Float32Array(profiles[0]!.length);
  const fanAt = (band: number): Drift => scaled(fan, (band + 0.5) * BAND - startY);
  const unfanned = profiles.map((profile, band) => addUndrifted(blank(), profile, fanAt(band)));
  const start = Math.min(profiles.length - 1, Math.floor(startY / BAND));
  const strays = profiles.map(() => NONE);

  for (const direction of [1, -1]) {
    /** These steps from a band, laid over each other as if the lines went on veering. */
    const overlaid = (band: number, steps: number[], stray: Drift, veer: number): Float32Array =>
      steps.reduce((total, step) => {
        const profile = unfanned[band + direction * step];
        return profile ? addUndrifted(total, profile, plus(stray, { shift: veer * step, spread: 0 })) : total;
      }, blank());

    let pattern = overlaid(start, range(-5, 6), NONE, 0);
    let veer = 0;
    for (let band = start; profiles[band + direction]; band += direction) {
      const stray = strays[band]!;
      const strength = Math.sqrt(likeness(pattern, pattern)) || 1;
      const fit = (edges: Float32Array): number => likeness(pattern, edges) / strength;
      const ahead = range(1, LOOK_AHEAD + 1).map((step) => overlaid(band, [step], stray, 0));
      const worth = (tried: number): number =>
        sum(ahead, (edges, at) => likeness(pattern, edges, Math.round(tried * (at + 1)))) / strength -
        COST_OF_TURNING * Math.abs(tried - veer);
      veer = greatest(VEERS, worth)!;

      const here = overlaid(band, range(-1, 4), stray, veer);
      const nudge = greatest(NUDGES, (tried) => fit(addUndrifted(blank(), here, tried)))!;
      const nudged = addUndrifted(blank(), here, nudge);
      const isSameGrid = fit(nudged) > 0.35 * Math.sqrt(likeness(nudged, nudged));
      strays[band + direction] = plus(plus(stray, { shift: veer, spread: 0 }), isSameGrid ? nudge : NONE);
      if (isSameGrid) pattern = pattern.map((edge, x) => edge * 0.96 + nudged[x]! / 5);
    }
  }
  const [shifts, spreads] = (['shift', 'spread'] as const).map((part) =>
    blur(
      strays.map((stray) => stray[part]),
      1,
    ),
  );
  return strays.map((_, band) => {
    const widening = 1 + fanAt(band).spread / (profiles[0]!.length / 2);
    return plus(fanAt(band), scaled({ shift: shifts![band]!, spread: spreads![band]! }, widening));
  });
}

/** Gives, for the line that crosses `startY` at x, where it is at y. */
export function traceUprights(picture: Picture, startY: number, lean: Lean): (x: number, y: number) => number {
  const profiles = edgeProfiles(picture);
  const drifts = followBends(profiles, startY, bestFan(profiles, startY, lean));
  const half = picture.width / 2;
  return (x, y) => {
    const band = Math.max(0, Math.min(drifts.length - 2, Math.floor(y / BAND - 0.5)));
    const share = y / BAND - 0.5 - band;
    const from = drifts[band]!;
    const to = drifts[band + 1]!;
    const spread = from.spread + (to.spread - from.spread) * share;
    return x + from.shift + (to.shift - from.shift) * share + (spread * (x - half)) / half;
  };
}
