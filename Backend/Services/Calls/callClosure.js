import { bookingClosure } from '../Bookings/transitionBooking.js';
import { fullyCounted } from './storeCall.js';

/** Closes bookings that are due, after counting any talk that went on while the database was away. */
export const callClosure = {
  ...bookingClosure,
  async act(context, booking) {
    const counted = await fullyCounted(context, booking);
    // If that talk was the call's first, its 30 minutes may still be running.
    if (counted.deadlineAt < context.clock.now()) await bookingClosure.act(context, counted);
  },
};
