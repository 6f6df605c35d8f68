import { createHash } from 'node:crypto';
import { Refusal } from '#shared/errors.js';
import { passwordMatches } from './passwords.js';

// Strangers share one allowance of wrong passwords for an account. Whoever shows a sign of being
// its owner has an allowance apart, which strangers cannot use up.

/**
 * Marks a random password that the operator issued. A guess matches it once in four billion tries,
 * and it is too short to give the password away.
 */
export const resetMarkOf = (password) =>
  createHash('sha256').update(password).digest('hex').slice(0, 8);

/**
 * Who is trying `password` on the account: a stranger's `{ address }`, or `{ sign, device }`, which
 * are the sign of ownership that was shown and the name of its allowance.
 */
export function identifyGuesser(user, { password, keyClaims, address }) {
  if (user.resetMark === resetMarkOf(password)) return { device: 'reset', sign: 'reset' };
  const own = keyClaims.filter(({ sub }) => sub === user.id);
  const current = own.find(({ pwv }) => pwv === user.passwordVersion);
  if (current) return { device: current.sid, sign: 'current' };
  // Someone who knew an earlier password may have gathered any number of keys with it.
  return own.length > 0 ? { device: 'earlier', sign: 'earlier' } : { address };
}

/** Refuses a wrong password, and any password once the guesser's allowance is used up. */
export async function requirePassword({ limits }, user, password, { device, address }) {
  // One address has less than half of the strangers' allowance, so it cannot use that up alone.
  const allowances = device
    ? [['wrongPasswordsByDevice', `${user.id}:${device}`]]
    : [
        ['wrongPasswordsByAddress', address, user.id],
        ['wrongPasswordsByAccount', user.id],
      ];
  for (const allowance of allowances) await limits.spend(...allowance);
  if (!(await passwordMatches(user, password))) throw new Refusal('wrong_password');
  for (const allowance of allowances) await limits.forgive(...allowance);
}
