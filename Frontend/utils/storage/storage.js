import AsyncStorage from '@react-native-async-storage/async-storage';
import { logEvent } from '../state/deviceLog';
import { migrateStorage } from './migrations';

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    logEvent('storage', 'damaged value', error);
    return null;
  }
}

/** JSON values under one key prefix. A missing or damaged value reads as null. */
function createStorage(prefix) {
  let wiped = false;
  const storage = {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    // A write that was still on its way at sign-out must not bring the data back.
    setItem: async (key, text) => (wiped ? undefined : AsyncStorage.setItem(prefix + key, text)),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    read: async (key) => parse(await storage.getItem(key)),
    write: (key, value) => storage.setItem(key, JSON.stringify(value)),
    async keys(start = '') {
      const all = await AsyncStorage.getAllKeys();
      return all.filter((k) => k.startsWith(prefix + start)).map((k) => k.slice(prefix.length));
    },
    async wipe() {
      wiped = true;
      await AsyncStorage.multiRemove((await storage.keys()).map((key) => prefix + key));
    },
  };
  return storage;
}

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = createStorage('device:');

const storageOf = (userId) => createStorage(`account:${userId}:`);

export const holdsAccount = async (userId) => (await storageOf(userId).keys()).length > 0;

export async function openAccountStorage(userId) {
  const storage = storageOf(userId);
  await migrateStorage(storage);
  return storage;
}
