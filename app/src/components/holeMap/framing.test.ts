import { planHole } from '@parlark/rules/distance/holePlan';
import { isInBox } from '@parlark/rules/distance/shapes';
import fc from 'fast-check';
import { test } from 'vitest';
import { aMappedHole, at } from '../../../../test/support/ground';
import { toScreen } from './camera';
import { controlAreas, framingHole } from './framing';

const PHONES = [
  { width: 320, height: 504, floor: 412 },
  { width: 390, height: 780, floor: 688 },
  { width: 320, height: 504, floor: 412, promptsHeight: 150 },
  { width: 390, height: 780, floor: 688, promptsHeight: 220 },
];

test('round any dogleg, the golfer and the flag are on the screen and under no control', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      fc.constantFrom(...PHONES),
      between(-150, 150),
      between(0, 390),
      between(-60, 60),
      (phone, bend, walked, offLine) => {
        const plan = planHole(aMappedHole({ line: [at(0, 0), at(bend, 230), at(0, 400)] }));
        const golfer = { x: plan.route[walked].x + offLine, y: plan.route[walked].y };
        const camera = framingHole(plan, golfer, phone);
        const screen = { min: { x: 0, y: 0 }, max: { x: phone.width, y: phone.floor } };
        return [golfer, plan.flag]
          .map((spot) => toScreen(camera, spot))
          .every((spot) => isInBox(spot, screen) && !controlAreas(phone).some((area) => isInBox(spot, area)));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
