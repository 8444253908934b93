import {
  hasReached,
  hazardsAhead,
  layUpsAhead,
  suggestedTarget,
  type HazardAhead,
  type LayUp,
} from '@parlark/rules/distance/ahead';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import type { Units } from '@parlark/rules/golfer';
import { useMemo, useState } from 'react';

export interface Aim {
  from: XY;
  target: XY;
  hazards: HazardAhead[];
  layUps: LayUp[];
}

/** The next shot as seen from a spot, with a way to move its target. There is none while the spot is unknown. */
export function useAim(plan: HolePlan, from: XY | null, units: Units): [Aim | null, (target: XY) => void] {
  const [choice, setChoice] = useState<{ target: Point; from: Point } | null>(null);
  const { toXY, toPoint } = plan.plane;

  if (choice && from && hasReached(plan, from, toXY(choice.target), toXY(choice.from))) setChoice(null);

  const aim = useMemo(() => {
    if (!from) return null;
    const target = choice ? plan.plane.toXY(choice.target) : suggestedTarget(plan, from);
    const layUps = plan.hole.greenCentre && plan.hole.par !== 3 ? layUpsAhead(plan, from, units) : [];
    return { from, target, hazards: hazardsAhead(plan, from, target), layUps };
  }, [plan, from, choice, units]);

  return [aim, (target) => from && setChoice({ target: toPoint(target), from: toPoint(from) })];
}
