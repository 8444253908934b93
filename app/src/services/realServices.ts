import { randomUUID } from 'expo-crypto';
import { createAdService } from './ads/adService';
import { createHttpTransport } from './api/transport';
import { createBillingService } from './billing/billingService';
import { createLocationService } from './location/locationService';
import { findMapsKey } from './location/mapsKey';
import { createPushService } from './push/pushService';
import { createRealtimeService } from './realtime/realtimeService';
import { createDeviceStore } from './storage/deviceStore';
import { tokenVault } from './storage/tokenVault';
import { onWake } from './sync/onWake';
import type { AppServices } from './types';
import { createWatchService } from './watch/watchService';

export function createRealServices(serverUrl: string): AppServices {
  return {
    serverUrl,
    transport: createHttpTransport(serverUrl),
    store: createDeviceStore(),
    vault: tokenVault,
    newId: randomUUID,
    onWake,
    location: createLocationService(),
    mapsKey: findMapsKey(),
    realtime: createRealtimeService(serverUrl),
    billing: createBillingService(),
    push: createPushService(),
    ads: createAdService(),
    watch: createWatchService(),
  };
}
