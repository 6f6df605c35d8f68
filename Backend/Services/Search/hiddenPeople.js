import { LRUCache } from 'lru-cache';
import { MINUTE } from '#shared/time.js';
import Block from '../../Models/Block.js';
import { onSignal } from '../../utils/signals.js';

/** The Set of a person and all who are blocked from them, either way. */
export async function readHiddenPeople(userId) {
  const blocks = await Block.find({ $or: [{ blockerId: userId }, { blockedId: userId }] });
  return new Set([userId, ...blocks.flatMap((block) => [block.blockerId, block.blockedId])]);
}

/** Gives `readHiddenPeople` behind a cache that 'block' signals keep true. */
export function createHiddenPeople() {
  // Promises, so that a read which was under way when a block changed is dropped with it.
  const cache = new LRUCache({ max: 20_000, ttl: 5 * MINUTE });
  onSignal('block', ({ userIds }) => userIds.forEach((userId) => cache.delete(userId)));
  onSignal('reset', () => cache.clear());

  return (userId) => {
    const cached = cache.get(userId);
    if (cached) return cached;
    const reading = readHiddenPeople(userId);
    cache.set(userId, reading);
    reading.catch(() => cache.delete(userId));
    return reading;
  };
}
