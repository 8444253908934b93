import type { CourseDetail } from '@parlark/rules/course/types';
import { isOnHole } from '@parlark/rules/distance/ahead';
import { greenDistances } from '@parlark/rules/distance/green';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { Point } from '@parlark/rules/distance/point';
import { covers } from '@parlark/rules/greens/slope';
import { useState, type ReactNode } from 'react';
import { useGreenMaps } from '../../hooks/course/useGreenMaps';
import type { Whereabouts } from '../../hooks/location/useWhereabouts';
import { useClubAdvice } from '../../hooks/shots/useClubAdvice';
import { GreenView } from '../greenMap/GreenView';
import type { Viewport } from '../holeMap/framing';
import { HoleMap } from '../holeMap/HoleMap';
import type { ShotTracking } from '../shots/useShotTracking';
import { GreenMapButton } from './GreenMapButton';
import { NoYardage } from './NoYardage';
import { YardageCard } from './YardageCard';

interface Props {
  course: CourseDetail;
  plan: HolePlan;
  viewport: Viewport;
  whereabouts: Whereabouts;
  viewpoint: Point | null;
  shots: ShotTracking;
  onSwipe: (step: 1 | -1) => void;
  /** The round's controls, which make way for a green map. */
  children: ReactNode;
}

function measuringPoint(plan: HolePlan, { fix, status }: Whereabouts): 'golfer' | 'tee' | null {
  if (fix) return plan.hole.line.length === 0 || isOnHole(plan, plan.plane.toXY(fix)) ? 'golfer' : 'tee';
  return status === 'reviewing' && plan.hole.line.length > 0 ? 'tee' : null;
}

export function MappedHole({ whereabouts, viewpoint, shots, onSwipe, children, ...scene }: Props): ReactNode {
  const { course, plan } = scene;
  const { fix, status } = whereabouts;
  const adviseClub = useClubAdvice();
  const [isReading, setIsReading] = useState(false);
  const [pin, setPin] = useState<Point | null>(null);

  // Matched by place, so that a map stays with its green when holes are numbered again.
  const maps = useGreenMaps(course.course);
  const { green, greenCentre } = plan.hole;
  const map = greenCentre && green.length > 0 ? maps.data?.find((each) => covers(each, greenCentre)) : undefined;
  if (map && isReading)
    return (
      <GreenView {...scene} map={map} golfer={fix} pin={pin} onMovePin={setPin} onClose={() => setIsReading(false)} />
    );

  const distances = fix && greenDistances(fix, plan.hole);
  const measureFrom = measuringPoint(plan, whereabouts);
  return (
    <>
      <HoleMap {...scene} {...{ fix, viewpoint, measureFrom, shots, adviseClub, onSwipe }}>
        {course.course.hasGreenMap && <GreenMapButton maps={maps} map={map} onOpen={() => setIsReading(true)} />}
      </HoleMap>
      {distances && <YardageCard distances={distances} fix={fix} />}
      {!distances && status !== 'reviewing' && <NoYardage reason={status === 'found' ? 'noGreen' : status} />}
      {children}
    </>
  );
}
