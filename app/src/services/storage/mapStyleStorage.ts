import type { AccountStorage } from './accountStorage';
import type { Shelf } from './shelf';

export type MapStyle = 'satellite' | 'drawing';

function shelfOf(storage: AccountStorage): Shelf<{ style: MapStyle }> {
  return storage.shelf('map', ['style']);
}

export async function readMapStyle(storage: AccountStorage): Promise<MapStyle> {
  return (await shelfOf(storage).get('style'))?.style ?? 'satellite';
}

export function saveMapStyle(storage: AccountStorage, style: MapStyle): Promise<void> {
  return shelfOf(storage).put('style', { style });
}
