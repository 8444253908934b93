import { countOf } from '../format';
import type { Entry, GameCard } from './gameCard';
import { eitherOr, needsTwoPlayers, type GameRules, type Outcome, type Step } from './gameRules';
import { addUp, allPayAll, splitPot } from './money';
import { leadLine } from './words';

interface SkinsOutcome extends Outcome {
  wins: { hole: number; playerId: string; skins: number }[];
  /** Skins that nobody has won yet, which are void once the round is over. */
  carried: number;
}

const withScore = ({ net, received }: Entry): string => `${received === 0 ? '' : 'net '}${net}`;

function play(card: GameCard): SkinsOutcome {
  const { settings, stake, holes, names } = card;
  const steps: Step[] = [];
  const wins: SkinsOutcome['wins'] = [];
  const skinsOn = new Map<number, number>();
  // Each skin remembers who played its hole, since only they pay for it.
  let open: string[][] = [];

  for (const { hole, played } of holes) {
    skinsOn.set(hole, open.length + 1);
    if (played.length < 2) continue;
    open.push(played.map(({ playerId }) => playerId));
    const lowest = Math.min(...played.map(({ net }) => net));
    const best = played.filter(({ net }) => net === lowest);
    const [winner] = best;

    if (winner && best.length === 1) {
      const { playerId } = winner;
      const payers = open.flat().filter((id) => id !== playerId);
      const money = settings.pot ? {} : allPayAll(payers, [playerId], stake);
      steps.push({
        hole,
        text: `${names(playerId)} wins ${countOf(open.length, 'skin')} with ${withScore(winner)}`,
        money,
      });
      wins.push({ hole, playerId, skins: open.length });
      open = [];
    } else {
      if (!settings.carry) open = [];
      const tie =
        lowest === Infinity
          ? 'Everyone picked up'
          : `${names(...best.map(({ playerId }) => playerId))} tie on ${lowest}`;
      steps.push({ hole, text: `${tie}: ${settings.carry ? `${countOf(open.length, 'skin')} carried` : 'no skin'}` });
    }
  }

  const won = addUp(
    wins.map(({ playerId, skins }) => ({ [playerId]: skins })),
    settings.players,
  );
  if (card.isOver && open.length > 0) {
    steps.push({ hole: null, text: `${countOf(open.length, 'skin')} left over, and void` });
  }
  if (settings.pot && wins.length > 0) {
    const text = `The pot of ${card.amount(stake * card.starters.length)} is shared by skins won`;
    steps.push({ hole: null, text, money: splitPot(card.starters, stake, (id) => won[id] ?? 0) });
  }
  const carrying = open.length > 0 && !card.isOver ? ` · ${open.length} carried` : '';
  return {
    wins,
    carried: open.length,
    steps,
    status: (wins.length === 0 ? 'No skins won' : leadLine(card, won, (skins) => countOf(skins, 'skin'))) + carrying,
    tallies: Object.fromEntries(Object.entries(won).map(([id, skins]) => [id, countOf(skins, 'skin')])),
    riding: ({ hole }) => `${countOf(skinsOn.get(hole) ?? 1, 'skin')} riding`,
  };
}

export const skins: GameRules<SkinsOutcome> = {
  name: 'Skins',
  blurb: 'Win a hole outright; ties carry over',
  usualStakeCents: 100,
  stakeUnit: ({ pot }) => (pot ? 'each' : 'a skin'),
  defaults: () => ({ carry: true }),
  variants: [
    eitherOr('carry', 'Tied holes', 'Carry over', 'No skin'),
    eitherOr('pot', 'Payout', 'One pot', 'By the skin'),
  ],
  measure: () => 'players',
  lineUpProblem: needsTwoPlayers('Skins'),
  houseRules: ({ carry, pot }, stake) => [
    'The lowest score on a hole takes its skin, if nobody ties it. A pick-up cannot win.',
    carry
      ? 'A tie carries the skin to the next hole, where anyone can win it. Skins left at the end are void.'
      : 'Nobody gets the skin of a tied hole.',
    pot
      ? `Everyone puts in ${stake}, and the pot is shared by skins won.`
      : `A skin collects ${stake} from everyone else who played its hole.`,
  ],
  play,
};
