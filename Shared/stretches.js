// A stretch is `[from, to]` in epoch milliseconds. Lists of them are in order and do not touch.

/** How many stretches of heard audio a device sends, and the server keeps for each side. */
export const MAX_STRETCHES = 32;

/** Any stretches as such a list. */
export function unite(stretches) {
  const united = [];
  for (const [from, to] of stretches.filter(([a, b]) => a < b).sort(([a], [b]) => a - b)) {
    const last = united[united.length - 1];
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else united.push([from, to]);
  }
  return united;
}

/** The time that is in both lists. */
export const overlap = (one, other) =>
  one
    .flatMap(([from, to]) => other.map(([a, b]) => [Math.max(from, a), Math.min(to, b)]))
    .filter(([from, to]) => from < to);

export const lengthOf = (stretches) => stretches.reduce((sum, [from, to]) => sum + to - from, 0);
