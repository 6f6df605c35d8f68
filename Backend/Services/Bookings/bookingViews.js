import { counterpartIn, roleIn } from '#shared/requestLifecycle.js';
import Child from '../../Models/Child.js';
import { peopleByIds } from '../Accounts/people.js';

/** What both of its people may know of a booking. */
export const bookingFields = (booking) => ({
  id: booking.id,
  requestId: booking.requestId,
  askerId: booking.askerId,
  sharerId: booking.sharerId,
  topics: booking.topics,
  startAt: booking.startAt,
  durationMin: booking.durationMin,
  price: booking.price,
  status: booking.status,
  cancelledBy: booking.cancelledBy,
  callRoomName: booking.callRoomName,
  actualSeconds: booking.actualSeconds,
  joined: booking.joined,
  connectedAt: booking.connectedAt,
  endedAt: booking.endedAt,
  reviewed: booking.reviewed,
});

/** The child that a request or booking is about, unless since deleted or moved to another school. */
export function childIn(record, children) {
  const child = children.get(record.childId);
  return child?.schoolId === record.schoolId ? child : null;
}

/** Bookings as one of their two people sees them. */
export async function bookingViews(viewerId, bookings) {
  const [people, children] = await Promise.all([
    peopleByIds(bookings.map((booking) => counterpartIn(booking, viewerId))),
    Child.mapByIds(bookings.map(({ childId }) => childId)),
  ]);
  return bookings.map((booking) => ({
    ...bookingFields(booking),
    role: roleIn(booking, viewerId),
    counterpart: people.get(counterpartIn(booking, viewerId)),
    child: { schoolId: booking.schoolId, grade: childIn(booking, children)?.grade ?? null },
  }));
}

export const bookingView = async (viewerId, booking) =>
  (await bookingViews(viewerId, [booking]))[0];
