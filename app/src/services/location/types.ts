import type { Fix } from '@parlark/rules/distance/fix';

/** `denied`: the golfer has not allowed it. `unavailable`: location is switched off, or the device cannot tell. */
export type LocationProblem = 'denied' | 'unavailable';

export interface LocationListener {
  /** Only ever a fix taken just now, never one that the device remembered. */
  onFix: (fix: Fix) => void;
  onProblem: (problem: LocationProblem) => void;
}

export interface LocationService {
  /** Asks for permission if need be, and keeps the GPS on until the returned function is called. Never calls back before it returns. */
  watch(listener: LocationListener): () => void;
}
