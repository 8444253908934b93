// One shared watch on the device's position, which never holds on to a fix that may be out of date.
import type { Fix } from '@parlark/rules/distance/fix';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationProblem, LocationService } from './types';

export type GpsReading = { status: 'found'; fix: Fix } | { status: 'searching' | LocationProblem; fix: null };

export interface Gps {
  reading: StoreApi<GpsReading>;
  /** Keeps the GPS on, while the app is in front, until the returned function is called. */
  hold(): () => void;
  setInFront(isInFront: boolean): void;
}

/** A browser says nothing while the golfer stands still, so after a silence the watch is opened afresh. */
const ASK_AGAIN_MS = 6000;
export const STALE_MS = 12_000;
/** A cold receiver needs this long, undisturbed, to find its satellites. */
const COLD_START_MS = 30_000;

const SEARCHING: GpsReading = { status: 'searching', fix: null };

export function createGps(location: LocationService): Gps {
  const reading = createStore<GpsReading>(() => SEARCHING);
  let holders = 0;
  let isInFront = true;
  let stopWatch: (() => void) | undefined;
  let askTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: typeof askTimer;

  function askAgainIn(ms: number): void {
    clearTimeout(askTimer);
    askTimer = setTimeout(openWatch, ms);
  }

  function onFix(fix: Fix): void {
    askAgainIn(ASK_AGAIN_MS);
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => reading.setState(SEARCHING), STALE_MS);
    reading.setState({ status: 'found', fix });
  }

  function onProblem(status: LocationProblem): void {
    askAgainIn(ASK_AGAIN_MS);
    // A moment without signal leaves the last fix to age as usual.
    if (status === 'unavailable' && reading.getState().fix) return;
    clearTimeout(staleTimer);
    // Asking again after a refusal would nag, so that waits until the golfer returns to the app.
    if (status === 'denied') clearTimeout(askTimer);
    reading.setState({ status, fix: null });
  }

  function openWatch(): void {
    stopWatch?.();
    askAgainIn(COLD_START_MS);
    stopWatch = location.watch({ onFix, onProblem });
  }

  function rest(): void {
    stopWatch?.();
    stopWatch = undefined;
    clearTimeout(askTimer);
    clearTimeout(staleTimer);
    reading.setState(SEARCHING);
  }

  function settle(): void {
    if (holders === 0 || !isInFront) rest();
    else if (!stopWatch || reading.getState().status === 'denied') {
      reading.setState(SEARCHING);
      openWatch();
    }
  }

  return {
    reading,
    hold() {
      holders += 1;
      settle();
      return () => {
        holders -= 1;
        if (holders === 0) rest();
      };
    },
    setInFront(value) {
      isInFront = value;
      settle();
    },
  };
}
