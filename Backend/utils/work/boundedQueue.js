import pLimit from 'p-limit';
import { Refusal } from '#shared/errors.js';

/** Gives `run(work)`, for costly work. One more than can run or wait is refused at once. */
export function createBoundedQueue({ running, waiting }) {
  const limit = pLimit(running);
  return async (work) => {
    if (limit.activeCount + limit.pendingCount >= running + waiting) {
      throw new Refusal('unavailable');
    }
    return limit(work);
  };
}
