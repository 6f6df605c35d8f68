import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** Holds `{ token, userId }` in the phone's keychain. */
export const vault = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY)),
  write: (value) => SecureStore.setItemAsync(KEY, JSON.stringify(value)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
