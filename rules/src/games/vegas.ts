import { countOf } from '../format';
import { sum } from '../numbers';
import type { Entry, GameCard, GameHole } from './gameCard';
import type { GameRules, Outcome, Step } from './gameRules';
import { sidePaysSide } from './money';
import type { Settings } from './types';
import { doing } from './words';

interface VegasOutcome extends Outcome {
  /** Each side's number, for each hole that has counted. */
  numbers: [number, number][];
  pointsToFirstSide: number;
}

const FLIP_RULES: Record<Settings['flip'], string> = {
  best: 'A gross birdie flips the other side’s number to high first. A birdie each cancels, and an eagle beats a birdie.',
  both: 'A gross birdie flips the other side’s number to high first, even when both sides make one.',
  none: 'Birdies flip nothing.',
};

const underPar = (side: Entry[]): number => Math.max(0, ...side.map(({ par, gross }) => par - gross));

function numberOf(side: Entry[], isFlipped: boolean): number {
  const digits = side.map(({ gross, par, received }) => Math.max(1, (gross === Infinity ? 2 * par : gross) - received));
  const [low, high] = [Math.min(...digits), Math.max(...digits)];
  return Number(isFlipped || high >= 10 ? `${high}${low}` : `${low}${high}`);
}

function sideOn({ entries }: GameHole, side: string[], { flip }: Settings): { number: number; text: string } {
  const ours = entries.filter(({ playerId }) => side.includes(playerId));
  const theirs = entries.filter((entry) => !ours.includes(entry));
  const number = numberOf(ours, flip !== 'none' && underPar(theirs) > (flip === 'best' ? underPar(ours) : 0));
  return { number, text: number === numberOf(ours, false) ? String(number) : `${number} (flipped)` };
}

function play({ settings, stake, holes, names, isOver }: GameCard): VegasOutcome {
  const [first, second] = settings.sides;
  const numbers: VegasOutcome['numbers'] = [];
  const steps: Step[] = [];
  for (const hole of holes.filter(({ isComplete }) => isComplete)) {
    const [a, b] = [sideOn(hole, first, settings), sideOn(hole, second, settings)];
    numbers.push([a.number, b.number]);
    const [winners, losers, low, high] = a.number < b.number ? [first, second, a, b] : [second, first, b, a];
    const points = high.number - low.number;
    const result = points === 0 ? 'Level' : `${doing(names, winners, 'win')} ${countOf(points, 'point')}`;
    steps.push({
      hole: hole.hole,
      text: `${result}, ${low.text} to ${high.text}`,
      money: sidePaysSide(losers, winners, points * stake),
    });
  }

  const lead = sum(numbers.map(([a, b]) => b - a));
  const leaders = doing(names, lead > 0 ? first : second, isOver ? 'win' : 'lead');
  const status = lead === 0 ? 'All level' : `${leaders} by ${countOf(Math.abs(lead), 'point')}`;
  return { numbers, pointsToFirstSide: lead, steps, status, riding: () => (lead === 0 ? 'Vegas is level' : status) };
}

export const vegas: GameRules<VegasOutcome> = {
  name: 'Vegas',
  blurb: 'Two against two: a 4 and a 5 make 45',
  usualStakeCents: 25,
  stakeUnit: () => 'a point',
  variants: [
    {
      setting: 'flip',
      label: 'Birdie flip',
      options: [
        { value: 'best', label: 'Best only' },
        { value: 'both', label: 'Both sides' },
        { value: 'none', label: 'No flip' },
      ],
    },
  ],
  measure: () => 'players',
  needsPars: () => true,
  lineUpProblem({ players, sides }) {
    if (players.length !== 4) return `Vegas needs four players, two against two, and has ${players.length}.`;
    return sides[0].length === 2 ? null : 'Vegas needs two players on each side.';
  },
  houseRules: ({ flip }, stake) => [
    'A side’s two scores make a number, low first: 4 and 5 are 45. A 10 or more goes first, and a pick-up is double par.',
    `The lower number wins the difference. Each player wins or loses ${stake} a point.`,
    FLIP_RULES[flip],
  ],
  play,
};
