import { toMs } from '#shared/time.js';

/** Monday 1 February 2027, 10:00 in Japan. */
export const TEST_START = '2027-02-01T01:00:00Z';

/** A clock that tests move. It stands still unless `running`, which calls and browsers need. */
export function createTestClock({ start = TEST_START, running = false } = {}) {
  const elapsed = () => (running ? Math.round(performance.now()) : 0);
  let base = toMs(start) - elapsed();
  return {
    running,
    now: () => base + elapsed(),
    set(instant) {
      base = toMs(instant) - elapsed();
    },
    advance(ms) {
      base += ms;
    },
  };
}
