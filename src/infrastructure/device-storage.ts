import AsyncStorage from '@react-native-async-storage/async-storage';

import { COLLECTION_KEYS } from '@/domain/records';

import { ASIDE_PREFIX, type Storage } from './storage';

export const deviceStorage: Storage = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, value) => AsyncStorage.setItem(key, value),
  // AsyncStorage.clear() would wipe the whole web origin.
  async clear() {
    const setAside = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
    await AsyncStorage.multiRemove([...setAside, ...COLLECTION_KEYS]);
  },
};
