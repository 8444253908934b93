// A golfer who walks the open hole, so that a desk shows yardages.
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { Point } from '@parlark/rules/distance/point';
import { createStore } from 'zustand/vanilla';
import type { LocationListener, LocationService } from '../../app/src/services/location/types';
import { COURSE_PLANS } from '../server/seed/coursePlans';

export type Signal = 'good' | 'weak' | 'offCourse' | 'denied' | 'device';

interface Walker {
  signal: Signal;
  /** The hole being walked; null until one with a map is opened. */
  plan: HolePlan | null;
  /** From 0 on the tee to 1 at the flag. */
  progress: number;
  isWalking: boolean;
}

export const walker = createStore<Walker>(() => ({ signal: 'good', plan: null, progress: 0, isWalking: true }));

/** Beside the demo courses, for searching near me before any hole is open. */
const CLUBHOUSE = COURSE_PLANS.heronPoint.clubhouse;
const TICK_MS = 1000;
const METRES_A_TICK = 3;
/** The walk ends with a putt left. */
export const ON_THE_GREEN = 0.985;

function positionOf({ plan, progress }: Walker): Point {
  const spot = plan?.route[Math.round(progress * (plan.route.length - 1))];
  return plan && spot ? plan.plane.toPoint(spot) : CLUBHOUSE;
}

function report({ onFix, onProblem }: LocationListener, state: Walker): void {
  if (state.signal === 'denied') return onProblem('denied');
  const { lat, lng } = positionOf(state);
  onFix({ lat: state.signal === 'offCourse' ? lat + 0.1 : lat, lng, accuracy: state.signal === 'weak' ? 30 : 4 });
}

function stride({ plan, progress, isWalking }: Walker): Partial<Walker> {
  return plan && isWalking ? { progress: Math.min(ON_THE_GREEN, progress + METRES_A_TICK / plan.route.length) } : {};
}

function watchWalker(listener: LocationListener): () => void {
  const unsubscribe = walker.subscribe((state) => report(listener, state));
  const first = setTimeout(() => report(listener, walker.getState()));
  const ticking = setInterval(() => walker.setState(stride), TICK_MS);
  return () => {
    unsubscribe();
    clearTimeout(first);
    clearInterval(ticking);
  };
}

export function withWalkingGolfer(device: LocationService): LocationService {
  return {
    watch(listener) {
      const start = (): (() => void) =>
        walker.getState().signal === 'device' ? device.watch(listener) : watchWalker(listener);
      let stop = start();
      const unsubscribe = walker.subscribe(({ signal }, before) => {
        if (signal === before.signal) return;
        stop();
        stop = start();
      });
      return () => {
        unsubscribe();
        stop();
      };
    },
  };
}
