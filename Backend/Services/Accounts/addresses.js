// What outlives an account of its e-mail address: a keyed hash for good, and the address itself
// while an honorarium is owed.
import { createHmac, randomBytes } from 'node:crypto';
import AddressKey from '../../Models/AddressKey.js';
import Payout, { DUE } from '../../Models/Payout.js';
import User from '../../Models/User.js';
import { lockPeople } from './people.js';

const KEY = { _id: 'addresses' };

/** For start-up. A key that exists is never replaced. */
export const ensureAddressKey = () =>
  AddressKey.updateOne(
    KEY,
    { $setOnInsert: { secret: randomBytes(32).toString('hex') } },
    { upsert: true },
  );

export async function hashAddress(email) {
  const { secret } = await AddressKey.findOne(KEY);
  return createHmac('sha256', secret).update(email).digest('base64url');
}

/** Where the operator can write to a person, or null. */
export const reachableAddress = (user) => user.email ?? user.payoutEmail ?? null;

/** Those of the sharers who are still to be paid something. */
export const owedAmong = (sharerIds) =>
  Payout.distinct('sharerId', { sharerId: { $in: sharerIds }, ...DUE });

/**
 * Erases the `payoutEmail` of each deleted sharer among these who is owed nothing more. Call it in
 * any transaction that takes a payout out of `unpaid`, after that change.
 */
export async function forgetSettledAddresses(sharerIds) {
  // A deletion, or the settling of their other payout, then runs before or after this.
  await lockPeople(sharerIds);
  const settled = { $in: sharerIds, $nin: await owedAmong(sharerIds) };
  await User.updateMany({ _id: settled, deleted: true }, { $unset: { payoutEmail: 1 } });
}
