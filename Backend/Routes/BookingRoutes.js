import { bookingListQuery, calendarQuery, shownBookingSchema } from '#shared/schemas/arranging.js';
import { bookingView } from '../Services/Bookings/bookingViews.js';
import { calendarFile } from '../Services/Bookings/calendarFile.js';
import { freeTimesInThread, freeTimesWithSharer } from '../Services/Bookings/freeTimes.js';
import { cancelBooking, listBookings, ownBooking } from '../Services/Bookings/ownBookings.js';
import { confirmProposal } from '../Services/Bookings/proposals.js';

/** A route that answers with the booking that `act` gives, as the actor sees it. */
const bookingRoute = (act) => ({
  access: 'member',
  handle: async (call) => bookingView(call.actor.id, await act(call)),
});

export default [
  {
    method: 'get',
    path: '/sharers/:id/free-times',
    access: 'member',
    handle: ({ context, actor, params }) => freeTimesWithSharer(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/requests/:id/free-times',
    access: 'member',
    handle: ({ context, actor, params }) => freeTimesInThread(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/requests/:id/proposals/:proposalId/confirm',
    ...bookingRoute(({ context, actor, params }) =>
      confirmProposal(context, actor, params.id, params.proposalId),
    ),
  },
  {
    method: 'get',
    path: '/bookings',
    access: 'member',
    query: bookingListQuery,
    handle: ({ actor, query }) => listBookings(actor, query),
  },
  {
    method: 'get',
    path: '/bookings/:id',
    ...bookingRoute(({ actor, params }) => ownBooking(actor, params.id)),
  },
  {
    method: 'get',
    path: '/bookings/:id/calendar',
    access: 'member',
    query: calendarQuery,
    handle: ({ context, actor, params, query }) => calendarFile(context, actor, params.id, query),
    send: (response, text) => response.attachment('school-advice-call.ics').send(text),
  },
  {
    method: 'post',
    path: '/bookings/:id/cancel',
    body: shownBookingSchema,
    ...bookingRoute(({ context, actor, params, body }) =>
      cancelBooking(context, actor, params.id, body),
    ),
  },
];
