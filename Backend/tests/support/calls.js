import { randomUUID } from 'node:crypto';
import { EVENTS } from '#shared/events.js';
import { SECOND } from '#shared/time.js';
import { CHECK_IN_GAP } from '../../Services/Calls/tally.js';
import { bookedCall } from './arranging.js';
import { connect, succeeds } from './clients.js';

/** A booked call, with the server's clock moved to its start. */
export async function dueCall(server, options) {
  const made = await bookedCall(server, options);
  await server.travel(made.booking.startAt);
  return made;
}

/** One device that has pressed Start talk, and makes no sound. */
export async function takeSeat(server, person, { id: bookingId }, url) {
  const seatId = randomUUID();
  const socket = await connect(server, person, url);
  const joined = await succeeds(person.post(`/bookings/${bookingId}/join`, { seatId }));
  return {
    ...joined,
    seatId,
    socket,
    checkIn: (hearing = true, heard) =>
      socket.ask(EVENTS.callCheckIn, { bookingId, seatId, hearing, heard }),
    signal: (signal) => socket.ask(EVENTS.callSignal, { bookingId, seatId, lineId: 'a', signal }),
    leave: (heard) => succeeds(person.post(`/bookings/${bookingId}/leave`, { seatId, heard })),
  };
}

/** Passes `seconds` on the server's clock, while each of `seats` checks in as hearing. */
export async function checkInFor(server, seats, seconds) {
  const checkInAll = () => Promise.all(seats.map((seat) => seat.checkIn()));
  await checkInAll();
  for (let left = seconds * SECOND; left > 0; left -= CHECK_IN_GAP) {
    server.clock.advance(Math.min(left, CHECK_IN_GAP));
    await checkInAll();
  }
}
