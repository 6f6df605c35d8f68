/**
 * Gives `inBatch(work)`, which runs it once the event loop has read all its sockets, in order. The same
 * code run many times in a row is much quicker than with a system call between each.
 */
export function createBatches() {
  const batch = [];
  const runAll = () => batch.splice(0).forEach((work) => work());
  return (work) => batch.push(work) === 1 && setImmediate(runAll);
}
