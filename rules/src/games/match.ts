import { CARD_ROWS } from '../round/types';
import { bestBall, latestCall, type GameCard, type GameHole } from './gameCard';
import { eitherOr, type GameRules, type Outcome, type PressChance, type Step } from './gameRules';
import { sidePaysSide } from './money';
import type { Segment, Sides } from './types';
import { doing, scoreText } from './words';

interface Bet {
  segment: Segment;
  name: string;
  startHole: number;
  /** Who or what started a press; null for the bet agreed on the first tee. */
  pressedBy: string | null;
  /** Holes up for the first side, and holes to go. Both freeze when the bet is decided. */
  lead: number;
  left: number;
  decidedOn: number | null;
}

interface MatchOutcome extends Outcome {
  bets: Bet[];
}

interface Stretch {
  segment: Segment;
  name: string;
  holes: GameHole[];
  pressesItself: boolean;
}

export const BET_NAMES: Record<Segment, string> = { front: 'Front', back: 'Back', overall: 'Overall' };

const AUTOMATIC = 'automatic';
const AUTO_PRESS_DOWN = 2;

/** A Nassau needs both nines; over fewer holes it is one bet. */
export function hasThreeBets({ settings, holes }: GameCard): boolean {
  return settings.nassau && holes.length === CARD_ROWS;
}

function stretchesOf(card: GameCard): Stretch[] {
  const { holes } = card;
  const { autoPress } = card.settings;
  if (!hasThreeBets(card)) return [{ segment: 'overall', name: 'Match', holes, pressesItself: autoPress }];
  return [
    { segment: 'front', name: BET_NAMES.front, holes: holes.filter(({ hole }) => hole <= 9), pressesItself: autoPress },
    { segment: 'back', name: BET_NAMES.back, holes: holes.filter(({ hole }) => hole > 9), pressesItself: autoPress },
    { segment: 'overall', name: BET_NAMES.overall, holes, pressesItself: false },
  ];
}

/** The side that `lead` favours, then the other. */
function aheadFirst([first, second]: Sides, lead: number): Sides {
  return lead > 0 ? [first, second] : [second, first];
}

/** For each hole that counts: 1 when the first side won it, −1 when the second did, and 0 for a half. */
function holeResults({ settings: { sides }, holes, names }: GameCard): Map<number, { swing: number; text: string }> {
  const isContested = ({ played }: GameHole): boolean =>
    sides.every((side) => played.some(({ playerId }) => side.includes(playerId)));
  const results = new Map<number, { swing: number; text: string }>();
  for (const hole of holes.slice(0, holes.map(isContested).lastIndexOf(true) + 1)) {
    if (hole.entries.some(({ state }) => state === 'awaited')) continue;
    const [first, second] = [bestBall(hole, sides[0]), bestBall(hole, sides[1])];
    if (!isContested(hole)) results.set(hole.hole, { swing: 0, text: 'Not played, so halved' });
    else if (first === second) results.set(hole.hole, { swing: 0, text: `Halved in ${scoreText(first)}` });
    else {
      const swing = first < second ? 1 : -1;
      const scores = `${Math.min(first, second)} to ${scoreText(Math.max(first, second))}`;
      results.set(hole.hole, {
        swing,
        text: `${doing(names, aheadFirst(sides, swing)[0], 'win')} the hole, ${scores}`,
      });
    }
  }
  return results;
}

function betsOn(stretch: Stretch, card: GameCard, results: ReturnType<typeof holeResults>): Bet[] {
  const { segment, holes } = stretch;
  const bets: Bet[] = [];
  let isPressDue = false;
  holes.forEach(({ hole, calls }, position) => {
    const left = holes.length - position;
    const isAutomatic = isPressDue && !(left === 1 && card.settings.noLastHolePress);
    const presser = isAutomatic ? AUTOMATIC : latestCall(calls, 'press', (call) => call.segment === segment)?.playerId;
    const opening = { segment, startHole: hole, lead: 0, left, decidedOn: null };
    if (position === 0) bets.push({ ...opening, name: stretch.name, pressedBy: null });
    else if (presser) bets.push({ ...opening, name: `${stretch.name} press from ${hole}`, pressedBy: presser });

    isPressDue = false;
    const result = results.get(hole);
    if (!result) return;
    for (const bet of bets.filter(({ decidedOn }) => decidedOn === null)) {
      bet.lead += result.swing;
      bet.left -= 1;
      if (Math.abs(bet.lead) > bet.left || bet.left === 0) bet.decidedOn = hole;
      if (bet === bets.at(-1)) isPressDue = stretch.pressesItself && Math.abs(bet.lead) >= AUTO_PRESS_DOWN;
    }
  });
  return bets;
}

/** "3&2", "1 up" or "tied" for a bet that was decided, and "void" for one that was not. */
export function marginOf({ lead, left, decidedOn }: Bet): string {
  if (decidedOn === null) return 'void';
  if (lead === 0) return 'tied';
  return left === 0 ? `${Math.abs(lead)} up` : `${Math.abs(lead)}&${left}`;
}

function leadText({ settings, names }: GameCard, lead: number): string {
  return lead === 0 ? 'All square' : `${names(...aheadFirst(settings.sides, lead)[0])} ${Math.abs(lead)} up`;
}

function statusOf(bet: Bet, card: GameCard, isStopped: boolean): string {
  const { lead, left, decidedOn } = bet;
  if (decidedOn !== null) {
    return lead === 0
      ? 'Tied'
      : `${doing(card.names, aheadFirst(card.settings.sides, lead)[0], 'win')} ${marginOf(bet)}`;
  }
  if (isStopped) return 'Unfinished, so void';
  return `${leadText(card, lead)}, ${left} to play${Math.abs(lead) === left ? ' (dormie)' : ''}`;
}

function stepsOf(bet: Bet, card: GameCard, isStopped: boolean): { opening: Step[]; closing: Step[] } {
  const { name, pressedBy, lead, decidedOn } = bet;
  const [winners, losers] = aheadFirst(card.settings.sides, lead);
  const money = decidedOn !== null && lead !== 0 ? sidePaysSide(losers, winners, card.stake) : {};
  const cause = pressedBy === AUTOMATIC ? 'automatic at 2 down' : `called by ${card.names(pressedBy ?? '')}`;
  const closing = { hole: decidedOn, text: `${name}: ${statusOf(bet, card, isStopped)}`, money };
  return {
    opening: pressedBy === null ? [] : [{ hole: bet.startHole, text: `${name}, ${cause}` }],
    closing: decidedOn !== null || isStopped ? [closing] : [],
  };
}

function play(card: GameCard): MatchOutcome {
  const { sides, noLastHolePress } = card.settings;
  const stretches = stretchesOf(card);
  const results = holeResults(card);
  const bets = stretches.flatMap((stretch) => betsOn(stretch, card, results));
  const hasGone = (id: string): boolean =>
    card.holes.at(-1)?.entries.find(({ playerId }) => playerId === id)?.state === 'absent';
  const isStopped = card.isOver || sides.some((side) => side.every(hasGone));
  const told = bets.map((bet) => stepsOf(bet, card, isStopped));
  const parts = bets.map((bet) => ({ name: bet.name, status: statusOf(bet, card, isStopped) }));
  const stretchesOver = (hole: GameHole): Stretch[] => stretches.filter(({ holes }) => holes.includes(hole));
  const betsIn = ({ segment }: Stretch): Bet[] => bets.filter((bet) => bet.segment === segment);
  const overall = parts[bets.findIndex(({ segment }) => segment === 'overall')]?.status ?? '';
  const status = hasThreeBets(card) ? `Overall: ${overall}` : overall;

  return {
    bets,
    status,
    parts: parts.length > 1 ? parts : [],
    steps: [
      ...told.flatMap(({ opening }) => opening),
      ...[...results].map(([hole, { text }]) => ({ hole, text })),
      ...told.flatMap(({ closing }) => closing),
    ],
    riding(hole) {
      const [main, ...others] = stretchesOver(hole)
        .flatMap(betsIn)
        .filter(({ decidedOn }) => decidedOn === null);
      if (isStopped) return null;
      if (!main) return status;
      const which = main.pressedBy ? ' in the press' : stretches.length > 1 ? ` ${main.name.toLowerCase()}` : '';
      return `${leadText(card, main.lead)}${which}${others.length > 0 ? `, ${others.length + 1} bets on` : ''}`;
    },
    pressChances: (hole) =>
      stretchesOver(hole).flatMap((stretch): PressChance[] => {
        const lead = betsIn(stretch).at(-1)?.lead ?? 0;
        if (lead === 0 || isStopped || (noLastHolePress && hole === stretch.holes.at(-1))) return [];
        return [{ segment: stretch.segment, by: aheadFirst(sides, lead)[1] }];
      }),
  };
}

export const match: GameRules<MatchOutcome> = {
  name: 'Match Play',
  nameFor: ({ nassau }) => (nassau ? 'Nassau' : 'Match Play'),
  blurb: 'Singles, four-ball or Nassau, hole by hole',
  usualStakeCents: 500,
  stakeUnit: ({ nassau }) => (nassau ? 'a bet' : 'a match'),
  defaults: ({ players }) => (players.length === 4 ? { allowancePct: 90 } : {}),
  variants: [eitherOr('nassau', 'Format', 'Nassau', 'One match')],
  measure: () => 'players',
  lineUpProblem({ sides: [first, second] }) {
    if (first.length === second.length && [1, 2].includes(first.length)) return null;
    return `Match Play is one against one or two against two, not ${first.length} against ${second.length}.`;
  },
  houseRules: ({ nassau, players }, stake) => [
    `The lower ${players.length === 4 ? 'better ball' : 'score'} wins the hole. A match ends once the lead is more than the holes left.`,
    nassau
      ? `Holes 1–9, holes 10–18 and all 18 are three bets of ${stake} a player. A shorter round is one bet.`
      : `The match is for ${stake} a player.`,
    'A bet that ends tied, or is never finished, pays nothing.',
  ],
  play,
};
