import { createReadCache } from '../../utils/database/readCache.js';
import { onInvalidation } from '../../utils/database/invalidations.js';
import { readHiddenPeople } from '../Accounts/people.js';

/** Gives `readHiddenPeople` behind a cache that 'block' invalidations keep true. */
export function createHiddenPeople() {
  const { get, drop } = createReadCache(readHiddenPeople);
  onInvalidation('block', ({ userIds }) => userIds.forEach(drop));
  return get;
}
