import { LRUCache } from 'lru-cache';
import { MINUTE } from '#shared/time.js';
import { onInvalidation } from './invalidations.js';
import { unlessUnanswered } from './unanswered.js';

/**
 * Caches `load(key)` until the caller drops the key, or invalidations may have been missed. `read` loads
 * afresh. It holds promises, so that a read which was under way at a change is dropped with it.
 */
export function createReadCache(load) {
  const cache = new LRUCache({ max: 20_000, ttl: 5 * MINUTE });
  const drop = (key) => cache.delete(key);
  onInvalidation('reset', () => cache.clear());

  function read(key) {
    const reading = unlessUnanswered(load(key));
    cache.set(key, reading);
    reading.catch(() => drop(key));
    return reading;
  }
  return { get: (key) => cache.get(key) ?? read(key), read, drop };
}
