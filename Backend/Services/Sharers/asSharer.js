import { atomically } from '../../utils/database/transactions.js';
import { lockWithActor } from '../Accounts/people.js';
import { sharerChanged } from '../Listing/sharerChanged.js';
import { followApprovals } from '../Threads/followApprovals.js';

/**
 * Runs a sharer's change to their own profile or children, and tells search. The lock keeps it
 * from racing their other changes, or the deletion of their account.
 */
export const asSharer = (context, actor, work) =>
  atomically(async () => {
    await lockWithActor(actor);
    const result = await followApprovals(context, actor.id, work);
    await sharerChanged(context, actor.id);
    return result;
  });
