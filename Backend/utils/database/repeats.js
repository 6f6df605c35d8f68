import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '#shared/errors.js';

/** As it would be sent: a date as its text, and null for what is absent. */
const asSent = (value) => JSON.parse(JSON.stringify(value ?? null));

/**
 * Gives the `first` record stored under a `clientId`, if this try has the same `content`. Otherwise
 * a success would hide that the changes were dropped, so it refuses, with `details` to find the first.
 */
export function sameAsFirst(first, content, details) {
  const same = ([name, value]) => isDeepStrictEqual(asSent(first[name]), asSent(value));
  if (!Object.entries(content).every(same)) throw new Refusal('already_sent', details);
  return first;
}
