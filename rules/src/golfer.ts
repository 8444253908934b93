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

/** A golfer's name until they set up their profile. */
export const UNNAMED = 'Golfer';

/** What the group's card calls a golfer who has deleted their account. */
export const FORMER_GOLFER = 'Former golfer';

/** Where golf courses are measured in yards, whatever the road signs say. */
const YARDAGE_REGIONS = 'US CA MX GB IM JE GG PR DO JM BS BM BB AR BR CL CO JP CN HK TW TH PH VN IN AE'.split(' ');

export function usualUnits(regionCode: string | null): Units {
  return regionCode === null || YARDAGE_REGIONS.includes(regionCode) ? 'yards' : 'metres';
}
