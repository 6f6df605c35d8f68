import * as SecureStore from 'expo-secure-store';

const KEY = 'signedIn';
/** iOS runs the background check mostly while locked, when the default would refuse a read. */
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
/** Stored with the default access, which writing to the same key would not change. */
const FORMAT_1_KEY = 'session';

async function store(text) {
  await SecureStore.setItemAsync(KEY, text, ACCESS);
  await SecureStore.deleteItemAsync(FORMAT_1_KEY);
}

async function moveFromFormat1() {
  const text = await SecureStore.getItemAsync(FORMAT_1_KEY);
  if (text) await store(text);
  return text;
}

/** Holds `{ token, userId }` in the phone's keychain. */
export const vault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? (await moveFromFormat1())),
  write: (value) => store(JSON.stringify(value)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
