// Joins each player's front and back nines into one row, and reads it.
import type { Guess, Notation, ReadCell, ReadRow } from '@parlark/rules/scorecard/types';
import { likeliestNotation, weighNine, writtenTotal, type SightedNine } from '@parlark/rules/scorecard/weigh';
import { cross, range, sort } from 'd3-array';
import { likelyNumber, readCells, reconsider, type Reading } from './cellNetwork';
import { grown, middleOf, type Quad } from './geometry';
import type { CardNine, NumberRow } from './nines';
import { asDataUri, type Photo } from './picture';
import type { Nine } from './printedRows';

/** Front, then back. */
type Sides<Part> = (Part | undefined)[];

const WORTH_A_SECOND_LOOK = 0.98;
const MOST_SECOND_LOOKS_A_NINE = 4;

/** When one nine has fewer rows filled in, rows are matched by how far they are from the pars or hole numbers. */
export function pairPlayers([front, back]: Sides<CardNine>): Sides<NumberRow>[] {
  const [outs, ins] = [front?.players ?? [], back?.players ?? []];
  if (outs.length === ins.length) return outs.map((row, at) => [row, ins[at]]);
  const landmarks = [
    [front?.parRows[0], back?.parRows[0]],
    [front?.heading, back?.heading],
    [outs[0], ins[0]],
  ];
  const [outMark, inMark] = landmarks.find((pair) => pair.every(Boolean)) ?? [];
  const offset = (outMark?.line ?? 0) - (inMark?.line ?? 0);
  const gap = ([out, home]: [NumberRow, NumberRow]): number => Math.abs(out.line - home.line - offset);
  const rows: Sides<NumberRow>[] = [];
  const singles = [...outs.map((row) => [row, undefined]), ...ins.map((row) => [undefined, row])];
  for (const pair of [
    ...sort(
      cross(outs, ins).filter((pair) => gap(pair) <= 2),
      gap,
    ),
    ...singles,
  ]) {
    if (!rows.flat().some((taken) => taken && pair.includes(taken))) rows.push(pair);
  }
  return sort(rows, ([out, home]) => out?.line ?? home!.line + offset);
}

/** The pars that the card itself prints for a hole: one, or the men's and the women's. */
const printedPars = ({ parRows }: CardNine, hole: number): number[] =>
  parRows.flatMap(({ readings }) => likelyNumber(readings[hole]!, 0.9) ?? []).filter((par) => par >= 3 && par <= 6);

async function shown(photo: Photo, cell: Quad | undefined): Promise<Pick<ReadCell, 'picture' | 'centre'>> {
  if (!cell) return { picture: null, centre: null };
  const { x, y } = middleOf(cell);
  return { picture: await asDataUri(photo, grown(cell, 0.08)), centre: { x: x / photo.width, y: y / photo.height } };
}

/** One player's nine holes and their total. */
interface Half {
  row: NumberRow;
  pars: Nine;
  /** Where the card prints another par than the course has, "one over" means nothing certain. */
  isParDisputed: boolean[];
  readings: Reading[];
}

async function halfOf(photo: Photo, row: NumberRow, nine: CardNine, coursePars: Nine): Promise<Half> {
  const printed = range(9).map((hole) => printedPars(nine, hole));
  return {
    row,
    pars: coursePars.map((par, hole) => par ?? printed[hole]![0] ?? null),
    isParDisputed: coursePars.map(
      (par, hole) => par !== null && printed[hole]!.length > 0 && !printed[hole]!.includes(par),
    ),
    readings: [...row.readings, ...(await readCells(photo, [row.total]))],
  };
}

function sighted({ readings, pars }: Half): SightedNine {
  return { holes: pars.map((par, at) => ({ par, sighting: readings[at]!.numbers })), total: readings[9]!.numbers };
}

async function lookAgain(photo: Photo, half: Half, notation: Notation): Promise<void> {
  const { row, readings } = half;
  const certainties = weighNine(sighted(half), notation).map(({ certainty }) => certainty);
  const doubtful = range(9).filter((at) => certainties[at]! < WORTH_A_SECOND_LOOK && readings[at]!.isBlank < 0.8);
  for (const at of sort(doubtful, (at) => certainties[at]).slice(0, MOST_SECOND_LOOKS_A_NINE)) {
    readings[at] = await reconsider(photo, row.holes[at]!, readings[at]!);
  }
}

function guessesOf(half: Half | undefined, notation: Notation): Guess[] {
  if (!half) return range(9).map(() => ({ value: null, unreadable: true }));
  return weighNine(sighted(half), notation).map(({ value, unreadable }, at) => {
    return { value, unreadable: unreadable || (notation === 'toPar' && half.isParDisputed[at]!) };
  });
}

export async function readPlayer(
  photo: Photo,
  rows: Sides<NumberRow>,
  nines: Sides<CardNine>,
  pars: Nine[],
): Promise<ReadRow> {
  const halves: Sides<Half> = [];
  for (const [side, row] of rows.entries()) halves.push(row && (await halfOf(photo, row, nines[side]!, pars[side]!)));
  const found = halves.filter((half) => half !== undefined);
  const notation = likeliestNotation(found.map(sighted));
  for (const half of found) await lookAgain(photo, half, notation);

  const cells = halves.flatMap((half, side) => {
    const otherwise = guessesOf(half, notation === 'strokes' ? 'toPar' : 'strokes');
    return guessesOf(half, notation).map(async (guess, at): Promise<ReadCell> => {
      return {
        hole: side * 9 + at + 1,
        ...guess,
        otherwise: otherwise[at]!,
        ...(await shown(photo, half?.row.holes[at])),
      };
    });
  });
  return {
    notation,
    cells: await Promise.all(cells),
    writtenTotals: halves.map((half) => (half ? writtenTotal(sighted(half), notation) : null)),
    namePicture: await asDataUri(photo, found[0]!.row.name),
  };
}
