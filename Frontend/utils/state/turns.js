import pLimit from 'p-limit';

/**
 * Runs `work` one at a time, and once for all the calls that were waiting. A call never shares a
 * run that began before it, because that run may have read things as they no longer are.
 */
export function coalesced(work) {
  const inTurn = pLimit(1);
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return work();
    }));
}

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
