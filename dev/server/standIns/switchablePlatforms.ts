// Both official platforms. Any member number links at once; posting succeeds, fails or is refused on command.
import { GENDERS } from '@parlark/rules/golfer';
import type { OfficialTee } from '@parlark/rules/official/types';
import { PlatformRefusal, PlatformUnreached, type HandicapPlatform } from '@parlark/server/official/platform';
import type { Platforms } from '@parlark/server/official/platforms';
import express from 'express';
import { POSTING_MODES, type PlatformSwitchState } from '../../common/platformSwitch';
import { COURSE_PLANS, type CoursePlan } from '../seed/coursePlans';
import type { StandIn } from './types';

const INDEX = 11.8;

const PLANS: Record<string, Pick<CoursePlan, 'name' | 'tees'>> = COURSE_PLANS;
const TEES_ELSEWHERE: CoursePlan['tees'] = [{ name: 'White', share: 1, men: [72, 113], women: [72, 113] }];

/** The demo courses have their own tees, and any other course has one. */
function teesOf(courseId: string): OfficialTee[] {
  return (PLANS[courseId]?.tees ?? TEES_ELSEWHERE).flatMap(({ name, men, women }) =>
    GENDERS.flatMap((gender) => {
      const [whole, slope] = (gender === 'male' ? men : women) ?? [];
      if (!whole || !slope) return [];
      return [null, 0, 1].map((nine) => {
        const rating = (whole > 45 ? whole : whole * 2) / (nine === null ? 1 : 2);
        return { id: `${name}-${gender}-${nine}`, name, layout: null, gender, nine, rating, slope, par: null };
      });
    }),
  );
}

const courseIdOf = (name: string): string => Object.keys(PLANS).find((id) => PLANS[id]?.name === name) ?? 'elsewhere';

export function createSwitchablePlatforms(): StandIn<Platforms> {
  const state: PlatformSwitchState = { mode: 'succeed', failedTries: 0, accepted: 0 };

  function onCommand<Result>(succeed: () => Result): Promise<Result> {
    if (state.mode === 'succeed') return Promise.resolve(succeed());
    if (state.mode === 'refuse') return Promise.reject(new PlatformRefusal('The course is out of season.'));
    state.failedTries += 1;
    return Promise.reject(new PlatformUnreached('The stand-in is switched to fail.'));
  }

  const platform: HandicapPlatform = {
    link: () => Promise.resolve({ approvalUrl: null, secret: null }),
    fetchIndex: () => Promise.resolve({ status: 'linked', index: INDEX }),
    findCourses: (_member, name) => onCommand(() => [{ id: courseIdOf(name), name, place: null, point: null }]),
    findTees: (_member, courseId) => onCommand(() => teesOf(courseId)),
    postScore: () => onCommand(() => `score-${++state.accepted}`),
  };

  const controls = express.Router();
  controls.get('/platforms', (_request, response) => void response.json(state));
  controls.put('/platforms', (request, response) => {
    const { mode } = request.body as { mode?: string };
    state.mode = POSTING_MODES.find((known) => known === mode) ?? state.mode;
    response.json(state);
  });
  return { service: { national: platform, international: platform }, controls };
}
