import { bestBall, latestCall, type GameCard, type GameHole } from './gameCard';
import { eitherOr, type GameRules, type Outcome, type Prompt, type Step } from './gameRules';
import { wolfInTurn } from './lineUp';
import { addUp, allPayAll } from './money';
import { doing, leadLine, scoreText } from './words';

interface Turn {
  wolf: string;
  pick: string | undefined;
  /** How many holes' stakes are on this one. */
  worth: number;
}

interface WolfOutcome extends Outcome {
  /** By hole. */
  turns: Map<number, Turn>;
}

const ALONE: Record<string, { label: string; stakes: number } | undefined> = {
  lone: { label: 'Lone', stakes: 2 },
  blind: { label: 'Blind', stakes: 3 },
};

function stepFor({ settings, stake, names }: GameCard, hole: GameHole, { wolf, worth }: Turn, pick: string): Step {
  const alone = ALONE[pick];
  const pack = alone ? [wolf] : [wolf, pick];
  const rest = settings.players.filter((id) => !pack.includes(id));
  const [ours, theirs] = [bestBall(hole, pack), bestBall(hole, rest)];
  const call = alone ? `${names(wolf)} is ${alone.label} Wolf` : `Wolf ${names(wolf)} takes ${names(pick)}`;
  if (ours === theirs)
    return { hole: hole.hole, text: `${call}: tied on ${scoreText(ours)}${settings.carry ? ', carried' : ''}` };

  const [winners, losers] = ours < theirs ? [pack, rest] : [rest, pack];
  const scores = `${Math.min(ours, theirs)} to ${scoreText(Math.max(ours, theirs))}`;
  return {
    hole: hole.hole,
    text: `${call}: ${doing(names, winners, 'win')}, ${scores}${worth > 1 ? `, for ${worth} holes` : ''}`,
    money: allPayAll(losers, winners, stake * worth * (alone?.stakes ?? 1)),
  };
}

function play(card: GameCard): WolfOutcome {
  const {
    settings: { players, carry },
    holes,
    names,
  } = card;
  const turns = new Map<number, Turn>();
  const steps: Step[] = [];
  let totals = addUp([], players);
  let worth = 1;

  for (const [position, hole] of holes.filter(({ isAfterLeaving }) => !isAfterLeaving).entries()) {
    const lastPlace = players.reduce((last, id) => ((totals[id] ?? 0) < (totals[last] ?? 0) ? id : last));
    const inTurn = wolfInTurn(players, position, holes.length);
    // A pick records who the Wolf was, so that correcting a score cannot hand the hole to another.
    const call = latestCall(hole.calls, 'wolf', ({ pick }) => pick in ALONE || players.includes(pick));
    const turn = { wolf: call?.playerId ?? inTurn ?? lastPlace, pick: call?.pick, worth };
    turns.set(hole.hole, turn);
    if (!hole.isComplete) continue;

    const step = call
      ? stepFor(card, hole, turn, call.pick)
      : { hole: hole.hole, text: `Nothing moves until ${names(turn.wolf)}’s pick is in` };
    steps.push(step);
    totals = addUp([totals, step.money ?? {}]);
    if (call) worth = carry && !step.money ? worth + 1 : 1;
  }

  function promptOn({ hole }: GameHole): Prompt | null {
    const turn = turns.get(hole);
    if (!turn) return null;
    return {
      title: 'Wolf',
      detail: `${names(turn.wolf)} picks`,
      answers: [...players.filter((id) => id !== turn.wolf), ...Object.keys(ALONE)].map((pick) => ({
        label: ALONE[pick]?.label ?? names(pick),
        call: { kind: 'wolf', hole, playerId: turn.wolf, pick, isOn: pick === turn.pick },
      })),
    };
  }

  return {
    turns,
    steps,
    status: leadLine(card, totals, card.amount),
    riding({ hole }) {
      const turn = turns.get(hole);
      if (!turn) return null;
      const alone = ALONE[turn.pick ?? ''];
      const partner = turn.pick && !alone ? ` with ${names(turn.pick)}` : '';
      return `${names(turn.wolf)} is ${alone?.label ?? 'the'} Wolf${partner}${turn.worth > 1 ? `, for ${turn.worth} holes` : ''}`;
    },
    teePrompt: promptOn,
    scorePrompts: (hole) => [promptOn(hole)],
  };
}

export const wolf: GameRules<WolfOutcome> = {
  name: 'Wolf',
  blurb: 'Pick a partner off the tee, or go alone',
  usualStakeCents: 100,
  stakeUnit: () => 'a hole',
  variants: [eitherOr('carry', 'Tied holes', 'Carry over', 'Pay nothing')],
  measure: () => 'players',
  lineUpProblem: ({ players: { length } }) =>
    length >= 3 && length <= 5 ? null : `Wolf needs three to five players, and has ${length}.`,
  houseRules: ({ carry }, stake) => [
    'Players take turns as the Wolf, who tees off first and takes or passes each player straight after their drive.',
    `The better ball wins, and every loser pays every winner ${stake}.`,
    'A Lone Wolf plays for double. A Blind Wolf, called before any drive, plays for triple.',
    `A tie ${carry ? 'carries to the next hole' : 'pays nothing'}. On holes left over after equal turns, last place is the Wolf.`,
  ],
  play,
};
