import { logFailure } from '../../../utils/state/deviceLog.js';

export const CACHED_THREADS = 24;
export const CACHED_MESSAGES = 100;
/** With the query cache and a full outbox, this stays under Android's 6 MB for all storage. */
export const THREAD_CHARACTERS = 25_000;

const PREFIX = 'thread:';

function newestThatFit(messages, room) {
  const kept = [];
  for (const message of messages.slice(-CACHED_MESSAGES).reverse()) {
    room -= JSON.stringify(message).length;
    if (room < 0 && kept.length > 0) break;
    kept.push(message);
  }
  return kept.reverse();
}

/**
 * The end of each recent thread, for reading offline. It is only a copy, so a failed read or write
 * is let pass, and it touches no key but its own.
 */
export function createThreadCache(storage) {
  let pinned = new Set();

  /** Drops the threads that were saved longest ago, and the pinned ones last. */
  async function trim() {
    const keys = await storage.keys(PREFIX);
    if (keys.length <= CACHED_THREADS) return;
    const worth = async (key) =>
      pinned.has(key) ? Number.MAX_SAFE_INTEGER : ((await storage.read(key))?.savedAt ?? 0);
    const ranked = await Promise.all(keys.map(async (key) => ({ key, worth: await worth(key) })));
    ranked.sort((a, b) => b.worth - a.worth);
    await Promise.all(ranked.slice(CACHED_THREADS).map(({ key }) => storage.removeItem(key)));
  }

  return {
    pin(requestIds) {
      pinned = new Set(requestIds.map((id) => PREFIX + id));
    },
    read: (requestId) =>
      storage.read(PREFIX + requestId).catch(logFailure('storage', 'read thread')),
    save: (requestId, { messages, early }) =>
      storage
        .write(PREFIX + requestId, {
          messages: newestThatFit(messages, THREAD_CHARACTERS * 0.9),
          early: newestThatFit(early, THREAD_CHARACTERS * 0.1),
          savedAt: Date.now(),
        })
        .then(trim)
        .catch(logFailure('storage', 'cache thread')),
  };
}
