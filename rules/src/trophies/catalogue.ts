import type { PlayedRound } from '../round/played';
import { courseKey } from '../stats/career';
import { fullScore, holesWhere, longestRun, puttsInFullRound, type Feat } from '../stats/feats';
import {
  hitFairway,
  hitGreen,
  isDoubleOrWorse,
  isHoleOut,
  isParOrBetter,
  isSandSave,
  isThreePutt,
  isUnderPar,
  isUpAndDown,
} from '../stats/holes';

/** What has to reach `goal`: a figure added up over a career, a count of different things, or one round's figure. */
export type Challenge = { goal: number } & (
  { kind: 'career' | 'most' | 'lowest'; feat: Feat } | { kind: 'different'; keyOf: (round: PlayedRound) => string }
);

export type Tier = 'bronze' | 'silver' | 'gold';

interface Trophy {
  title: string;
  tier: Tier;
  detail: string;
  challenge: Challenge;
}

const trophy =
  (tier: Tier) =>
  (title: string, detail: string, challenge: Challenge): Trophy => ({ title, tier, detail, challenge });
const [bronze, silver, gold] = [trophy('bronze'), trophy('silver'), trophy('gold')];

const inCareer = (goal: number, feat: Feat): Challenge => ({ kind: 'career', goal, feat });
const inRound = (goal: number, feat: Feat): Challenge => ({ kind: 'most', goal, feat });
const atMost = (goal: number, feat: Feat): Challenge => ({ kind: 'lowest', goal, feat });
const different = (goal: number, keyOf: (round: PlayedRound) => string): Challenge => ({
  kind: 'different',
  goal,
  keyOf,
});

const nineOrMore: Feat = ({ totals }) => Number(totals.holesPlayed >= 9);
const birdies = holesWhere(isUnderPar);

const scoring = {
  firstPar: bronze(
    'On the card',
    'Make a par.',
    inCareer(
      1,
      holesWhere(({ toPar }) => toPar === 0),
    ),
  ),
  firstBirdie: bronze('Early bird', 'Make a birdie or better.', inCareer(1, birdies)),
  bounceBack: bronze(
    'Bounce back',
    'Birdie straight after a bogey or worse.',
    inCareer(
      1,
      holesWhere((hole) => isUnderPar(hole) && (hole.previousToPar ?? 0) > 0),
    ),
  ),
  break100: bronze('Broke 100', 'Hole out all 18 of a full course in 99 or fewer.', atMost(99, fullScore(18))),
  break90: silver('Broke 90', 'Hole out all 18 of a full course in 89 or fewer.', atMost(89, fullScore(18))),
  break80: gold('Broke 80', 'Hole out all 18 of a full course in 79 or fewer.', atMost(79, fullScore(18))),
  parTrain: silver('Par train', 'Play five holes running in par or better.', inRound(5, longestRun(isParOrBetter))),
  threeBirdies: silver('Dawn chorus', 'Make three birdies in one round.', inRound(3, birdies)),
  noDoubles: gold(
    'Clean card',
    'Play 18 holes with nothing worse than a bogey.',
    inRound(
      18,
      holesWhere((hole) => hole.toPar !== null && !hole.pickedUp && !isDoubleOrWorse(hole)),
    ),
  ),
  fiftyBirdies: gold('Exaltation', 'Make 50 birdies.', inCareer(50, birdies)),
  eagle: gold(
    'Eagle',
    'Play a hole in two under par or better.',
    inCareer(
      1,
      holesWhere(({ toPar }) => (toPar ?? 0) <= -2),
    ),
  ),
  ace: gold(
    'Hole in one',
    'Hole your tee shot.',
    inCareer(
      1,
      holesWhere(({ gross }) => gross === 1),
    ),
  ),
};

const shotMaking = {
  sevenFairways: bronze('Down the middle', 'Hit seven fairways in one round.', inRound(7, holesWhere(hitFairway))),
  nineGreens: silver('Green fingers', 'Hit nine greens in regulation in one round.', inRound(9, holesWhere(hitGreen))),
  twelveFairways: gold('On a string', 'Hit twelve fairways in one round.', inRound(12, holesWhere(hitFairway))),
  sandSave: bronze('Beach day', 'Get up and down from a bunker.', inCareer(1, holesWhere(isSandSave))),
  chipIn: silver('No putter needed', 'Hole out from off the green.', inCareer(1, holesWhere(isHoleOut))),
  escapes: gold('Escape artist', 'Get up and down seven times in one round.', inRound(7, holesWhere(isUpAndDown))),
  onePuttRun: bronze(
    'Hot putter',
    'One-putt three holes running.',
    inRound(
      3,
      longestRun(({ putts }) => putts === 1),
    ),
  ),
  noThreePutts: silver(
    'Safe hands',
    'Play 18 holes without a three-putt.',
    inRound(
      18,
      holesWhere((hole) => hole.putts !== null && !isThreePutt(hole)),
    ),
  ),
  under30Putts: gold('Boss of the moss', 'Take 29 putts or fewer in 18 holes.', atMost(29, puttsInFullRound)),
};

const milestones = {
  firstRound: bronze('First tee', 'Finish a round of nine holes or more.', inCareer(1, nineOrMore)),
  tenRounds: silver('Regular', 'Finish 10 rounds.', inCareer(10, nineOrMore)),
  hundredRounds: gold('Centurion', 'Finish 100 rounds.', inCareer(100, nineOrMore)),
  threeCourses: bronze('Day tripper', 'Play three different courses.', different(3, courseKey)),
  tenCourses: silver('Explorer', 'Play ten different courses.', different(10, courseKey)),
  allYear: gold(
    'All weathers',
    'Play in each of the twelve months.',
    different(12, ({ date }) => date.slice(5, 7)),
  ),
};

export const TROPHIES = { ...scoring, ...shotMaking, ...milestones };

export type TrophyCode = keyof typeof TROPHIES;

const codesOf = (trophies: Partial<typeof TROPHIES>): TrophyCode[] => Object.keys(trophies) as TrophyCode[];

export const TROPHY_CODES = codesOf(TROPHIES);

export const TROPHY_SHELVES = [
  { title: 'Scoring', codes: codesOf(scoring) },
  { title: 'Shot making', codes: codesOf(shotMaking) },
  { title: 'Milestones', codes: codesOf(milestones) },
];
