/** Gives `inTurn(work)`, which starts each piece of work once the one before it has ended. */
export function createTurns() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}

/**
 * Runs `work` one at a time, and once for all the calls that were waiting. A call never shares a
 * run that began before it, because that run may have read things as they no longer are.
 */
export function coalesced(work) {
  const inTurn = createTurns();
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return work();
    }));
}

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
