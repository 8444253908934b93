import { strokesReceived } from '../handicap/strokes';
import { roundHalfUp, sumIfKnown } from '../numbers';
import { teeHole } from '../round/layout';
import { inCardOrder } from '../round/rows';
import type { Player } from '../round/types';
import type { Settings } from './types';

interface Allowance extends Pick<Settings, 'allowancePct' | 'offLow'> {
  /** A singles match works from course handicaps that are already rounded. */
  roundsFirst: boolean;
  /** Where scores are held against each other, a player whose tee has the higher par gets the difference too. */
  evensPars: boolean;
}

function parsOverLowest(players: readonly Player[], rows: readonly number[]): number[] {
  const pars = players.map(({ tee }) => sumIfKnown(rows.map((row) => teeHole(tee, row).par)));
  return pars.every((par) => par !== null) ? pars.map((par) => par - Math.min(...pars)) : [];
}

/** Each player's strokes for a game, in the order given. Among players with handicaps, one without plays off scratch. */
export function playingHandicaps(players: readonly Player[], rows: readonly number[], allowance: Allowance): number[] {
  if (players.every(({ courseHandicap }) => courseHandicap === null)) return players.map(() => 0);
  const extras = allowance.evensPars ? parsOverLowest(players, rows) : [];
  const exact = players.map(({ courseHandicap }, position) => {
    const handicap = allowance.roundsFirst ? roundHalfUp(courseHandicap ?? 0) : (courseHandicap ?? 0);
    return (handicap * allowance.allowancePct) / 100 + (extras[position] ?? 0);
  });
  const lowest = allowance.offLow ? Math.min(...exact) : 0;
  return exact.map((handicap) => roundHalfUp(handicap - lowest));
}

/** Lays a playing handicap over the rows in play, by the stroke indexes of the player's own tee. */
export function strokesByRow({ tee }: Player, handicap: number, rows: readonly number[]): Map<number, number> {
  const ordered = inCardOrder(rows);
  const indexes = ordered.map((row) => teeHole(tee, row).strokeIndex);
  const received = strokesReceived(handicap, indexes);
  return new Map(ordered.map((row, position) => [row, received[position] ?? 0]));
}
