import { Refusal } from '#shared/errors.js';
import { SECOND } from '#shared/time.js';

const PATIENCE = 12 * SECOND;

/**
 * Gives what `promise` gives, or refuses once the database has left it unanswered for too long. The
 * driver waits for ever if a connection closes just as it writes, though the next query may succeed.
 * So whatever later work queues behind, a loop or a cached read, waits through this.
 */
export function unlessUnanswered(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unavailable')), PATIENCE).unref();
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
