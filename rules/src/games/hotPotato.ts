import { THREE_PUTTS } from './animals';
import { latestCall, type Entry, type GameCard, type GameHole } from './gameCard';
import { needsTwoPlayers, type GameRules, type Outcome, type Step } from './gameRules';
import { allPayAll } from './money';
import type { Settings } from './types';

interface PotatoOutcome extends Outcome {
  passes: { hole: number; holder: string; value: number }[];
}

const TRIGGER_RULES: Record<Settings['trigger'], string> = {
  double_bogey:
    'A double bogey or worse takes the potato. Of several, the worst takes it, and a pick-up is worst of all.',
  three_putt: 'Three putts or more take the potato. Of several, the most putts take it.',
  hand: 'The group decides what earns the potato, and passes it with a tap on the score sheet.',
};

/** Those who set the potato off on a hole, ending with the worst. */
function offendersOn({ played, calls }: GameHole, trigger: Settings['trigger']): string[] {
  if (trigger === 'hand') return [latestCall(calls, 'potato')?.playerId ?? []].flat();
  const excess = ({ putts, net, par }: Entry): number =>
    trigger === 'three_putt' ? (putts ?? 0) - THREE_PUTTS : Math.min(net - par - 2, Number.MAX_SAFE_INTEGER);
  return played
    .filter((entry) => excess(entry) >= 0)
    .sort((a, b) => excess(a) - excess(b))
    .map(({ playerId }) => playerId);
}

function play({ settings: { players, trigger, cap }, stake, holes, names, amount }: GameCard): PotatoOutcome {
  const passes: PotatoOutcome['passes'] = [];
  const steps: Step[] = [];
  for (const gameHole of holes.filter(({ isAfterLeaving }) => !isAfterLeaving)) {
    const { hole } = gameHole;
    const offenders = offendersOn(gameHole, trigger);
    const [held, worst] = [passes.at(-1), offenders.at(-1)];
    if (held && offenders.includes(held.holder)) {
      steps.push({ hole, text: `${names(held.holder)} earns it again, and keeps it at ${amount(held.value)}` });
    } else if (worst) {
      const value = held ? Math.min(held.value * 2, stake * cap) : stake;
      passes.push({ hole, holder: worst, value });
      steps.push({ hole, text: `${names(worst)} takes the potato at ${amount(value)}` });
    }
  }

  const last = passes.at(-1);
  if (last) {
    const others = players.filter((id) => id !== last.holder);
    const money = allPayAll([last.holder], others, last.value);
    steps.push({ hole: null, text: `${names(last.holder)} pays everyone ${amount(last.value)}`, money });
  }
  const status = last ? `${names(last.holder)} has the potato at ${amount(last.value)}` : 'Nobody has the potato';
  return {
    passes,
    steps,
    status,
    riding: () => status,
    scorePrompts(gameHole) {
      if (trigger !== 'hand' || gameHole.isAfterLeaving) return [];
      const [taker] = offendersOn(gameHole, trigger);
      const answers = players.map((playerId) => ({
        label: names(playerId),
        call: { kind: 'potato', hole: gameHole.hole, playerId, isOn: playerId === taker } as const,
      }));
      return [{ title: 'Potato', detail: 'goes to', answers }];
    },
  };
}

export const hotPotato: GameRules<PotatoOutcome> = {
  name: 'Hot Potato',
  blurb: 'It doubles as it passes; the last holder pays',
  usualStakeCents: 100,
  stakeUnit: () => 'to start',
  defaults: () => ({ offLow: false }),
  variants: [
    {
      setting: 'trigger',
      label: 'Passed by',
      options: [
        { value: 'double_bogey', label: 'Double bogey' },
        { value: 'three_putt', label: 'Three putts' },
        { value: 'hand', label: 'A tap' },
      ],
    },
    {
      setting: 'cap',
      label: 'Grows to at most',
      options: [1, 4, 8, 16, 64].map((value) => ({ value, label: `${value}×` })),
    },
  ],
  measure: ({ trigger }) => (trigger === 'double_bogey' ? 'par' : null),
  needsPars: ({ trigger }) => trigger === 'double_bogey',
  lineUpProblem: needsTwoPlayers('Hot Potato'),
  houseRules: ({ trigger, cap }, stake) => [
    TRIGGER_RULES[trigger],
    cap > 1
      ? `It starts at ${stake} and doubles each time it changes hands, up to ${cap} times that. A holder who earns it again just keeps it.`
      : `It is worth ${stake}, however often it changes hands.`,
    'The last holder pays its value to every other player.',
  ],
  play,
};
