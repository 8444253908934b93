import { countOf } from '../format';
import { sum } from '../numbers';
import type { Entry, GameCard } from './gameCard';
import { eitherOr, type GameRules, type Outcome, type Step } from './gameRules';
import { addUp, splitPot } from './money';
import { doing, leadLine, leadersOf } from './words';

interface StablefordOutcome extends Outcome {
  /** Points by player id, for each hole that has counted. */
  byHole: Record<string, number>[];
  points: Record<string, number>;
}

/** From an albatross down to a double bogey. */
const MODIFIED_POINTS = [8, 5, 2, 0, -1, -3];

function pointsFor({ net, par }: Entry, isModified: boolean): number {
  const overPar = Math.min(2, net - par);
  return isModified ? (MODIFIED_POINTS[Math.max(0, overPar + 3)] ?? 0) : 2 - overPar;
}

function payout({ settings, stake, starters, names, amount }: GameCard, points: Record<string, number>): Step {
  if (settings.pot) {
    const leaders = leadersOf(starters, points);
    return {
      hole: null,
      text: `${doing(names, leaders, leaders.length > 1 ? 'split' : 'take')} the pot of ${amount(stake * starters.length)}`,
      money: splitPot(starters, stake, (id) => Number(leaders.includes(id))),
    };
  }
  const allPoints = sum(starters.map((id) => points[id] ?? 0));
  return {
    hole: null,
    text: `Each pair settles its difference at ${amount(stake)} a point`,
    money: addUp(starters.map((id) => ({ [id]: stake * (starters.length * (points[id] ?? 0) - allPoints) }))),
  };
}

function play(card: GameCard): StablefordOutcome {
  const { settings, starters, names } = card;
  const counted = card.holes.filter(({ played }) => played.length > 0);
  // A hole that a player missed scores as a pick-up, so that leaving never gains points.
  const byHole = counted.map(({ entries }) =>
    Object.fromEntries(
      entries
        .filter(({ playerId }) => starters.includes(playerId))
        .map((entry) => [entry.playerId, pointsFor(entry, settings.modified)]),
    ),
  );
  const points = addUp(byHole, starters);
  const steps = counted.map(({ hole }, position): Step => {
    return { hole, text: `Points: ${starters.map((id) => `${names(id)} ${byHole[position]?.[id]}`).join(', ')}` };
  });
  if (counted.length > 0 && starters.length > 1) steps.push(payout(card, points));

  const inWords = (figure: number): string => countOf(figure, 'point');
  const status =
    starters.length > 1
      ? leadLine({ ...card, settings: { players: starters } }, points, inWords)
      : `${inWords(sum(Object.values(points)))} after ${countOf(counted.length, 'hole')}`;
  return {
    byHole,
    points,
    steps,
    status: counted.length === 0 ? 'No points yet' : status,
    tallies: Object.fromEntries(starters.map((id) => [id, inWords(points[id] ?? 0)])),
    riding: () => (counted.length === 0 ? null : status),
  };
}

export const stableford: GameRules<StablefordOutcome> = {
  name: 'Stableford',
  blurb: 'Points on every hole; a bad one costs little',
  usualStakeCents: 500,
  stakeUnit: ({ pot }) => (pot ? 'each' : 'a point'),
  defaults: () => ({ offLow: false, pot: true }),
  variants: [
    eitherOr('pot', 'Payout', 'One pot', 'By the point'),
    eitherOr('modified', 'Points', 'Modified', 'Standard'),
  ],
  measure: () => 'par',
  needsPars: () => true,
  lineUpProblem: ({ players }) => (players.length === 0 ? 'Stableford needs a player.' : null),
  houseRules: ({ modified, pot }, stake) => [
    modified
      ? 'An albatross scores 8, an eagle 5, a birdie 2, a par 0 and a bogey −1. Anything worse, or a pick-up, is −3.'
      : 'A bogey scores 1, a par 2, a birdie 3 and an eagle 4. Anything worse, or a pick-up, is 0.',
    pot
      ? `Everyone puts in ${stake}. The most points takes the pot, and a tie splits it.`
      : `Each pair of players settles its difference at ${stake} a point.`,
  ],
  play,
};
