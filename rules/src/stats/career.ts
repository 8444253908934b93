import { mean } from '../numbers';
import type { PlayedRound } from '../round/played';
import { fullScore, holesWhere, longestRun, puttsInFullRound, type Feat } from './feats';
import { hitFairway, hitGreen, isParOrBetter, isUnderPar, scoredHoles, type StatHole } from './holes';

const RECORDS: [label: string, feat: Feat, best: 'lowest' | 'most'][] = [
  ['Lowest 18 holes', fullScore(18), 'lowest'],
  ['Lowest nine-hole round', fullScore(9), 'lowest'],
  ['Fewest putts', puttsInFullRound, 'lowest'],
  ['Most birdies or better', holesWhere(isUnderPar), 'most'],
  ['Most greens', holesWhere(hitGreen), 'most'],
  ['Most fairways', holesWhere(hitFairway), 'most'],
  ['Longest run at par or better', longestRun(isParOrBetter), 'most'],
];

interface PersonalBest {
  label: string;
  value: number;
  round: PlayedRound;
}

/** A record stays with the round that set it first. */
export function personalBests(career: readonly PlayedRound[]): PersonalBest[] {
  return RECORDS.flatMap(([label, feat, kind]) => {
    let best: PersonalBest | undefined;
    for (const round of career) {
      const value = feat(round);
      if (value === null) continue;
      if (kind === 'lowest' ? value < (best?.value ?? Infinity) : value > (best?.value ?? 0))
        best = { label, value, round };
    }
    return best ?? [];
  });
}

/** A round brought from elsewhere may know its course only by name. */
export function courseKey({ courseId, courseName }: PlayedRound): string {
  return courseId ?? courseName.toLowerCase();
}

function grouped<Item>(items: readonly Item[], keyOf: (item: Item) => string | number): [Item, ...Item[]][] {
  const groups = new Map<string | number, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

export interface HoleRecord {
  /** Its number on the ground, whichever row of the card it filled. */
  number: number;
  par: number | null;
  toPar: number;
}

export interface CourseRecord {
  key: string;
  name: string;
  rounds: number;
  roundsNeeded: number;
  /** Hardest first. */
  holes: HoleRecord[];
}

const LEAST_ROUNDS_A_COURSE = 3;

function holeRecord(plays: [StatHole, ...StatHole[]]): HoleRecord {
  const [{ groundHole, par }] = plays;
  return {
    number: groundHole,
    par,
    toPar: mean(plays.flatMap(({ toPar }) => toPar ?? [])),
  };
}

/** Each course that was scored hole by hole, most played first. */
export function courseRecords(career: readonly PlayedRound[]): CourseRecord[] {
  const holesWithPar = (round: PlayedRound): StatHole[] => scoredHoles(round).filter(({ par }) => par !== null);
  const newestFirst = career.filter((round) => holesWithPar(round).length > 0).reverse();
  return grouped(newestFirst, courseKey)
    .map((rounds) => ({
      key: courseKey(rounds[0]),
      name: rounds[0].courseName,
      rounds: rounds.length,
      roundsNeeded: Math.max(0, LEAST_ROUNDS_A_COURSE - rounds.length),
      holes: grouped(rounds.flatMap(holesWithPar), ({ groundHole }) => groundHole)
        .map(holeRecord)
        .sort((a, b) => b.toPar - a.toPar || a.number - b.number),
    }))
    .sort((a, b) => b.rounds - a.rounds);
}
