import { bookingDeadline } from '#shared/bookingLifecycle.js';
import { counterpartIn, roleIn } from '#shared/requestLifecycle.js';
import { SECOND } from '#shared/time.js';
import Booking from '../../Models/Booking.js';
import { bookingFields } from '../Bookings/bookingViews.js';
import { ownBooking } from '../Bookings/ownBookings.js';
import { publishBooking } from '../Bookings/publishBooking.js';
import { pingPeople } from './pings.js';
import { holdsSeat } from './seats.js';
import { isPresent, otherRole, tallyCheckIn } from './tally.js';

// A check-in that keeps losing the race is dropped: the next one covers its time.
const TRIES = 4;

/** Stores the check-in, unless the call has changed since `booking` was read. Then it gives null. */
async function store(context, booking, userId, hearing) {
  const role = roleIn(booking, userId);
  const now = context.clock.now();
  const { version } = booking.call;
  const call = tallyCheckIn(booking.call, {
    role,
    hearing,
    now,
    deadline: bookingDeadline(booking),
  });
  const connectedAt = !booking.connectedAt && call.connectedAt;
  const stored = await Booking.change(
    { _id: booking.id, status: 'live', 'call.version': version },
    {
      call: { ...call, version: version + 1 },
      actualSeconds: Math.floor(call.connectedMs / SECOND),
      ...(connectedAt && { connectedAt, deadlineAt: bookingDeadline({ connectedAt }) }),
    },
  );
  if (!stored) return null;
  if (connectedAt) await publishBooking(context, stored);
  if (!isPresent(booking.call[role], now)) {
    pingPeople(context, stored, [counterpartIn(stored, userId)]);
  }
  return stored;
}

function callState(booking, userId, seatId, now) {
  const other = booking.call?.[otherRole(roleIn(booking, userId))];
  return {
    now,
    booking: bookingFields(booking),
    seated: holdsSeat(booking, userId, seatId),
    other: other
      ? { seatId: other.id, present: isPresent(other, now), hearing: other.hearing }
      : null,
  };
}

/** Takes one side's word on whether packets are arriving, and answers how the call stands. */
export async function takeCheckIn(context, actor, { bookingId, seatId, hearing }) {
  let booking;
  let stored = null;
  for (let tries = 0; tries < TRIES && !stored; tries += 1) {
    booking = await ownBooking(actor, bookingId);
    if (!holdsSeat(booking, actor.id, seatId)) break;
    stored = await store(context, booking, actor.id, hearing);
  }
  return callState(stored ?? booking, actor.id, seatId, context.clock.now());
}
