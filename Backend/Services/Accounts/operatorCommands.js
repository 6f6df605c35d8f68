import { randomBytes } from 'node:crypto';
import { foldEmail } from '#shared/text.js';
import User from '../../Models/User.js';
import { announce } from '../../utils/database/invalidations.js';
import { atomically } from '../../utils/database/transactions.js';
import { StartupError } from '../../utils/startup/StartupError.js';
import { reachableAddress } from './addresses.js';
import { resetMarkOf } from './guessing.js';
import { hashPassword } from './passwords.js';
import { changeAccount, newPasswordUpdate } from './sessions.js';

async function changeByEmail(email, update) {
  const user = await User.findOne({ email: foldEmail(email) });
  if (!user) throw new StartupError(`No account has the address ${email}. Sign in with it first.`);
  return changeAccount(user.id, update);
}

/** Their open apps reconnect, and so read the role. */
export const grantOperator = (email) =>
  atomically(async () => {
    const { id } = await changeByEmail(email, { $addToSet: { roles: 'operator' } });
    await announce('missedEvents', { userIds: [id] });
  });

/** Gives the account a new random password, and signs it out everywhere. */
export async function resetPassword(email) {
  const password = randomBytes(8).toString('hex');
  const update = newPasswordUpdate(await hashPassword(password), resetMarkOf(password));
  await changeByEmail(email, update);
  return password;
}

/** For arranging a payment. */
export async function addressOf(userId) {
  const user = await User.findById(userId.normalize('NFKC').trim().toLowerCase());
  if (!user) throw new StartupError(`No account has the id ${userId}.`);
  const address = reachableAddress(user);
  if (!address) throw new StartupError('That account has been deleted, with its address.');
  return address;
}
