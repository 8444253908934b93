import type { BagClub } from './shots/clubs';

export const GENDERS = ['male', 'female'] as const;
export const UNITS = ['yards', 'metres'] as const;
export const HANDS = ['right', 'left'] as const;

export type Gender = (typeof GENDERS)[number];
export type Units = (typeof UNITS)[number];

export interface User {
  id: string;
  email: string;
  emailConfirmed: boolean;
  displayName: string;
  homeCourseId: string | null;
  /** Chooses tees and ratings. Null until the golfer has set up their profile. */
  gender: Gender | null;
  units: Units;
  handedness: (typeof HANDS)[number];
  isPro: boolean;
  proExpiresAt: string | null;
  createdAt: string;
  /** Null until the golfer chooses their clubs. */
  bag: BagClub[] | null;
  /** Off for competitions, whose rules forbid a device to suggest a club. */
  clubAdvice: boolean;
}
