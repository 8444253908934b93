// Which kinds of notification the golfer wants on this device. Each is on until switched off.
import type { AccountStorage } from '../storage/accountStorage';
import type { Shelf } from '../storage/shelf';
import type { News, NewsKind, PushService } from './types';

const shelfOf = (storage: AccountStorage): Shelf<{ isOn: boolean }> => storage.shelf('notifications', ['isOn']);

export async function isSwitchedOn(storage: AccountStorage, kind: NewsKind): Promise<boolean> {
  return (await shelfOf(storage).get(kind))?.isOn ?? true;
}

export function setSwitch(storage: AccountStorage, kind: NewsKind, isOn: boolean): Promise<void> {
  return shelfOf(storage).put(kind, { isOn });
}

export async function raiseIfWanted(storage: AccountStorage, push: PushService, news: News): Promise<void> {
  if (await isSwitchedOn(storage, news.kind)) await push.schedule(news);
}
