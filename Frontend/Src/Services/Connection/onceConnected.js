/** Puts off work in the background until the socket is up, so that the first screen goes first. */
export function onceConnected(connection, start) {
  let stop;
  const stopWaiting = connection.onConnected(() => void (stop ??= start()));
  return () => {
    stopWaiting();
    stop?.();
  };
}
