// What the reader's thread does with one photo.
import type { ReadRow, Spot } from '@parlark/rules/scorecard/types';
import { locateNines, nineWithin } from './locate';
import type { CardNine } from './nines';
import { decodePhoto, type Photo } from './picture';
import { pairPlayers, readPlayer } from './players';
import type { Nine } from './printedRows';

export interface CardPhoto {
  bytes: Uint8Array;
  /** Of the card's 18 rows. */
  pars: (number | null)[];
  /** Round the front and back nines, where the golfer has marked them, in shares of the photo's sides. */
  corners: (Spot[] | undefined)[];
}

export type ReadFailure = 'damaged' | 'no_card' | 'no_scores';

/** A card has room for fewer. It bounds the time spent on a page of other figures. */
const MOST_ROWS = 12;

async function markedNines(
  photo: Photo,
  corners: CardPhoto['corners'],
  pars: Nine[],
): Promise<(CardNine | undefined)[]> {
  const nines = [];
  for (const marked of corners) {
    const inPixels = marked?.map(({ x, y }) => ({ x: x * photo.width, y: y * photo.height }));
    nines.push(inPixels && (await nineWithin(photo, inPixels, pars)));
  }
  return nines;
}

export default async function readCard({ bytes, pars: allPars, corners }: CardPhoto): Promise<ReadRow[] | ReadFailure> {
  const photo = await decodePhoto(bytes).catch(() => null);
  if (!photo) return 'damaged';
  const pars = [allPars.slice(0, 9), allPars.slice(9)];
  const nines = corners.some(Boolean) ? await markedNines(photo, corners, pars) : await locateNines(photo, pars);
  if (!nines) return 'no_card';
  const rows: ReadRow[] = [];
  for (const sides of pairPlayers(nines).slice(0, MOST_ROWS)) rows.push(await readPlayer(photo, sides, nines, pars));
  return rows.length > 0 ? rows : 'no_scores';
}
