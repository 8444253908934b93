import type { AdService } from './ads/types';
import type { Transport } from './api/transport';
import type { BillingService } from './billing/types';
import type { LocationService } from './location/types';
import type { PushService } from './push/types';
import type { RealtimeService } from './realtime/types';
import type { KeyValueStore } from './storage/keyValueStore';
import type { WatchService } from './watch/types';

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The outside world. Each entry point hands in its own. */
export interface AppServices {
  serverUrl: string;
  transport: Transport;
  store: KeyValueStore;
  vault: TokenVault;
  newId: () => string;
  /** Calls back when the app comes to the front or the connection returns. */
  onWake: (listener: () => void) => () => void;
  location: LocationService;
  /** This platform's Google Maps key. Without one the Hole view shows only its own drawing. */
  mapsKey: string | null;
  realtime: RealtimeService;
  billing: BillingService;
  push: PushService;
  ads: AdService;
  /** Null in a browser, which no watch can reach. */
  watch: WatchService | null;
}
