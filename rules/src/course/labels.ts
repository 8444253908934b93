import { inUnits, UNIT_SYMBOL } from '../distance/units';
import { formatRating } from '../format';
import { type Gender, type Units } from '../golfer';
import { span, sumIfKnown } from '../numbers';
import { type Course, type CourseChange, type CourseLayout, type Tee, type TeeFigures, type TeeHole } from './types';

export const GENDER_LABELS: Record<Gender, string> = { male: 'Men', female: 'Women' };

export function teeLabel({ name, gender }: Pick<TeeFigures, 'name' | 'gender'>): string {
  return gender ? `${name} (${GENDER_LABELS[gender].toLowerCase()})` : name;
}

/** The sum of the lengths as they are shown, so that a column of them adds up. */
export function totalLength(holes: readonly TeeHole[], units: Units): number | null {
  return sumIfKnown(holes.map(({ metres }) => metres && inUnits(metres, units)));
}

export function formatTeeLength({ holes }: TeeFigures, units: Units): string | null {
  const length = totalLength(holes, units);
  return length ? `${length.toLocaleString()} ${UNIT_SYMBOL[units]}` : null;
}

/** "Men · 6,412 yd · 71.2 / 128". */
export function describeTee(tee: Tee, units: Units): string {
  const parts = [
    tee.gender && GENDER_LABELS[tee.gender],
    formatTeeLength(tee, units),
    formatRating(tee),
    !tee.confirmed && 'A golfer’s entry, unconfirmed',
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A name for each nine: the club's own, or else its place on the card. */
export function nineNames({ holes, loops }: { holes: readonly unknown[] } & Pick<CourseLayout, 'loops'>): string[] {
  return span(0, Math.ceil(holes.length / 9) - 1).map((nine) => {
    if (holes.length === 18) return loops[nine] ?? (nine === 0 ? 'Front nine' : 'Back nine');
    return loops[nine] ?? `Holes ${nine * 9 + 1}–${Math.min(holes.length, nine * 9 + 9)}`;
  });
}

export function placeOf({ city, region, country }: Course): string {
  return [...new Set([city, region, country])].filter(Boolean).join(', ');
}

export function describeChange(change: CourseChange): string {
  switch (change.kind) {
    case 'course':
      return 'A new course';
    case 'tee':
      return `The ${teeLabel(change.figures)} tee`;
    case 'green':
      return `The green of hole ${change.hole}`;
    case 'numbers':
      return 'Hole numbers';
  }
}
