import { counterpartIn, requestStatus, roleIn } from '#shared/requestLifecycle.js';
import Booking from '../../Models/Booking.js';
import { bookingInSight, sightOfOthers } from '../Bookings/bookingViews.js';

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
  const [sight, bookings] = await Promise.all([
    sightOfOthers(viewerId, requests),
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
      declinedAt: request.declinedAt ?? null,
      createdAt: request.createdAt,
      expiresAt: request.expiresAt,
      closesAt: request.closesAt,
      confirmedSeq: request.confirmedSeq,
      settledSeq: request.settledSeq,
      withdrawnSeqs: request.withdrawnSeqs,
      readSeq: request.readSeq[role],
      role,
      counterpart: sight.person(counterpartIn(request, viewerId)),
      child: childView(request, sight.childIn(request)),
      booking: request.bookingId && bookingInSight(bookings.get(request.bookingId), sight),
    };
  });
}

export const threadView = async (context, viewerId, request) =>
  (await threadViews(context, viewerId, [request]))[0];
