export const CLUBS = {
  driver: { name: 'Driver', short: 'Dr' },
  '3w': { name: '3 wood', short: '3W' },
  '5w': { name: '5 wood', short: '5W' },
  '7w': { name: '7 wood', short: '7W' },
  '9w': { name: '9 wood', short: '9W' },
  '2h': { name: '2 hybrid', short: '2H' },
  '3h': { name: '3 hybrid', short: '3H' },
  '4h': { name: '4 hybrid', short: '4H' },
  '5h': { name: '5 hybrid', short: '5H' },
  '6h': { name: '6 hybrid', short: '6H' },
  '2i': { name: '2 iron', short: '2i' },
  '3i': { name: '3 iron', short: '3i' },
  '4i': { name: '4 iron', short: '4i' },
  '5i': { name: '5 iron', short: '5i' },
  '6i': { name: '6 iron', short: '6i' },
  '7i': { name: '7 iron', short: '7i' },
  '8i': { name: '8 iron', short: '8i' },
  '9i': { name: '9 iron', short: '9i' },
  pw: { name: 'Pitching wedge', short: 'PW' },
  gw: { name: 'Gap wedge', short: 'GW' },
  sw: { name: 'Sand wedge', short: 'SW' },
  lw: { name: 'Lob wedge', short: 'LW' },
  putter: { name: 'Putter', short: 'Pt' },
} as const;

export type ClubId = keyof typeof CLUBS;

/** Woods, hybrids, irons, wedges, putter. */
export const CLUB_IDS = Object.keys(CLUBS) as [ClubId, ...ClubId[]];

export interface BagClub {
  club: ClubId;
  /** How far the golfer says it goes, which stands until tracked shots know better. */
  metres: number | null;
}

const USUAL_SET: ClubId[] = [
  'driver',
  '3w',
  '5w',
  '4h',
  '5i',
  '6i',
  '7i',
  '8i',
  '9i',
  'pw',
  'gw',
  'sw',
  'lw',
  'putter',
];

const USUAL_BAG: BagClub[] = USUAL_SET.map((club) => ({ club, metres: null }));

/** A golfer's clubs in the order of `CLUB_IDS`; the usual set until they choose their own. */
export function clubsInBag(bag: readonly BagClub[] | null): BagClub[] {
  return CLUB_IDS.flatMap((id) => (bag ?? USUAL_BAG).find(({ club }) => club === id) ?? []);
}
