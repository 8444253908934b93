import type { Platforms } from '@parlark/server/official/platforms';
import type { StandIn } from './types';

export function createSwitchablePlatforms(): StandIn<Platforms> {
  return { service: {} };
}
