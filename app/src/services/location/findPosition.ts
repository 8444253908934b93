import type { Fix } from '@parlark/rules/distance/fix';
import type { Gps, GpsReading } from './gps';
import type { LocationProblem } from './types';

const MESSAGES: Record<LocationProblem, string> = {
  denied: 'Parlark isn’t allowed to use your location. You can allow it in your settings.',
  unavailable: 'Your position can’t be found. Check that location is on, and try again in the open.',
};

class LocationError extends Error {
  constructor(readonly problem: LocationProblem) {
    super(MESSAGES[problem]);
  }
}

const PATIENCE_MS = 15_000;

/** The first fix good to `withinMetres`, or else the latest when patience runs out. */
export function findPosition(gps: Gps, withinMetres = Infinity): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const release = gps.hold();
    const timer = setTimeout(() => finish(gps.reading.getState()), PATIENCE_MS);
    const unsubscribe = gps.reading.subscribe(consider);
    consider(gps.reading.getState());

    function consider(reading: GpsReading): void {
      if (reading.fix ? (reading.fix.accuracy ?? Infinity) <= withinMetres : reading.status !== 'searching')
        finish(reading);
    }

    function finish({ fix, status }: GpsReading): void {
      clearTimeout(timer);
      unsubscribe();
      release();
      if (fix) resolve(fix);
      else reject(new LocationError(status === 'denied' ? status : 'unavailable'));
    }
  });
}
