import Block from '../../Models/Block.js';
import { createReadCache } from '../../utils/readCache.js';
import { onSignal } from '../../utils/signals.js';

/** The Set of a person and all who are blocked from them, either way. */
export async function readHiddenPeople(userId) {
  const blocks = await Block.find({ $or: [{ blockerId: userId }, { blockedId: userId }] });
  return new Set([userId, ...blocks.flatMap((block) => [block.blockerId, block.blockedId])]);
}

/** Gives `readHiddenPeople` behind a cache that 'block' signals keep true. */
export function createHiddenPeople() {
  const { get, drop } = createReadCache(readHiddenPeople);
  onSignal('block', ({ userIds }) => userIds.forEach(drop));
  return get;
}
