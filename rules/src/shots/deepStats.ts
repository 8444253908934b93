import { inUnits, toMetres, UNIT_SYMBOL } from '../distance/units';
import type { Units } from '../golfer';
import { sum } from '../numbers';
import { remembered } from '../remembered';
import type { CardHole } from '../round/card';
import type { PlayedRound } from '../round/played';
import { typicalToPar } from '../stats/benchmarks';
import { roundsShortOf } from '../stats/holes';
import { gainedOnHole, SHOT_CATEGORIES, type GainedShot, type HoleGained, type ShotCategory } from './gained';

type ShotTest = (shot: GainedShot) => boolean;

const inCategory =
  (category: ShotCategory): ShotTest =>
  (shot) =>
    shot.category === category;

const LONG_GAME_METRES = toMetres(100, 'yards');

const isLongGame: ShotTest = ({ category, metres }) =>
  category === 'tee' || (category === 'approach' && metres >= LONG_GAME_METRES);

/** How an amateur's gap to the Tour divides, after Broadie's 9.3, 2.2 and 2.1 strokes for low handicaps. */
const GAP_SHARES: [ShotTest, number][] = [
  [isLongGame, 0.68],
  [inCategory('putting'), 0.16],
  [(shot) => !isLongGame(shot) && shot.category !== 'putting', 0.16],
];

interface PricedHole {
  par: number;
  shots: GainedShot[];
}

function trackedHoles({ holes, shots }: PlayedRound): (CardHole & HoleGained)[] {
  return holes.flatMap((hole) => {
    const marked = shots.filter((shot) => shot.hole === hole.hole);
    return marked.length > 0 ? { ...hole, ...gainedOnHole(hole, marked) } : [];
  });
}

const pricedHoles = remembered((round: PlayedRound): PricedHole[] =>
  trackedHoles(round).flatMap(({ par, shots }) => (shots && par !== null ? { par, shots } : [])),
);

/** Holed-out rows whose shots the golfer could still complete. */
export function unpricedHoles(round: PlayedRound): number[] {
  return trackedHoles(round).flatMap(({ hole, gap }) => (gap === null || gap === 'score' || gap === 'map' ? [] : hole));
}

/** An estimate: no amateur table is published, so each shot is credited its even share of that handicap's gap to the Tour. */
function againstHandicap(holes: PricedHole[], handicap: number): GainedShot[] {
  const gap = sum(holes.map(({ par, shots }) => par + typicalToPar(handicap) / 18 - (shots[0]?.expected ?? par)));
  const all = holes.flatMap(({ shots }) => shots);
  const played = GAP_SHARES.filter(([isInPart]) => all.some(isInPart));
  const whole = sum(played.map(([, share]) => share));
  return played.flatMap(([isInPart, share]) => {
    const part = all.filter(isInPart);
    return part.map((shot) => ({ ...shot, gained: shot.gained + (gap * share) / whole / part.length }));
  });
}

const APPROACH_BAND_YARDS = [
  [0, 100],
  [100, 150],
  [150, 200],
  [200, Infinity],
] as const;

function approachBands(units: Units): [string, ShotTest][] {
  return APPROACH_BAND_YARDS.map(([nearest, furthest]) => {
    const [from, to] = [toMetres(nearest, 'yards'), toMetres(furthest, 'yards')];
    const [low, high] = [inUnits(from, units), inUnits(to, units)];
    const range = from === 0 ? `under ${high}` : to === Infinity ? `over ${low}` : `${low}–${high}`;
    return [
      `Approach ${range} ${UNIT_SYMBOL[units]}`,
      ({ category, metres }) => category === 'approach' && metres >= from && metres < to,
    ];
  });
}

export interface GainedArea {
  label: string;
  /** Strokes in 18 holes; negative where they are lost. */
  gained: number;
  /** A hole's putts count as one. */
  shots: number;
}

export interface DeepStats {
  /** Holes whose shots add up to their score. */
  holes: number;
  roundsNeeded: number;
  total: number;
  categories: Record<ShotCategory, GainedArea>;
  approaches: GainedArea[];
  /** Every part of the game that has shots, strongest first. */
  ranked: GainedArea[];
}

const LEAST_HOLES = 36;

/** Strokes gained against a handicap, or against the Tour when that is null. */
export function deepStats(rounds: readonly PlayedRound[], handicap: number | null, units: Units): DeepStats {
  const holes = rounds.flatMap(pricedHoles);
  const shots = handicap === null ? holes.flatMap((hole) => hole.shots) : againstHandicap(holes, handicap);
  const area = (label: string, test: ShotTest): GainedArea => {
    const gains = shots.filter(test).map(({ gained }) => gained);
    return { label, gained: (sum(gains) * 18) / Math.max(1, holes.length), shots: gains.length };
  };
  const category = (id: ShotCategory): GainedArea => area(SHOT_CATEGORIES[id], inCategory(id));
  const categories = {
    tee: category('tee'),
    approach: category('approach'),
    aroundGreen: category('aroundGreen'),
    putting: category('putting'),
  };
  const approaches = approachBands(units).map(([label, test]) => area(label, test));
  const parts = [
    categories.tee,
    ...approaches,
    area('Chips and pitches', (shot) => shot.category === 'aroundGreen' && shot.lie !== 'sand'),
    area('Greenside bunkers', (shot) => shot.category === 'aroundGreen' && shot.lie === 'sand'),
    categories.putting,
  ];
  return {
    holes: holes.length,
    roundsNeeded: roundsShortOf(LEAST_HOLES, holes.length),
    total: sum(Object.values(categories).map(({ gained }) => gained)),
    categories,
    approaches,
    ranked: parts.filter((part) => part.shots > 0).sort((a, b) => b.gained - a.gained),
  };
}
