import { timeAfter, type Stamp } from '@parlark/rules/round/stamp';
import type { KeyValueStore } from '../storage/keyValueStore';
import { openShelf } from '../storage/shelf';

/** This installation's name in edit stamps, and its clock, corrected by the last known offset from the server's. */
export interface Device {
  id: string;
  now(): number;
  /** The ISO time for a change made now, which comes after the stamps of what it replaces. */
  timeOfEdit(replaced?: readonly Stamp[]): string;
  nextSeq(): number;
  observeServerTime(serverTime: number): Promise<void>;
}

interface StoredDevice {
  id: string;
  clockOffset: number;
}

/** Smaller differences are mostly the time a reply spent on its way. */
const NOTABLE_DRIFT_MS = 2000;

/** The id rides on every stamp, and need only differ from the handful of other devices in a round. */
const ID_LENGTH = 8;

export async function openDevice(
  store: KeyValueStore,
  newId: () => string,
  systemNow: () => number = Date.now,
): Promise<Device> {
  const shelf = openShelf<StoredDevice>(store, 'device', ['id', 'clockOffset']);
  const found = await shelf.get('this');
  const stored = found ?? { id: newId().slice(0, ID_LENGTH), clockOffset: 0 };
  if (!found) await shelf.put('this', stored);
  let seq = 0;
  const now = (): number => systemNow() + stored.clockOffset;

  return {
    id: stored.id,
    now,
    timeOfEdit: (replaced = []) => new Date(timeAfter(replaced, now())).toISOString(),
    nextSeq: () => ++seq,
    async observeServerTime(serverTime) {
      const offset = serverTime - systemNow();
      if (Math.abs(offset - stored.clockOffset) < NOTABLE_DRIFT_MS) return;
      stored.clockOffset = offset;
      await shelf.put('this', stored);
    },
  };
}
