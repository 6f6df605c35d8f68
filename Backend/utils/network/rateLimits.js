import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '#shared/errors.js';

/**
 * [how many, in how many seconds], counted in each process. Mobile carriers put many parents behind
 * one address, so the limits by address are wide, and the close ones are by account.
 */
export const RATE_LIMITS = {
  wrongPasswordsByAccount: [20, 900],
  wrongPasswordsByAddress: [8, 900],
  wrongPasswordsByDevice: [8, 900],
  signInsByAccount: [120, 600],
  signInsByAddress: [1200, 600],
  newAccountsByAddress: [600, 3600],
  refusedTokensByAddress: [3000, 60],
  callsByAccount: [3000, 60],
  eventsByAccount: [3000, 60],
  socketsByAccount: [240, 60],
  messagesByAccount: [1200, 60],
  requestsByAccount: [120, 3600],
  uploadsByAccount: [60, 3600],
  reportsByAccount: [30, 3600],
};

// A home is usually given a /56, and can use any address in it.
const IPV6_PREFIX_BYTES = 56 / 8;

/** What a caller is counted as. Whatever is not an address is counted together. */
function networkOf(address) {
  if (!ipaddr.isValid(address ?? '')) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

const keyFor = (name, who, subject = '') =>
  `${name.endsWith('ByAddress') ? networkOf(who) : who}/${subject}`;

/** @param scale Multiplies every limit: the RATE_LIMIT_SCALE setting. */
export function createRateLimits(scale = 1) {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, [points, duration]]) => [
      name,
      new RateLimiterMemory({ points: Math.ceil(points * scale), duration }),
    ]),
  );
  return {
    /** Counts one use, and refuses the one that goes over. Each `subject` is counted apart. */
    spend: (name, who, subject) =>
      limiters[name].consume(keyFor(name, who, subject)).catch(({ msBeforeNext }) => {
        throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
      }),
    forgive: (name, who, subject) => limiters[name].delete(keyFor(name, who, subject)),
  };
}
