import type { Hole } from '@parlark/rules/course/types';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { isOffCourse } from '@parlark/rules/distance/whereabouts';
import { useState } from 'react';
import type { GpsReading } from '../../services/location/gps';
import { useGps } from './useGps';

/** `reviewing`: the round is over, and is being looked at from anywhere. */
export type Whereabouts = GpsReading | { status: 'offCourse' | 'reviewing'; fix: null };

export function useWhereabouts(holes: readonly Hole[], isPlaying: boolean): Whereabouts {
  const reading = useGps(isPlaying);
  if (!isPlaying) return { status: 'reviewing', fix: null };
  return reading.fix && isOffCourse(reading.fix, holes) ? { status: 'offCourse', fix: null } : reading;
}

const REFRAME_METRES = 25;

/** Follows the golfer in long steps, and stays where it is when the fix is lost. */
export function useViewpoint(golfer: Point | null): Point | null {
  const [viewpoint, setViewpoint] = useState(golfer);
  if (golfer && (!viewpoint || metresBetween(viewpoint, golfer) > REFRAME_METRES)) setViewpoint(golfer);
  return viewpoint;
}
