// Both official platforms. Any member number links at once; posting succeeds, fails or is refused on command.
import type { OfficialTee } from '@parlark/rules/official/types';
import { PlatformRefusal, PlatformUnreached, type HandicapPlatform } from '@parlark/server/official/platform';
import type { Platforms } from '@parlark/server/official/platforms';
import express from 'express';
import { POSTING_MODES, type PlatformSwitchState } from '../../shared/platformSwitch';
import type { StandIn } from './types';

const INDEX = 11.8;

const WHOLE_TEES = [
  { name: 'Blue', rating: 72.4, slope: 132 },
  { name: 'White', rating: 71, slope: 126 },
  { name: 'Yellow', rating: 68.9, slope: 121 },
  { name: 'Red', rating: 71.2, slope: 122 },
];

const TEES: OfficialTee[] = WHOLE_TEES.flatMap((tee) =>
  [null, 0, 1].map((nine) => ({
    ...tee,
    id: `${tee.name}-${nine}`,
    layout: null,
    gender: null,
    nine,
    ...(nine === null ? { par: 72 } : { par: 36, rating: Math.round(tee.rating * 5) / 10 }),
  })),
);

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
    findCourses: (_member, name) => onCommand(() => [{ id: 'any-course', name, place: null, point: null }]),
    findTees: () => onCommand(() => TEES),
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
