import { latestCall, type Entry, type GameCard, type GameHole } from './gameCard';
import { needsTwoPlayers, type GameRules, type Outcome, type Prompt, type Step } from './gameRules';
import { allPayAll } from './money';
import type { Animal } from './types';
import { listOf } from './words';

interface AnimalsOutcome extends Outcome {
  holders: Map<Animal, string>;
}

export const THREE_PUTTS = 3;

/** Groups disagree on which animal is which, so each is always shown with its mishap. One without `countOn` takes a tap. */
export const MISHAPS: Record<Animal, { name: string; mishap: string; countOn?: (entry: Entry) => number }> = {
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

function answersFor(gameHole: GameHole, animal: Animal, playerId: string): Prompt['answers'] {
  const offenders = offendersOn(gameHole, animal);
  const about = { hole: gameHole.hole, playerId, animal };
  const answers: Prompt['answers'] = [];
  if (!MISHAPS[animal].countOn) {
    answers.push({
      label: animalLabel(animal),
      call: { ...about, kind: 'mishap', isOn: offenders.includes(playerId) },
    });
  }
  if (offenders.length > 1 && offenders.includes(playerId)) {
    answers.push({ label: `Last ${animal}`, call: { ...about, kind: 'last', isOn: offenders.at(-1) === playerId } });
  }
  return answers;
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
    tallies: Object.fromEntries(players.map((id) => [id, heldBy(id)])),
    riding: () => (holders.size > 1 ? `${holders.size} animals out` : status),
    scorePrompt(hole, playerId) {
      if (hole.isAfterLeaving || !players.includes(playerId)) return null;
      return {
        title: `${names(playerId)}’s animals`,
        answers: animals.flatMap((animal) => answersFor(hole, animal, playerId)),
      };
    },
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
