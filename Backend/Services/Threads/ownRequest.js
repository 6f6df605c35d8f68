import { Refusal } from '#shared/errors.js';
import Booking from '../../Models/Booking.js';
import Request from '../../Models/Request.js';
import { lockPeople } from '../Accounts/people.js';

/** To anyone but its two people, a request does not exist. */
export async function ownRequest(actor, requestId) {
  const request = await Request.findOne({ _id: requestId, participants: actor.id });
  if (!request) throw new Refusal('not_found');
  return request;
}

/** A thread, as the shared rules read it: a request with its latest `booking`. */
export const withBooking = async (request) => ({
  ...request,
  booking: request.bookingId && (await Booking.findById(request.bookingId)),
});

export const ownThread = async (actor, requestId) =>
  withBooking(await ownRequest(actor, requestId));

/** For a transaction that is about to change the thread. */
export async function lockOwnThread(actor, requestId) {
  const thread = await ownThread(actor, requestId);
  await lockPeople(thread.participants);
  return thread;
}
