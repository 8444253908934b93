import type { LocationService } from '../../app/src/services/location/types';

export function withWalkingGolfer(device: LocationService): LocationService {
  return device;
}
