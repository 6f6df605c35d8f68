import { createStore } from '../state/createStore';
import { deviceStorage } from './storage';

/** theme: system, light or dark. language: system, ja or en. */
export const preferences = createStore({ theme: 'system', language: 'system' });

export async function loadPreferences() {
  preferences.set(await deviceStorage.read('preferences'));
}

export function setPreferences(patch) {
  preferences.set(patch);
  return deviceStorage.write('preferences', preferences.getSnapshot());
}
