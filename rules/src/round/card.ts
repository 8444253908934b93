import type { TeeHole } from '../course/types';
import { holeCap, strokesReceived } from '../handicap/strokes';
import { roundHalfUp, sum, sumIfKnown } from '../numbers';
import { teeHole } from './layout';
import { BLANK_VALUES } from './merge';
import { inCardOrder } from './rows';
import type { Player, RoundRecord, ScoreValues } from './types';

/** One row of one player's card. */
export interface CardHole extends TeeHole, ScoreValues {
  hole: number;
  groundHole: number;
  /** Handicap strokes here; null without a handicap, or where unknown stroke indexes leave it open. */
  received: number | null;
  /** What the hole adds to the total: the strokes, or for a pick-up the most it can count for. Null when blank. */
  gross: number | null;
}

export interface Totals {
  holesPlayed: number;
  pickUps: number;
  /** The rest are null, never zero, while there is nothing to add up or a figure they need is unknown. */
  gross: number | null;
  toPar: number | null;
  net: number | null;
  netToPar: number | null;
}

export interface Card {
  player: Player;
  /** In the order of the card's rows, not of play. */
  holes: CardHole[];
  totals: Totals;
  isFinished: boolean;
}

/** A pick-up on a hole of unknown par must not flatter the total, so it is capped as the longest usual hole. */
const LONGEST_USUAL_PAR = 5;

export function isEntered({ strokes, pickedUp }: Pick<ScoreValues, 'strokes' | 'pickedUp'>): boolean {
  return strokes !== null || pickedUp;
}

/** Null when it cannot be known: no putts entered, no par, a pick-up, or more putts than the strokes allow. */
export function greenInRegulation({ strokes, putts, pickedUp }: ScoreValues, par: number | null): boolean | null {
  if (pickedUp || strokes === null || putts === null || par === null || putts >= strokes) return null;
  return strokes - putts <= par - 2;
}

/** The tee shot is never a putt, a sand shot or a penalty, so those must leave a stroke for it. */
export function isDetailPossible({ strokes, putts, sand, penalties }: ScoreValues): boolean {
  return strokes === null || (putts ?? 0) + (sand ?? 0) + (penalties ?? 0) < strokes;
}

export function fairwayOn({ fairway }: ScoreValues, par: number | null): ScoreValues['fairway'] {
  return par === 3 ? 'n/a' : fairway;
}

function receivedByRow({ courseHandicap, tee }: Player, rows: readonly number[]): (number | null)[] {
  if (courseHandicap === null) return [];
  const handicap = roundHalfUp(courseHandicap);
  const indexes = rows.map((row) => teeHole(tee, row).strokeIndex);
  const isKnown = handicap % rows.length === 0 || !indexes.includes(null);
  return isKnown ? strokesReceived(handicap, indexes) : [];
}

function holesOf({ round, scores }: Pick<RoundRecord, 'round' | 'scores'>, player: Player): CardHole[] {
  const rows = inCardOrder(round.holes);
  const byRow = new Map(scores.filter(({ playerId }) => playerId === player.id).map((score) => [score.hole, score]));
  const strokesByRow = receivedByRow(player, rows);
  return rows.map((row, position) => {
    const { par, strokeIndex, metres } = teeHole(player.tee, row);
    const values = byRow.get(row) ?? BLANK_VALUES;
    const received = strokesByRow[position] ?? null;
    return {
      hole: row,
      groundHole: round.groundHoles[row - 1] ?? row,
      par,
      strokeIndex,
      metres,
      strokes: values.strokes,
      pickedUp: values.pickedUp,
      putts: values.putts,
      fairway: fairwayOn(values, par),
      penalties: values.penalties,
      sand: values.sand,
      received,
      gross: values.strokes ?? (values.pickedUp ? holeCap(par ?? LONGEST_USUAL_PAR, received) : null),
    };
  });
}

function minus(value: number | null, amount: number | null): number | null {
  return value === null || amount === null ? null : value - amount;
}

/** Adds up the holes that have a score; `allowance` overrides the handicap strokes that they carry. */
export function totalsOf(holes: readonly CardHole[], allowance?: number): Totals {
  const played = holes.filter(({ gross }) => gross !== null);
  const gross = played.length === 0 ? null : sum(played.map((hole) => hole.gross ?? 0));
  return totalsFrom(played, gross, allowance);
}

function totalsFrom(played: readonly CardHole[], gross: number | null, allowance: number | undefined): Totals {
  const par = sumIfKnown(played.map((hole) => hole.par));
  const net = minus(gross, allowance ?? sumIfKnown(played.map(({ received }) => received)));
  return {
    holesPlayed: played.length,
    pickUps: played.filter(({ pickedUp }) => pickedUp).length,
    gross,
    toPar: minus(gross, par),
    net,
    netToPar: minus(net, par),
  };
}

/** A player's card, worked out. Every gross and net that the product shows comes from here. */
export function cardOf(record: Pick<RoundRecord, 'round' | 'scores'>, player: Player): Card {
  const holes = holesOf(record, player);
  // A full card takes the whole handicap, which needs no stroke indexes.
  const isFull = player.totalOnly !== null || holes.every(({ gross }) => gross !== null);
  const allowance = isFull && player.courseHandicap !== null ? roundHalfUp(player.courseHandicap) : undefined;
  const totals =
    player.totalOnly === null ? totalsOf(holes, allowance) : totalsFrom(holes, player.totalOnly, allowance);
  return { player, holes, totals, isFinished: player.completedAt !== null };
}

export function cardsOf(record: RoundRecord): Card[] {
  return record.players.map((player) => cardOf(record, player));
}
