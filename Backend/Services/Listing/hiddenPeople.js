import Block from '../../Models/Block.js';
import { createReadCache } from '../../utils/database/readCache.js';
import { onInvalidation } from '../../utils/database/invalidations.js';

/** The Set of a person and all who are blocked from them, either way. */
export async function readHiddenPeople(userId) {
  const blocks = await Block.find({ $or: [{ blockerId: userId }, { blockedId: userId }] });
  return new Set([userId, ...blocks.flatMap((block) => [block.blockerId, block.blockedId])]);
}

/** Gives `readHiddenPeople` behind a cache that 'block' invalidations keep true. */
export function createHiddenPeople() {
  const { get, drop } = createReadCache(readHiddenPeople);
  onInvalidation('block', ({ userIds }) => userIds.forEach(drop));
  return get;
}
