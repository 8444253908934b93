// Figures of one round that personal bests and trophies are both made of. Null means that the round cannot claim one.
import { sum } from '../numbers';
import { remembered } from '../remembered';
import type { PlayedRound } from '../round/played';
import { scoredHoles, type HoleTest } from './holes';

export type Feat = (round: PlayedRound) => number | null;

/** A score on a par-3 or executive course is no record beside one on a full course. */
const LEAST_PAR_A_NINE = 33;

/** The score of a card of exactly so many holes, all holed out, on a course of full length. */
export function fullScore(holes: 9 | 18): Feat {
  return ({ totals: { holesPlayed, pickUps, gross, toPar } }) => {
    const isShortCourse = gross !== null && toPar !== null && gross - toPar < (LEAST_PAR_A_NINE * holes) / 9;
    return holesPlayed === holes && pickUps === 0 && !isShortCourse ? gross : null;
  };
}

export function holesWhere(test: HoleTest): Feat {
  return remembered((round: PlayedRound) => scoredHoles(round).filter(test).length);
}

/** A blank hole breaks a run. */
export function longestRun(test: HoleTest): Feat {
  return (round) => {
    let [run, longest] = [0, 0];
    for (const hole of scoredHoles(round)) {
      run = test(hole) ? (hole.previousToPar === null ? 1 : run + 1) : 0;
      longest = Math.max(longest, run);
    }
    return longest;
  };
}

export const puttsInFullRound: Feat = (round) => {
  const putts = scoredHoles(round).flatMap((hole) => hole.putts ?? []);
  return putts.length === 18 ? sum(putts) : null;
};
