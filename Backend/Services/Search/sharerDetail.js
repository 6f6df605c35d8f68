import { Refusal } from '#shared/errors.js';
import { candidateAt } from '#shared/matching.js';
import { isUnderWay } from '#shared/requestLifecycle.js';
import { DAY, toMs } from '#shared/time.js';
import Child from '../../Models/Child.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';
import { isBlockedEitherWay } from '../Accounts/people.js';
import { freeTimes } from '../Bookings/freeTimes.js';
import { threadsThatCount } from '../Requests/createRequest.js';
import { isListed } from './eligibility.js';
import { listedChildren, toListing } from './listings.js';
import { listingView, reasonViews } from './sharerCard.js';

const FREE_TIMES_SPAN = 7 * DAY;
const PLAIN_SEARCH = { topics: [], order: 'recommended' };

/** The sharer and the child in view, if the actor may see them. A sharer may always see themselves. */
export async function visibleSharer(actor, sharerId, childId) {
  const [user, profile, allChildren, blocked] = await Promise.all([
    User.findById(sharerId, 'nickname deleted suspended'),
    SharerProfile.findById(sharerId),
    Child.find({ sharerId, archived: false }),
    isBlockedEitherWay(actor.id, sharerId),
  ]);
  const children = allChildren.filter(({ id }) => !childId || id === childId);
  const [listed] = listedChildren({ user, profile, children });
  const allowed = sharerId === actor.id ? profile : listed && !blocked;
  // One answer for every cause, so that a blocked person is not told why.
  if (!allowed) throw new Refusal('sharer_unavailable');
  return { user, profile, child: listed ?? children[0] ?? null };
}

export async function sharerDetail(context, actor, sharerId, { childId }) {
  const now = context.clock.now();
  const sharer = await visibleSharer(actor, sharerId, childId);
  const [{ free, taken }, threads] = await Promise.all([
    freeTimes({ sharerId, participants: [actor.id, sharerId] }, now),
    threadsThatCount(actor.id, sharerId),
  ]);
  const { profile, child } = sharer;
  const listing = toListing({ ...sharer, busy: taken });
  const underWay = threads.find((one) => one.sharerId === sharerId && isUnderWay(one, now));
  return {
    ...listingView(listing),
    intro: profile.intro,
    starCounts: [1, 2, 3, 4, 5].map((stars) => profile.starCounts?.[stars] ?? 0),
    reasons: child ? reasonViews(candidateAt(listing, now), PLAIN_SEARCH) : [],
    freeTimes: free.filter((slotAt) => toMs(slotAt) - toMs(free[0]) < FREE_TIMES_SPAN),
    listed: Boolean(child) && isListed(sharer),
    requestId: underWay?.id ?? null,
  };
}
