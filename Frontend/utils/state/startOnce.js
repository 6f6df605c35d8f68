/** Calls `start`, which gives its `stop`, when `subscribe` first tells. The result stops both. */
export function startOnce(subscribe, start) {
  let stop;
  const stopWaiting = subscribe(() => void (stop ??= start()));
  return () => {
    stopWaiting();
    stop?.();
  };
}
