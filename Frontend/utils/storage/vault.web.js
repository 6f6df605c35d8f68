import { deviceStorage } from './storage';

const KEY = 'session';

/** A browser has no keychain, so the token stays in this origin's local storage. */
export const vault = {
  read: () => deviceStorage.read(KEY),
  write: (value) => deviceStorage.write(KEY, value),
  clear: () => deviceStorage.removeItem(KEY),
};
