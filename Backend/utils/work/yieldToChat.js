const waiting = [];

function runNext() {
  const work = waiting.shift();
  if (waiting.length > 0) setImmediate(runNext);
  work();
}

/**
 * Runs `work` in a turn of the event loop that no other such work shares. A message needs several
 * turns, and Node would put a whole burst of requests, or 2 MB of each upload, into one.
 */
export function yieldToChat(work) {
  if (waiting.push(work) === 1) setImmediate(runNext);
}
