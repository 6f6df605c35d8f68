import { Refusal } from '#shared/errors.js';
import User from '../../Models/User.js';
import { atomically } from '../../utils/transactions.js';
import { lockPeople } from '../Accounts/people.js';
import { sharerChanged } from '../Search/sharerChanged.js';

/**
 * Runs a sharer's change to their own profile or children, and tells search. The lock keeps it
 * from racing their other changes, or the deletion of their account.
 */
export const asSharer = (context, actor, work) =>
  atomically(async () => {
    await lockPeople([actor.id]);
    if (await User.exists({ _id: actor.id, deleted: true })) throw new Refusal('unauthenticated');
    const result = await work();
    await sharerChanged(context, actor.id);
    return result;
  });
