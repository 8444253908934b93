import {
  Accuracy,
  PermissionStatus,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationSubscription,
} from 'expo-location';
import type { LocationListener, LocationService } from './types';

const EVERY_SECOND = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const JUST_NOW_MS = 5000;

/** A phone opens a watch with the last fix it remembers. Live ones match the clock or, if that is wrong, each other. */
function onlyLive(onFix: LocationListener['onFix']): (location: LocationObject) => void {
  let previous = -Infinity;
  return ({ timestamp, coords }) => {
    const followsOn = timestamp > previous && timestamp - previous < JUST_NOW_MS;
    previous = timestamp;
    if (followsOn || Math.abs(Date.now() - timestamp) < JUST_NOW_MS)
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy });
  };
}

export function createLocationService(): LocationService {
  let hasAsked = false;

  // Android's prompt sends the app to the background and back, so asking on every return would never end.
  async function isAllowed(): Promise<boolean> {
    const { granted, status } = await getForegroundPermissionsAsync();
    if (granted || (hasAsked && status === PermissionStatus.DENIED)) return granted;
    hasAsked = true;
    return (await requestForegroundPermissionsAsync()).granted;
  }

  async function subscribe({ onFix, onProblem }: LocationListener): Promise<LocationSubscription | void> {
    if (!(await isAllowed())) return onProblem('denied');
    if (!(await hasServicesEnabledAsync())) return onProblem('unavailable');
    return watchPositionAsync(EVERY_SECOND, onlyLive(onFix), () => onProblem('unavailable'));
  }

  return {
    watch(listener) {
      let current: LocationListener | null = listener;
      const subscribing = subscribe({
        onFix: (fix) => current?.onFix(fix),
        onProblem: (problem) => current?.onProblem(problem),
      }).catch(() => current?.onProblem('unavailable'));
      return () => {
        current = null;
        void subscribing.then((subscription) => subscription?.remove());
      };
    },
  };
}
