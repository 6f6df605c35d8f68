import { EVENTS } from '#shared/events.js';
import { SLOT_LENGTH } from '#shared/limits.js';
import { MINUTE, SECOND } from '#shared/time.js';
import Booking from '../../Models/Booking.js';
import { repeat } from '../../utils/time/repeat.js';

const PING_INTERVAL = 2 * SECOND;

/** Asks for a check-in now, because something about the call has changed. */
export const pingPeople = (context, booking, userIds) =>
  context.realtime.toPeople(userIds, EVENTS.callPing, { bookingId: booking.id });

/**
 * Asks this process's callers to check in, since a locked phone's own timers stop. It also renews
 * `context.liveRooms`, the only rooms whose packets the built-in relay passes.
 */
export async function pingCallers(context) {
  // Every live booking's deadline is this near, which lets the query use that index.
  const deadlineAt = { $lte: context.clock.now() + SLOT_LENGTH + MINUTE };
  const live = await Booking.find(
    { deadlineAt, status: 'live' },
    'askerId sharerId callRoomName call',
  );
  context.liveRooms = new Set(live.map(({ callRoomName }) => callRoomName));
  for (const { id, askerId, sharerId, call } of live) {
    const seated = [call?.asker && askerId, call?.sharer && sharerId].filter(Boolean);
    if (seated.length > 0)
      context.realtime.toPeopleHere(seated, EVENTS.callPing, { bookingId: id });
  }
}

export const keepPinging = (context) => repeat(context, pingCallers, PING_INTERVAL);
