// Stands in for expo-secure-store, with iOS's rules for a locked phone.

export const AFTER_FIRST_UNLOCK = 0;
export const items = new Map();
/** `lock` is open, locked, or restarted: not yet unlocked since it was switched on. */
export const phone = { lock: 'open' };

export async function getItemAsync(key) {
  const item = items.get(key);
  const readable = { open: true, locked: item?.access === AFTER_FIRST_UNLOCK }[phone.lock];
  if (item && !readable) throw new Error('User interaction is not allowed.');
  return item?.value ?? null;
}

/** Writing again changes an item's value, and never its access. */
export async function setItemAsync(key, value, options) {
  items.set(key, { access: options?.keychainAccessible, ...items.get(key), value });
}

export const deleteItemAsync = async (key) => void items.delete(key);
