import { Refusal } from '#shared/errors.js';
import Payout from '../../Models/Payout.js';
import User from '../../Models/User.js';
import { reachableAddress } from '../Accounts/addresses.js';
import { recordOperatorAction } from '../Operator/recordOperatorAction.js';

/** The address of a payout's sharer, or null once it is erased. Who looked is stored first. */
export async function showPayeeAddress(context, actor, payoutId) {
  const payout = await Payout.findById(payoutId, 'sharerId');
  if (!payout) throw new Refusal('not_found');
  const email = reachableAddress(await User.findById(payout.sharerId));
  if (email) await recordOperatorAction(context, actor, 'address_seen', [payout.sharerId]);
  return { email };
}
