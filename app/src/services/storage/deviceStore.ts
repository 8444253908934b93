import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValueStore';
import { createLocks } from './locks';

export function createDeviceStore(): KeyValueStore {
  return {
    async getMany(keys) {
      const found = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => found.get(key) ?? undefined);
    },
    setMany: (entries) => AsyncStorage.multiSet(entries),
    remove: (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : Promise.resolve()),
    keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    exclusive: createLocks(),
    onOutsideChange: () => () => undefined,
  };
}
