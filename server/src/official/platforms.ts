import { PLATFORMS } from '@parlark/rules/official/platforms';
import type { HandicapSystem } from '@parlark/rules/official/types';
import { Refusal } from '@parlark/rules/refusal';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { Environment } from '../settings';
import { createGhin } from './ghin/ghin';
import { createGolfBox } from './golfbox/golfbox';
import { PlatformRefusal, type HandicapPlatform } from './platform';

/** A platform with no settings is absent. */
export type Platforms = Partial<Record<HandicapSystem, HandicapPlatform>>;

export function createPlatforms(environment: Environment): Platforms {
  const isSetUp = (prefix: string): boolean => Object.keys(environment).some((name) => name.startsWith(prefix));
  return {
    ...(isSetUp('GHIN_') && { national: createGhin(environment) }),
    ...(isSetUp('GOLFBOX_') && { international: createGolfBox(environment) }),
  };
}

/** Calls a platform for a golfer who is waiting, and turns its failures into answers. */
export async function withPlatform<Result>(
  { services, log }: Context,
  system: HandicapSystem,
  use: (platform: HandicapPlatform) => Promise<Result>,
): Promise<Result> {
  const { name } = PLATFORMS[system];
  const platform = services.platforms[system];
  if (!platform) throw new HttpError(503, 'unavailable', `${name} is not available on this server.`);
  try {
    return await use(platform);
  } catch (error) {
    if (error instanceof PlatformRefusal) throw new Refusal('conflict', error.message);
    log.warn({ error, system }, 'handicap platform failed');
    throw new HttpError(503, 'unavailable', `${name} isn’t answering. Try again in a while.`);
  }
}
