import { HOLDING_STATUSES } from '#shared/bookingLifecycle.js';
import { Refusal } from '#shared/errors.js';
import { isUnderWay } from '#shared/requestLifecycle.js';
import { availableSlots, isFree, nearestSlots, slotProblem } from '#shared/slots.js';
import { toIso } from '#shared/time.js';
import Booking from '../../Models/Booking.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { ownThread } from '../Threads/ownRequest.js';
import { visibleSharer } from '../Listing/visibleSharer.js';

// A `thread` here may be `{ sharerId, participants }` alone, where no request exists yet.

/** When either person is booked, in either role. The thread's own booking is the one that moves. */
async function busyTimes({ participants, id }) {
  const bookings = await Booking.find(
    { participants: { $in: participants }, status: { $in: HOLDING_STATUSES } },
    'startAt requestId',
  );
  return bookings.filter(({ requestId }) => requestId !== id).map(({ startAt }) => startAt);
}

/** The sharer's available slots, as free for both people or taken, never saying by whom. */
export async function freeTimes(thread, now) {
  const busy = await busyTimes(thread);
  const { availability = [] } =
    (await SharerProfile.findById(thread.sharerId, 'availability')) ?? {};
  const times = { availability, free: [], taken: [] };
  for (const slotAt of availableSlots(availability, now)) {
    times[isFree(slotAt, busy) ? 'free' : 'taken'].push(toIso(slotAt));
  }
  return times;
}

/** Refuses a slot that is too soon, too far or taken, and offers the nearest free times. */
export async function requireFreeSlot(thread, slotAt, now) {
  const problem =
    slotProblem(slotAt, now) ?? (isFree(slotAt, await busyTimes(thread)) ? null : 'slot_taken');
  if (!problem) return;
  const { free } = await freeTimes(thread, now);
  throw new Refusal(problem, { slotAt: toIso(slotAt), nearest: nearestSlots(free, slotAt) });
}

/** For the picker in a thread. Once the thread is read-only, neither sees the other's times. */
export async function freeTimesInThread(context, actor, requestId) {
  const now = context.clock.now();
  const thread = await ownThread(actor, requestId);
  if (!isUnderWay(thread, now)) throw new Refusal('thread_closed');
  return freeTimes(thread, now);
}

/** For the picker on the request form. */
export async function freeTimesWithSharer(context, actor, sharerId) {
  await visibleSharer(actor, sharerId);
  return freeTimes({ sharerId, participants: [actor.id, sharerId] }, context.clock.now());
}
