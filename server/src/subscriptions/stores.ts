import { STORE_TITLES, type StoreName } from '@parlark/rules/pro';
import { HttpError } from '../http/errors';
import type { Environment } from '../settings';
import { createAppStore } from './appStore';
import { createGooglePlay } from './googlePlay';
import type { Store } from './store';

export type Stores = Record<StoreName, Store>;

function notSetUp(name: StoreName): Store {
  function refuse(): never {
    throw new HttpError(503, 'unavailable', `This server is not set up to check purchases with ${STORE_TITLES[name]}.`);
  }
  return { refOf: refuse, fetchPurchase: refuse, readNotice: refuse };
}

export function createStores(environment: Environment): Stores {
  return {
    apple: environment.APPLE_KEY_FILE ? createAppStore(environment) : notSetUp('apple'),
    google: environment.PLAY_KEY_FILE ? createGooglePlay(environment) : notSetUp('google'),
  };
}
