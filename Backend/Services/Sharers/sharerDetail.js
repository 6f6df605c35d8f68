import { candidateAt } from '#shared/matching.js';
import { isUnderWay } from '#shared/requestLifecycle.js';
import { DAY, toMs } from '#shared/time.js';
import { freeTimes } from '../Bookings/freeTimes.js';
import { threadsLimitingRequest } from '../Requests/createRequest.js';
import { isListed } from '../Listing/eligibility.js';
import { visibleSharer } from '../Listing/visibleSharer.js';
import { toListing } from '../Search/listings.js';
import { listingView, reasonViews } from '../Search/sharerCard.js';

const FREE_TIMES_SPAN = 7 * DAY;
const PLAIN_SEARCH = { topics: [], order: 'recommended' };

export async function sharerDetail(context, actor, sharerId, { childId }) {
  const now = context.clock.now();
  const sharer = await visibleSharer(actor, sharerId, childId);
  const [{ free, taken }, threads] = await Promise.all([
    freeTimes({ sharerId, participants: [actor.id, sharerId] }, now),
    threadsLimitingRequest(actor.id, sharerId),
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
