import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORE_FORMAT = 1;

/** `MIGRATIONS[n]` takes an account's storage from format n to format n + 1. */
const MIGRATIONS = {};

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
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

export async function openAccountStorage(userId) {
  const storage = createStorage(`account:${userId}:`);
  const stored = await storage.read('format');
  if (stored === null) await storage.write('format', STORE_FORMAT);
  for (let format = stored ?? STORE_FORMAT; format < STORE_FORMAT; format += 1) {
    await MIGRATIONS[format](storage);
    await storage.write('format', format + 1);
  }
  return storage;
}
