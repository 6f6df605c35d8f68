/** Gives `inTurn(key, work)`. The work for one key runs one at a time, in the order given. */
export function createTurns() {
  const lastOf = new Map();
  return (key, work) => {
    const result = lastOf.get(key)?.then(work) ?? work();
    const forget = () => lastOf.get(key) === over && lastOf.delete(key);
    const over = result.then(forget, forget);
    lastOf.set(key, over);
    return result;
  };
}
