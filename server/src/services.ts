import { createSponsors, type Sponsors } from './ads/sponsors';
import { createMailer, type Mailer } from './mail/mailer';
import { createPlatforms, type Platforms } from './official/platforms';
import type { Environment } from './settings';
import { createStores, type Stores } from './subscriptions/stores';

/** The outside world. Each entry point hands in its own. */
export interface ServerServices {
  mailer: Mailer;
  stores: Stores;
  sponsors: Sponsors;
  platforms: Platforms;
}

export function createRealServices(environment: Environment): ServerServices {
  return {
    mailer: createMailer(environment),
    stores: createStores(environment),
    sponsors: createSponsors(environment),
    platforms: createPlatforms(environment),
  };
}
