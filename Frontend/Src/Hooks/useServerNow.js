import { useEffect, useState } from 'react';
import { serverClock, serverNow } from '../../utils/serverTime';

/** The server's time, refreshed every `intervalMs` and whenever the correction changes. */
export function useServerNow(intervalMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, intervalMs);
    const unsubscribe = serverClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
