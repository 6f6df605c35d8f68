import { Refusal, refuseIf } from '#shared/errors.js';
import { SECOND } from '#shared/time.js';
import { pingDatabase } from './database.js';

// All are counted in ticks of a second, so that a pause of this process is not the database's.
const AWAY_AFTER = 5;
const PING_ANEW_EVERY = 3;
/** A database whose disk has stalled still answers pings. The app gives up at 15. */
const WRITE_GIVEN_UP_AFTER = 14;

let secondsAway = 0;

/** Gives a function that refuses if the database has been given up on since this call. */
export function refuserAfterOutage() {
  const before = secondsAway;
  return () => refuseIf(secondsAway > before && 'unavailable');
}

/**
 * The driver waits minutes for a frozen database, and for ever if a connection closes just as it
 * writes. This pings the database, and once it is silent turns all waiting and new work into
 * `unavailable`. A write that was already sent may still be stored, as when a reply is lost.
 */
export function watchDatabase() {
  const waiting = new Set();
  let ticks = 0;
  let answeredAt = 0;
  let pinging = null;
  const isAway = () => ticks - answeredAt > AWAY_AFTER;

  async function ping() {
    await pingDatabase();
    answeredAt = ticks;
  }

  const timer = setInterval(() => {
    ticks += 1;
    // A ping that fails counts as silence. One that hangs is followed by another in time.
    if (!pinging || ticks % PING_ANEW_EVERY === 0) {
      pinging = ping()
        .catch(() => {})
        .finally(() => (pinging = null));
    }
    if (isAway()) secondsAway += 1;
    for (const waiter of waiting) {
      if (!isAway() && ticks < waiter.until) continue;
      waiting.delete(waiter);
      waiter.reject(new Refusal('unavailable'));
    }
  }, SECOND);

  /** Gives what `promise` gives. With `patient`, only the database's silence cuts it short. */
  const waitFor = (promise, { patient = false } = {}) =>
    new Promise((resolve, reject) => {
      const waiter = { reject, until: patient ? Infinity : ticks + WRITE_GIVEN_UP_AFTER };
      waiting.add(waiter);
      promise.then(
        (result) => {
          waiting.delete(waiter);
          resolve(result);
        },
        (error) => {
          waiting.delete(waiter);
          reject(error);
        },
      );
    });

  /** Comes before new work, so that none piles up behind a silent database. */
  const refuseIfAway = () => refuseIf(isAway() && 'unavailable');

  return { ping, waitFor, refuseIfAway, stop: () => clearInterval(timer) };
}
