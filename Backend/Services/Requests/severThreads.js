import { closingAction, holdsTime } from '#shared/bookingLifecycle.js';
import { isThreadWritable, roleIn } from '#shared/requestLifecycle.js';
import Request from '../../Models/Request.js';
import { lockPeople } from '../Accounts/people.js';
import { transitionBooking } from '../Bookings/transitionBooking.js';
import { appendCard } from '../Threads/appendMessage.js';
import { transitionRequest } from './answerRequest.js';
import { withBooking } from '../Threads/ownRequest.js';

async function sever(context, request, byId) {
  if (request.status === 'open') {
    const action = roleIn(request, byId) === 'asker' ? 'withdraw' : 'decline';
    await transitionRequest(context, request, action, { byId });
    return;
  }
  const { booking } = await withBooking(request);
  if (holdsTime(booking)) {
    // A call that has already lasted long enough has earned its honorarium.
    const action = closingAction(booking) === 'complete' ? 'complete' : 'sever';
    await transitionBooking(context, booking, action, { byId });
  }
  await Request.updateOne({ _id: request.id }, { closesAt: context.clock.now() });
  await appendCard(context, request, null, { type: 'thread_closed' });
}

/**
 * Closes a person's requests and threads and cancels their bookings, in the open transaction:
 * those with `otherId`, or else all. The other side sees ordinary cards, and is not told why.
 */
export async function severThreads(context, userId, otherId) {
  const people = otherId ? [userId, otherId] : [userId];
  await lockPeople(people);
  const requests = await Request.find({
    participants: { $all: people },
    status: { $in: ['open', 'accepted'] },
  });
  for (const request of requests) {
    if (request.status === 'open' || isThreadWritable(request, context.clock.now())) {
      await sever(context, request, userId);
    }
  }
}
