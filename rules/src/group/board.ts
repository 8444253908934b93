import { cardsOf, type CardHole, type Totals } from '../round/card';
import type { Standing } from '../round/standings';
import type { RoundRecord } from '../round/types';

export interface BoardPlayer {
  id: string;
  name: string;
  isFinished: boolean;
  totals: Totals;
  holes: Pick<CardHole, 'hole' | 'par' | 'strokes' | 'pickedUp' | 'gross'>[];
}

/** A round's names and scores, and nothing else: all that anyone outside it is ever shown. */
export interface Board {
  courseName: string;
  date: string;
  isFinished: boolean;
  players: BoardPlayer[];
}

export function boardOf(record: RoundRecord): Board {
  const players = cardsOf(record).map(({ player, holes, totals, isFinished }) => ({
    id: player.id,
    name: player.name,
    isFinished,
    totals,
    holes: holes.map(({ hole, par, strokes, pickedUp, gross }) => ({ hole, par, strokes, pickedUp, gross })),
  }));
  const { courseName, date } = record.round;
  return { courseName, date, isFinished: players.every(({ isFinished }) => isFinished), players };
}

export function formatPlace({ place, isTied }: Standing<unknown>): string {
  return place === null ? '–' : `${isTied ? 'T' : ''}${place}`;
}
