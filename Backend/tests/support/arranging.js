import { randomUUID } from 'node:crypto';
import { DAY, japanDayStart, MINUTE, minutesOfDay, toIso } from '#shared/time.js';
import Booking from '../../Models/Booking.js';
import { transitionBooking } from '../../Services/Bookings/transitionBooking.js';
import { atomically } from '../../utils/database/transactions.js';
import { succeeds } from './clients.js';
import { createPerson, createSharer } from './people.js';

/** A time of day in Japan, `days` from the server's today. */
export const slotIn = (server, days, time = '20:00') =>
  toIso(japanDayStart(server.clock.now()) + days * DAY + minutesOfDay(time) * MINUTE);

/** The answer to `POST /requests`. */
export const askSharer = (asker, sharer, fields) =>
  asker.post('/requests', {
    childId: sharer.childId,
    clientId: randomUUID(),
    message: 'Could you tell me about the interview?',
    topics: ['interview'],
    ...fields,
  });

// Each of these makes the people that it is not given, and gives them back with what it made.

export async function openRequest(server, { asker, sharer, ...fields } = {}) {
  asker ??= await createPerson(server);
  sharer ??= await createSharer(server);
  const { id } = await succeeds(askSharer(asker, sharer, fields));
  return { asker, sharer, requestId: id };
}

export async function acceptedThread(server, options) {
  const made = await openRequest(server, options);
  await succeeds(made.sharer.post(`/requests/${made.requestId}/accept`));
  return made;
}

export async function bookedCall(server, { slotAt = slotIn(server, 2), ...options } = {}) {
  const made = await openRequest(server, { ...options, proposedSlots: [slotAt] });
  const { booking } = await succeeds(
    made.sharer.post(`/requests/${made.requestId}/accept`, { slotAt }),
  );
  return { ...made, booking };
}

/** A call that is completed, with its payout, without audio and without moving the clock. */
export async function completedCall(server, options) {
  const made = await bookedCall(server, options);
  await atomically(async () => {
    const talked = { status: 'live', actualSeconds: 1500, joined: [made.asker.id, made.sharer.id] };
    const live = await Booking.change({ _id: made.booking.id }, talked);
    await transitionBooking(server.context, live, 'complete');
  });
  return { ...made, booking: await succeeds(made.asker.get(`/bookings/${made.booking.id}`)) };
}
