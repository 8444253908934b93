import { listOf } from '../format';
import { latestCall, type Entry, type GameCard, type GameHole } from './gameCard';
import { needsTwoPlayers, type GameRules, type Outcome, type Prompt, type Step } from './gameRules';
import { allPayAll } from './money';
import type { Animal } from './types';
import type { Namer } from './words';

interface AnimalsOutcome extends Outcome {
  holders: Map<Animal, string>;
}

export const THREE_PUTTS = 3;

/** Groups disagree on which animal is which, so each is always shown with its mishap. One without `countOn` takes a tap. */
const MISHAPS: Record<Animal, { name: string; mishap: string; countOn?: (entry: Entry) => number }> = {
  snake: {
    name: 'Snake',
    mishap: 'three putts',
    countOn: ({ putts }) => (putts !== null && putts >= THREE_PUTTS ? putts : 0),
  },
  camel: { name: 'Camel', mishap: 'bunker', countOn: ({ sand }) => sand ?? 0 },
  frog: { name: 'Frog', mishap: 'water' },
  gorilla: { name: 'Gorilla', mishap: 'out or lost' },
};

export const animalLabel = (animal: Animal): string => `${MISHAPS[animal].name} (${MISHAPS[animal].mishap})`;

/** Those who had the mishap on a hole, ending with the one who keeps the animal. */
function offendersOn({ entries, calls }: GameHole, animal: Animal): string[] {
  const tapped = ({ playerId }: Entry): number =>
    latestCall(calls, 'mishap', (call) => call.animal === animal && call.playerId === playerId) ? 1 : 0;
  const countOn = MISHAPS[animal].countOn ?? tapped;
  const offenders = entries
    .filter((entry) => countOn(entry) > 0)
    .sort((a, b) => countOn(a) - countOn(b))
    .map(({ playerId }) => playerId);
  const last = latestCall(
    calls,
    'last',
    (call) => call.animal === animal && offenders.includes(call.playerId),
  )?.playerId;
  return last ? [...offenders.filter((id) => id !== last), last] : offenders;
}

function promptsFor(gameHole: GameHole, animal: Animal, names: Namer): (Prompt | null)[] {
  const { name: title, mishap, countOn } = MISHAPS[animal];
  const offenders = offendersOn(gameHole, animal);
  const answers = (kind: 'mishap' | 'last', playerIds: string[], chosen: string[]): Prompt['answers'] =>
    playerIds.map((playerId) => ({
      label: names(playerId),
      call: { kind, hole: gameHole.hole, playerId, animal, isOn: chosen.includes(playerId) },
    }));
  const everyone = gameHole.entries.map(({ playerId }) => playerId);
  return [
    countOn ? null : { title, detail: mishap, answers: answers('mishap', everyone, offenders) },
    offenders.length > 1
      ? {
          title,
          detail: 'who was last?',
          answers: answers(
            'last',
            everyone.filter((id) => offenders.includes(id)),
            offenders.slice(-1),
          ),
        }
      : null,
  ];
}

function play({ settings: { players, animals }, stake, holes, names }: GameCard): AnimalsOutcome {
  const holders = new Map<Animal, string>();
  const steps: Step[] = [];
  for (const hole of holes.filter(({ isAfterLeaving }) => !isAfterLeaving)) {
    for (const animal of animals) {
      const taker = offendersOn(hole, animal).at(-1);
      if (!taker) continue;
      const move = holders.get(animal) === taker ? 'stays with' : 'goes to';
      steps.push({ hole: hole.hole, text: `${animalLabel(animal)} ${move} ${names(taker)}` });
      holders.set(animal, taker);
    }
  }
  for (const [animal, holder] of holders) {
    const others = players.filter((id) => id !== holder);
    steps.push({
      hole: null,
      text: `${names(holder)} pays for the ${animal}`,
      money: allPayAll([holder], others, stake),
    });
  }

  const heldBy = (id: string): string => listOf(animals.filter((animal) => holders.get(animal) === id));
  const held = players.filter(heldBy).map((id) => `${names(id)} has the ${heldBy(id)}`);
  const status = held.join(' · ') || 'No animals out';
  return {
    holders,
    steps,
    status,
    riding: () => (holders.size > 1 ? `${holders.size} animals out` : status),
    scorePrompts: (hole) => (hole.isAfterLeaving ? [] : animals.flatMap((animal) => promptsFor(hole, animal, names))),
  };
}

export const animals: GameRules<AnimalsOutcome> = {
  name: 'Animals',
  blurb: 'Each mishap has an animal; don’t end with one',
  usualStakeCents: 100,
  stakeUnit: () => 'an animal',
  variants: [],
  measure: () => null,
  lineUpProblem: (settings) =>
    settings.animals.length === 0 ? 'Animals needs at least one animal.' : needsTwoPlayers('Animals')(settings),
  houseRules: (settings, stake) => [
    `A mishap hands you its animal until someone else does the same: ${listOf(settings.animals.map(animalLabel)).toLowerCase()}.`,
    'Putts and sand on the card count by themselves; the others take a tap. If two earn one on a hole, mark who was last.',
    `At the end, each animal costs its holder ${stake} to every other player.`,
  ],
  play,
};
