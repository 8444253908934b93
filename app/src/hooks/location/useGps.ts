import type { Fix } from '@parlark/rules/distance/fix';
import { remembered } from '@parlark/rules/remembered';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/appContexts';
import { findPosition } from '../../services/location/findPosition';
import { createGps, type Gps, type GpsReading } from '../../services/location/gps';
import type { LocationService } from '../../services/location/types';

const gpsOf = remembered((location: LocationService): Gps => {
  const gps = createGps(location);
  AppState.addEventListener('change', (state) => gps.setInFront(state !== 'background'));
  return gps;
});

/** Keeps the GPS on while the caller is mounted, without drawing it again for each fix. */
export function useGpsKeptOn(isWanted = true): Gps {
  const gps = gpsOf(useServices().location);
  useEffect(() => (isWanted ? gps.hold() : undefined), [gps, isWanted]);
  return gps;
}

/** Where the golfer is now. The caller is drawn again about once a second, so keep it small. */
export function useGps(isWanted = true): GpsReading {
  return useStore(useGpsKeptOn(isWanted).reading);
}

/** Finds the golfer once, at once if the GPS is already on. It rejects with a `LocationError`. */
export function useFindPosition(): (withinMetres?: number) => Promise<Fix> {
  const gps = gpsOf(useServices().location);
  return useCallback((withinMetres) => findPosition(gps, withinMetres), [gps]);
}
