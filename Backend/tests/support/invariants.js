import assert from 'node:assert/strict';
import Booking from '../../Models/Booking.js';
import ChatMessage from '../../Models/ChatMessage.js';
import Payout from '../../Models/Payout.js';
import Request from '../../Models/Request.js';
import { atomically } from '../../utils/database/transactions.js';

// The figures are written out here, and not taken from Shared/, so that this is a second opinion.
const HALF_HOUR = 1_800_000;
const holds = ({ status }) => status === 'scheduled' || status === 'live';

function groupsOf(records, keysOf) {
  const groups = new Map();
  for (const record of records) {
    for (const key of [keysOf(record)].flat())
      groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return groups;
}

function checkRequestLimits(requests, now) {
  const open = requests.filter(({ status, expiresAt }) => status === 'open' && now < expiresAt);
  for (const sent of groupsOf(open, ({ askerId }) => askerId).values()) {
    assert.ok(sent.length <= 5, `${sent.length} open requests`);
    const sharers = new Set(sent.map(({ sharerId }) => sharerId));
    assert.equal(sharers.size, sent.length, 'two open requests to one sharer');
  }
}

function checkOverlaps(bookings) {
  for (const own of groupsOf(bookings.filter(holds), ({ participants }) => participants).values()) {
    const starts = own.map(({ startAt }) => +startAt).sort((one, other) => one - other);
    const clear = starts.slice(1).every((start, index) => start - starts[index] >= HALF_HOUR);
    assert.ok(clear, 'overlapping bookings');
  }
}

function checkThread(request, messages, bookings = []) {
  assert.ok(
    messages.every(({ seq }, index) => seq === index + 1),
    'a gap in a thread',
  );
  const cards = messages.map(({ card }) => card).filter(Boolean);
  const answers = cards.map(({ type }) => type).filter((type) => type.startsWith('request_'));
  assert.deepEqual(answers, request.status === 'open' ? [] : [`request_${request.status}`]);

  const confirmed = cards.filter(({ type }) => type === 'booking_confirmed');
  assert.deepEqual(
    confirmed.map(({ bookingId }) => bookingId).sort(),
    bookings.map(({ id }) => id).sort(),
    'a confirmed card without its booking, or a booking without its card',
  );
  assert.equal(request.bookingId, confirmed.at(-1)?.bookingId ?? null);
  for (const booking of bookings) {
    const last = cards.findLast(({ bookingId }) => bookingId === booking.id);
    assert.equal(+last.startAt, +booking.startAt, 'a card that tells the wrong hour');
    if (holds(booking)) assert.deepEqual([request.bookingId, request.closesAt], [booking.id, null]);
    else assert.equal(last.type, `booking_${booking.status}`);
  }
}

/** What must be true of the whole database after any sequence of actions, faults and races. */
export async function assertRulesHold(now) {
  const [requests, messages, bookings, payouts] = await atomically(async () => [
    await Request.find(),
    await ChatMessage.find().sort('requestId seq'),
    await Booking.find(),
    await Payout.find(),
  ]);
  checkRequestLimits(requests, now);
  checkOverlaps(bookings);

  const messagesIn = groupsOf(messages, ({ requestId }) => requestId);
  const bookingsIn = groupsOf(bookings, ({ requestId }) => requestId);
  for (const request of requests) {
    checkThread(request, messagesIn.get(request.id), bookingsIn.get(request.id));
  }
  assert.deepEqual(
    payouts.map(({ bookingId }) => bookingId).sort(),
    bookings
      .filter(({ status }) => status === 'completed')
      .map(({ id }) => id)
      .sort(),
    'a completed call without exactly one payout, or a payout without one',
  );
}
