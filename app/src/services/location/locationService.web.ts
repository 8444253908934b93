import type { LocationService } from './types';

/** expo-location's watch reports no errors in a browser and does not ask for high accuracy, so this asks directly. */
export function createLocationService(): LocationService {
  return {
    watch({ onFix, onProblem }) {
      const id = navigator.geolocation.watchPosition(
        ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
        (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { enableHighAccuracy: true, maximumAge: 0 },
      );
      return () => navigator.geolocation.clearWatch(id);
    },
  };
}
