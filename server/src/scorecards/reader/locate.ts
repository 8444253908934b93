// Finds the front and back nines on a photo, unaided or within corners that the golfer has marked.
import type { Spot } from '@parlark/rules/scorecard/types';
import { cross, greatest, max, sort, sum } from 'd3-array';
import { findAnchors } from './anchors';
import { findGlyphs } from './glyphs';
import { findRuns, type Run } from './runs';
import { QUARTER_TURN, angleFrom, dot, heading, middleOf, minus, type Quad } from './geometry';
import { findGrid, type GridRow } from './grid';
import { readNumberRows, splitIntoNines, type CardNine, type NumberRow } from './nines';
import type { Photo } from './picture';
import { agreement, type Nine } from './printedRows';
import { sheetThrough, sheetWithin } from './sheet';

/** Enough for a club of four nines, and a false start or two. */
const MOST_GRIDS = 6;
/** A grid with no row this sure is askew, and another anchor may do better. */
const PLAIN_ROW = 5;

/** Upright, on either side, and upside down. */
const LIKELY_TURNS = [0, 1, 3, 2];

function isWithin(place: Spot, rows: GridRow[]): boolean {
  const isInCircleRound = ([corner, , opposite]: Quad): boolean =>
    dot(minus(place, corner), minus(place, opposite)) < 0;
  return rows.some(({ holes }) => holes.some(isInCircleRound));
}

/** Whether `a` is read before `b`: to its left, or above it. */
function comesBefore(a: CardNine, b: CardNine): boolean {
  const [[corner, right], [otherCorner]] = [a.players[0]!.holes[0]!, b.players[0]!.holes[0]!];
  return dot(minus(otherCorner, corner), heading(angleFrom(corner, right) + QUARTER_TURN / 2)) > 0;
}

/** Both nines may be numbered 1 to 9, or have the same pars, so the two are chosen together. */
function frontAndBack(nines: CardNine[], pars: Nine[]): (CardNine | undefined)[] {
  const fit = (nine: CardNine | undefined, side: number): number => {
    if (!nine) return 0;
    const numbers = nine.numbering === side ? [1.5, 10][side]! : 0;
    const size = Math.min(4, nine.players.filter(({ isPrinted }) => !isPrinted).length);
    return (
      30 + size * 3 + numbers + (max(nine.parRows, ({ seen }) => Math.max(0, agreement(seen, pars[side]!) - 6)) ?? 0)
    );
  };
  const choices = [...nines, undefined];
  const pairings = choices.flatMap((front) => choices.filter((back) => back !== front).map((back) => [front, back]));
  const best = greatest(
    pairings,
    ([front, back]) => fit(front, 0) + fit(back, 1) + (front && back && comesBefore(front, back) ? 2 : 0),
  );
  return best ?? [];
}

const isWrittenOn = ({ players }: CardNine): boolean =>
  players.some(({ isPrinted, sureness }) => !isPrinted && sureness > PLAIN_ROW);

const overlap = (a: NumberRow, b: NumberRow): boolean => isWithin(middleOf(a.holes[4]!), [b]);

const landmarksOf = ({ heading, parRows }: CardNine): NumberRow[] => (heading ? [heading, ...parRows] : parRows);

function isSameNine(a: CardNine, b: CardNine): boolean {
  const rowsOf = a.heading && b.heading ? landmarksOf : (nine: CardNine) => [...landmarksOf(nine), ...nine.players];
  return cross(rowsOf(a), rowsOf(b), overlap).includes(true);
}

/** Grids overlap, and one may run askew past a fold. Of each nine, and then of each row, the surer reading is kept. */
function withoutRepeats(found: CardNine[]): CardNine[] {
  const surestFirst = sort(found, ({ players }) => -sum(players, ({ sureness }) => sureness));
  const nines = surestFirst.filter((nine, at) => !surestFirst.slice(0, at).some((surer) => isSameNine(nine, surer)));
  return nines.flatMap((nine) => {
    const rivals = nines.flatMap((other) => (other === nine ? [] : other.players));
    const players = nine.players.filter(
      (row) => !rivals.some((rival) => rival.sureness > row.sureness && overlap(row, rival)),
    );
    return players.length > 0 ? { ...nine, players } : [];
  });
}

/** Every nine that has scores in it, or null when nothing reads as a card with its writing at this angle. */
async function ninesAt(photo: Photo, runs: Run[], textAngle: number, pars: Nine[]): Promise<CardNine[] | null> {
  let nines: CardNine[] = [];
  const known: GridRow[] = [];
  const isSpent = ({ places }: Run): boolean => places.filter((place) => !isWithin(place, known)).length < 6;
  let gridsDrawn = 0;

  for await (const anchor of findAnchors(photo, runs, textAngle, pars, isSpent)) {
    if (isSpent(anchor)) continue;
    const grid = findGrid(photo, sheetThrough(photo, anchor));
    const rows = await readNumberRows(photo, grid);
    const plain = rows.filter(({ sureness }) => sureness > PLAIN_ROW);
    if (plain.length > 0) {
      nines = withoutRepeats([...nines, ...splitIntoNines(rows, pars)]);
      known.push(...grid.slice(plain[0]!.line, plain.at(-1)!.line + 1));
    }
    if (++gridsDrawn === MOST_GRIDS || nines.filter(isWrittenOn).length >= 2) break;
  }
  return known.length > 0 ? nines : null;
}

export async function locateNines(photo: Photo, pars: Nine[]): Promise<(CardNine | undefined)[] | null> {
  const { runs, tilt } = findRuns(await findGlyphs(photo));
  for (const turns of LIKELY_TURNS) {
    const nines = await ninesAt(photo, runs, tilt + turns * QUARTER_TURN, pars);
    if (nines) return frontAndBack(nines, pars);
  }
  return null;
}

/** Most digits pass for another upside down, but these do not. */
const ONE_WAY_UP = [3, 4, 7];

function isPlainlyUpright(rows: NumberRow[]): boolean {
  const plain = rows.filter(({ sureness }) => sureness > 7);
  const telling = plain.flatMap(({ seen }) => seen.filter((value) => value !== null && ONE_WAY_UP.includes(value)));
  return plain.length >= rows.length / 2 && telling.length >= 2;
}

/** The corners say neither which way is up nor which way the holes run: each is tried. */
export async function nineWithin(photo: Photo, clockwise: Spot[], pars: Nine[]): Promise<CardNine | undefined> {
  const attempts: NumberRow[][] = [];
  for (const turns of LIKELY_TURNS) {
    for (const isDown of [false, true]) {
      if (attempts.some(isPlainlyUpright)) break;
      const quad = clockwise.map((_, at) => clockwise[(at + turns) % 4]) as Quad;
      attempts.push(await readNumberRows(photo, findGrid(photo, sheetWithin(photo, quad, isDown))));
    }
  }
  const rows = greatest(attempts, (attempt) => sum(attempt, ({ sureness }) => sureness ** 2))!;
  return splitIntoNines(rows, pars).find(({ players }) => players.length > 0);
}
