import { Refusal } from '#shared/errors.js';
import Booking from '../../Models/Booking.js';
import Child from '../../Models/Child.js';
import Request from '../../Models/Request.js';
import { lockPeople } from '../Accounts/people.js';

/** To anyone but its two people, a request does not exist. */
export async function ownRequest(actor, requestId) {
  const request = await Request.findOne({ _id: requestId, participants: actor.id });
  if (!request) throw new Refusal('not_found');
  return request;
}

const mapOfAny = (model, ids, projection) =>
  ids.some(Boolean) ? model.mapByIds(ids, projection) : new Map();

/**
 * Threads, as the shared rules read them: requests with their latest `booking`, and whether the
 * operator's approval of their child has stopped standing. An archived child's still stands.
 * @param [bookingFields] Those to read, if not all.
 */
export async function asThreads(requests, bookingFields) {
  const idsOf = (field) => requests.map((request) => request[field]);
  const bookings = await mapOfAny(Booking, idsOf('bookingId'), bookingFields);
  const children = await mapOfAny(Child, idsOf('childId'), 'schoolId verification');
  return requests.map((request) => {
    const child = children.get(request.childId);
    return {
      ...request,
      booking: bookings.get(request.bookingId) ?? null,
      childUnverified: child?.verification !== 'approved' || child.schoolId !== request.schoolId,
    };
  });
}

export const withBooking = async (request) => (await asThreads([request]))[0];

export const ownThread = async (actor, requestId) =>
  withBooking(await ownRequest(actor, requestId));

/** For a transaction that is about to change the thread. */
export async function lockOwnThread(actor, requestId) {
  const thread = await ownThread(actor, requestId);
  await lockPeople(thread.participants);
  return thread;
}
