import type { Gender } from '../golfer';
import { span } from '../numbers';
import type { Course, CourseChange, CourseLayout, TeeFigures } from './types';

export const GENDER_LABELS: Record<Gender, string> = { male: 'Men', female: 'Women' };

export function teeLabel({ name, gender }: Pick<TeeFigures, 'name' | 'gender'>): string {
  return gender ? `${name} (${GENDER_LABELS[gender].toLowerCase()})` : name;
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
