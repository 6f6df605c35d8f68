import { counterpartIn, requestStatus, roleIn } from '#shared/requestLifecycle.js';
import Booking from '../../Models/Booking.js';
import Child from '../../Models/Child.js';
import { peopleByIds } from '../Accounts/people.js';
import { bookingFields, childIn } from '../Bookings/bookingViews.js';

/** The class at exam time could identify a child, so it waits until the request is accepted. */
function childView(request, child) {
  return {
    schoolId: request.schoolId,
    grade: child?.grade ?? null,
    cramSchool: child?.cramSchool ?? '',
    examClass: (request.status === 'accepted' && child?.examClass) || '',
  };
}

/** Requests as one of their two people sees them. */
export async function threadViews(context, viewerId, requests) {
  const [people, children, bookings] = await Promise.all([
    peopleByIds(requests.map((request) => counterpartIn(request, viewerId))),
    Child.mapByIds(requests.map(({ childId }) => childId)),
    Booking.mapByIds(requests.map(({ bookingId }) => bookingId)),
  ]);
  return requests.map((request) => {
    const role = roleIn(request, viewerId);
    return {
      id: request.id,
      askerId: request.askerId,
      sharerId: request.sharerId,
      childId: request.childId,
      message: request.message,
      topics: request.topics,
      proposedSlots: request.proposedSlots,
      price: request.price,
      status: requestStatus(request, context.clock.now()),
      declineReason: request.declineReason,
      createdAt: request.createdAt,
      expiresAt: request.expiresAt,
      closesAt: request.closesAt,
      confirmedSeq: request.confirmedSeq,
      settledSeq: request.settledSeq,
      withdrawnSeqs: request.withdrawnSeqs,
      readSeq: request.readSeq[role],
      role,
      counterpart: people.get(counterpartIn(request, viewerId)),
      child: childView(request, childIn(request, children)),
      booking: request.bookingId && bookingFields(bookings.get(request.bookingId)),
    };
  });
}

export const threadView = async (context, viewerId, request) =>
  (await threadViews(context, viewerId, [request]))[0];
