// The parts of a course that follow from the rest, worked out the same way on the server and offline.
import { metresBetween, type Point } from '../distance/point';
import { LIMITS, isWithin } from '../limits';
import { span, sum, sumIfKnown } from '../numbers';
import type { CourseDetail, CourseLayout, Hole, HoleShapes, Tee, TeeFigures } from './types';

export const NOT_MAPPED: HoleShapes = {
  greenFront: null,
  greenCentre: null,
  greenBack: null,
  green: [],
  line: [],
  teeBoxes: [],
  fairways: [],
  hazards: [],
  trees: [],
};

export const NO_LAYOUT: CourseLayout = { holes: [], unnumbered: [], loops: [], scenery: [] };

/** The rows on offer where nobody has said how many holes there are. */
const USUAL_HOLE_COUNT = 18;

export function blankHole(number: number): Hole {
  return { number, par: null, strokeIndex: null, yardagePerTee: {}, ...NOT_MAPPED };
}

/** Holes 1 to `count`, blank where none is given. */
export function withoutGaps(holes: readonly Hole[], count: number): Hole[] {
  return span(1, count).map((number) => holes.find((hole) => hole.number === number) ?? blankHole(number));
}

export function upToWholeNines(holeCount: number): number {
  return Math.ceil(holeCount / 9) * 9;
}

export function isMapped({ greenCentre, line }: HoleShapes): boolean {
  return greenCentre !== null || line.length > 0;
}

/** Null for a hole with no line, or one too short or long to be believed. */
export function measuredMetres(line: readonly Point[]): number | null {
  const metres = sum(line.map((point, at) => metresBetween(line[at - 1] ?? point, point)));
  return isWithin(metres, LIMITS.holeMetres) ? Math.round(metres * 10) / 10 : null;
}

export function isRated({ rating, slope, nines }: TeeFigures): boolean {
  return (rating !== null && slope !== null) || nines.some((nine) => nine !== null);
}

export function asTee(figures: TeeFigures, facts: Omit<Tee, keyof TeeFigures | 'par'>): Tee {
  return { ...figures, ...facts, par: sumIfKnown(figures.holes.map(({ par }) => par)) };
}

/** The tee that stands in until a course has a real one. It takes the course's id. */
export function isStandInTee({ id, courseId }: Tee): boolean {
  return id === courseId;
}

export function isStrangersTee({ confirmed, isOwn }: Tee): boolean {
  return !confirmed && !isOwn;
}

function standInTee(courseId: string, holes: readonly Hole[]): Tee {
  const teeHoles = holes.map(({ par, strokeIndex, line }) => ({ par, strokeIndex, metres: measuredMetres(line) }));
  return asTee(
    { name: 'Unrated', gender: null, rating: null, slope: null, nines: [], holes: teeHoles },
    { id: courseId, courseId, confirmed: true, isOwn: false },
  );
}

/** A card says more than a partial map does, but never hides a mapped hole or a club's further nines. */
function holeCountByCard({ course, holes }: CourseDetail, tees: readonly Tee[]): number {
  const inClub = course.holes ?? 0;
  const onCard = Math.max(inClub > USUAL_HOLE_COUNT ? inClub : 0, ...tees.map((tee) => tee.holes.length));
  const lastMapped = Math.max(0, ...holes.filter(isMapped).map(({ number }) => number));
  return lastMapped > onCard ? upToWholeNines(lastMapped) : onCard;
}

function withCardFigures(hole: Hole, leading: Tee | undefined, tees: readonly Tee[]): Hole {
  const printed = leading?.holes[hole.number - 1];
  const lengths = tees.flatMap(({ id, holes }): [string, number][] => {
    const metres = holes[hole.number - 1]?.metres;
    return metres ? [[id, metres]] : [];
  });
  return {
    ...hole,
    par: printed?.par ?? hole.par,
    strokeIndex: printed?.strokeIndex ?? hole.strokeIndex,
    yardagePerTee: Object.fromEntries(lengths),
  };
}

/** Brings the hole count, each hole's figures, the stand-in tee and the course's flags into line with its tees and map. */
export function settled(detail: CourseDetail): CourseDetail {
  const real = detail.tees.filter((tee) => !isStandInTee(tee));
  const trusted = real.filter((tee) => !isStrangersTee(tee));
  // On a course that a stranger added, their card is all there is to go by.
  const inUse = detail.course.confirmed || trusted.length > 0 ? trusted : real;

  const holeCount = inUse.length > 0 ? holeCountByCard(detail, inUse) : detail.course.holes;
  const rows = inUse.length > 0 ? holeCount : Math.max(holeCount ?? 0, detail.holes.length);
  const holes = withoutGaps(detail.holes, rows || USUAL_HOLE_COUNT);
  const tees = [
    ...(inUse.length > 0 ? trusted : [standInTee(detail.course.id, holes)]),
    ...real.filter(isStrangersTee),
  ];

  const mens = inUse.filter(({ gender }) => gender !== 'female');
  const leading = mens.find(({ isOwn }) => isOwn) ?? mens[0] ?? inUse[0];
  return {
    ...detail,
    course: {
      ...detail.course,
      holes: holeCount,
      hasGps: holes.some(({ greenCentre }) => greenCentre !== null),
      hasRatings: inUse.some(isRated),
    },
    tees,
    holes: holes.map((hole) => withCardFigures(hole, leading, tees)),
  };
}
