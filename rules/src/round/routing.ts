// Which of a course's holes a round plays.
import { span } from '../numbers';
import { usualGroundHoles } from './layout';
import { CARD_ROWS, type Round } from './types';

/** `holes` here are in the card's order; a starting hole turns them afterwards. */
export type Routing = Pick<Round, 'holes' | 'groundHoles'>;

const holesOfNine = (nine: number): number[] => span(nine * 9 + 1, nine * 9 + 9);

/** How many whole nines a course has. */
export function nineCount(holeCount: number): number {
  return Math.floor(holeCount / 9);
}

/** The ways round a course of up to 26 holes, the usual one first. */
export function routingsOf(holeCount: number): [Routing & { name: string }, ...(Routing & { name: string })[]] {
  const groundHoles = usualGroundHoles(holeCount);
  const rows = (name: string, holes: number[]): Routing & { name: string } => ({ name, holes, groundHoles });
  const once = Math.min(holeCount, CARD_ROWS);
  const whole = rows(`${once} holes`, span(1, once));
  if (holeCount <= 9) return [whole, rows('Twice round', span(1, once * 2))];
  const front = rows('Front 9', holesOfNine(0));
  return holeCount < CARD_ROWS ? [whole, front] : [whole, front, rows('Back 9', holesOfNine(1))];
}

/** One nine of a club, or any two, counted from 0. They fill rows 1 to 9 and 10 to 18. */
export function routingOverNines(first: number, second: number | null): Routing {
  return {
    holes: span(1, second === null ? 9 : CARD_ROWS),
    groundHoles: [...holesOfNine(first), ...holesOfNine(second ?? first)],
  };
}

/** The routing that was chosen, or the usual one when there is none or it needs holes that this course lacks. */
export function routingOn(holeCount: number, chosen: Routing | null | undefined): Routing {
  return chosen && Math.max(...chosen.groundHoles) <= holeCount ? chosen : routingsOf(holeCount)[0];
}
