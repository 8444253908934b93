// A tee as the text in its form, and back.
import { correctsTee, teeIdentity } from '@parlark/rules/course/changes';
import { ratingProblems, teeProblems, under } from '@parlark/rules/course/checks';
import { isStandInTee, isStrangersTee } from '@parlark/rules/course/detail';
import type { CourseDetail, Tee, TeeFigures } from '@parlark/rules/course/types';
import { inUnits, toMetres } from '@parlark/rules/distance/units';
import type { Gender, Units } from '@parlark/rules/golfer';
import { span } from '@parlark/rules/numbers';
import type { FieldProblems } from '@parlark/rules/refusal';

interface RatingText {
  rating: string;
  slope: string;
}

export interface TeeValues extends RatingText {
  name: string;
  gender: Gender;
  holeCount: number;
  /** Both have room for the most holes on offer, so that changing the count loses nothing typed. */
  nines: RatingText[];
  holes: { par: string; strokeIndex: string; metres: string }[];
}

export const HOLE_COUNTS = [9, 18, 27, 36].map((value) => ({ value, label: `${value}` }));

const asText = (figure: number | null | undefined): string => figure?.toString() ?? '';

/** Anything but a plain number is NaN, which the rules refuse. */
function asFigure(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function ratingText(rated: Pick<TeeFigures, 'rating' | 'slope'> | null | undefined): RatingText {
  return { rating: rated?.rating?.toFixed(1) ?? '', slope: asText(rated?.slope) };
}

/** A new tee starts from the pars and stroke indexes that the course already has. */
export function teeValuesOf(detail: CourseDetail, tee: Tee | undefined, gender: Gender, units: Units): TeeValues {
  const model = tee ?? detail.tees.find((other) => other.gender === gender && !isStrangersTee(other));
  const room = Math.max(36, detail.holes.length);
  return {
    name: tee?.name ?? '',
    gender: tee?.gender ?? gender,
    holeCount: tee?.holes.length ?? detail.holes.length,
    ...ratingText(tee),
    nines: span(0, Math.ceil(room / 9) - 1).map((nine) => ratingText(tee?.nines[nine])),
    holes: span(0, room - 1).map((at) => {
      const [known, metres] = [model?.holes[at] ?? detail.holes[at], tee?.holes[at]?.metres];
      return {
        par: asText(known?.par),
        strokeIndex: asText(known?.strokeIndex),
        metres: asText(metres && inUnits(metres, units)),
      };
    }),
  };
}

/** One nine is rated as a whole, and a club of more than eighteen only nine by nine. */
const ninesInForm = ({ nines, holeCount }: TeeValues): RatingText[] =>
  holeCount < 18 ? [] : nines.slice(0, Math.floor(holeCount / 9));

export function teeFiguresOf(values: TeeValues, units: Units): TeeFigures {
  const isWhole = values.holeCount <= 18;
  return {
    name: values.name.trim(),
    gender: values.gender,
    rating: isWhole ? asFigure(values.rating) : null,
    slope: isWhole ? asFigure(values.slope) : null,
    nines: ninesInForm(values).map((nine) => {
      const [rating, slope] = [asFigure(nine.rating), asFigure(nine.slope)];
      return rating === null || slope === null ? null : { rating, slope };
    }),
    holes: values.holes.slice(0, values.holeCount).map((hole) => {
      const length = asFigure(hole.metres);
      const metres = length === null ? null : Math.round(toMetres(length, units) * 100) / 100;
      return { par: asFigure(hole.par), strokeIndex: asFigure(hole.strokeIndex), metres };
    }),
  };
}

/** Only a golfer's own tee can be renamed. */
export function isSameTee(original: Tee | undefined, figures: TeeFigures): original is Tee {
  return (
    original !== undefined && correctsTee(original.isOwn ? { ...original, name: figures.name } : original, figures)
  );
}

export function teeFormProblems(values: TeeValues, units: Units, others: readonly Tee[]): FieldProblems {
  const figures = teeFiguresOf(values, units);
  const isTaken = others.some(
    (tee) => !isStandInTee(tee) && !isStrangersTee(tee) && teeIdentity(tee) === teeIdentity(figures),
  );
  return Object.assign(
    isTaken ? { name: 'This course has that tee already. Correct it from the course page.' } : {},
    teeProblems(figures),
    ...ninesInForm(values).map(({ rating, slope }, at) =>
      under(`nines.${at}`, ratingProblems(asFigure(rating), asFigure(slope))),
    ),
  ) as FieldProblems;
}
