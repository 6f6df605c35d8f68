import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { REQUEST_LIFETIME } from '#shared/limits.js';
import { DAY, HOUR, toIso, toMs } from '#shared/time.js';
import { planReminders } from '../Migrations/format2/planReminders.js';
import Booking from '../Models/Booking.js';
import Notice from '../Models/Notice.js';
import Request from '../Models/Request.js';
import {
  acceptedThread,
  bookedCall,
  connect,
  openRequest,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';
import { createTestClock } from './support/testClock.js';

const server = await serverForTests();
const KINDS = ['call_coming', 'call_open', 'request_expiring', 'reply_awaited'];

/** The person's reminders, oldest first. */
const remindersOf = ({ id }) => Notice.find({ userId: id, kind: KINDS }).sort('createdAt');
const kindsOf = async (person) => (await remindersOf(person)).map(({ kind }) => kind);

/** Starts at noon in Japan. `to(days, time)` travels, with two sweeps at once as on two servers. */
function timeline() {
  server.clock.set(slotIn(server, 1, '12:00'));
  const start = { clock: createTestClock({ start: server.clock.now() }) };
  const at = (days, time = '12:00') => slotIn(start, days, time);
  return { at, to: (...when) => Promise.all([server.travel(at(...when)), server.sweep()]) };
}

test('both hear of a call the day before and when Start talk opens, once, at its latest time', async () => {
  const { at, to } = timeline();
  const { asker, sharer, requestId, booking } = await bookedCall(server, {
    slotAt: at(2, '20:00'),
  });
  await to(1, '19:59');
  assert.deepEqual(await kindsOf(asker), []);
  await to(1, '20:00');
  const [notice] = (await succeeds(asker.get('/notices'))).items;
  const about = { bookingId: booking.id, requestId, nickname: 'Test sharer' };
  assert.deepEqual(
    [notice.kind, notice.data],
    ['call_coming', { ...about, startAt: at(2, '20:00') }],
  );

  const { message } = await (await connect(server, asker)).propose(requestId, at(4, '23:00'));
  await succeeds(sharer.post(`/requests/${requestId}/proposals/${message.id}/confirm`));
  for (const when of ['2 19:50', '3 21:00', '3 21:30', '4 22:50', '4 22:55']) {
    await to(...when.split(' '));
  }
  for (const person of [asker, sharer]) {
    const told = await remindersOf(person);
    assert.deepEqual(
      told.map(({ kind, createdAt, data }) => [kind, toIso(createdAt), toIso(data.startAt)]),
      [
        ['call_coming', at(1, '20:00'), at(2, '20:00')],
        ['call_coming', at(3, '21:00'), at(4, '23:00')],
        ['call_open', at(4, '22:50'), at(4, '23:00')],
      ],
    );
  }
});

test('night is judged on each reader’s clock, and a cancelled or missed call reminds nobody', async () => {
  const { at, to } = timeline();
  const book = () => bookedCall(server, { slotAt: at(3, '20:00') });
  const [abroad, cancelled] = [await book(), await book()];
  await succeeds(abroad.asker.patch('/me', { utcOffset: -480 }));
  await succeeds(cancelled.sharer.post(`/bookings/${cancelled.booking.id}/cancel`, {}));
  await to(2, '20:00');
  assert.deepEqual(
    [await kindsOf(abroad.asker), await kindsOf(abroad.sharer)],
    [[], ['call_coming']],
  );
  await to(3, '01:00');
  assert.deepEqual(await kindsOf(abroad.asker), ['call_coming']);
  await to(3, '20:20');
  assert.deepEqual(await kindsOf(abroad.asker), ['call_coming']);
  assert.deepEqual(await kindsOf(cancelled.sharer), []);
});

test('a sharer hears a day before a request expires, unless she has answered', async () => {
  const { at, to } = timeline();
  const [waiting, declined] = [await openRequest(server), await openRequest(server)];
  await to(2, '11:59');
  assert.deepEqual(await kindsOf(waiting.sharer), []);
  await succeeds(declined.sharer.post(`/requests/${declined.requestId}/decline`, {}));
  for (const time of ['12:00', '13:00']) await to(2, time);
  const told = await remindersOf(waiting.sharer);
  assert.deepEqual(
    told.map(({ kind, data }) => [kind, toMs(data.expiresAt)]),
    [['request_expiring', toMs(at(0)) + REQUEST_LIFETIME]],
  );
  assert.deepEqual([await kindsOf(waiting.asker), await kindsOf(declined.sharer)], [[], []]);
});

test('whoever a thread has waited on for two days hears once, and a text writes nothing for it', async () => {
  const { to } = timeline();
  const { asker, sharer, requestId } = await acceptedThread(server);
  const [askers, sharers] = [await connect(server, asker), await connect(server, sharer)];
  const before = await Request.findById(requestId);
  server.clock.advance(HOUR);
  await askers.say(requestId, 'When would suit you?');
  assert.deepEqual(await Request.findById(requestId), before);

  await to(2, '12:59');
  assert.deepEqual(await kindsOf(sharer), []);
  await to(2, '13:00');
  // Reading has the thread looked at again.
  await succeeds(sharer.post(`/requests/${requestId}/read`, { seq: 99 }));
  await to(3, '13:00');
  assert.deepEqual([await kindsOf(asker), await kindsOf(sharer)], [[], ['reply_awaited']]);

  await sharers.say(requestId, 'Any evening');
  await to(5, '13:00');
  assert.deepEqual(await kindsOf(asker), ['reply_awaited']);
});

test('a booking, a request and a thread of format 1 get theirs', async () => {
  const { at, to } = timeline();
  const booked = await bookedCall(server, { slotAt: at(3, '12:00') });
  const [open, accepted] = [await openRequest(server), await acceptedThread(server)];
  await to(1, '13:00');
  const $unset = { remindAt: 1, timeSetAt: 1, reminded: 1, wait: 1 };
  for (const model of [Booking, Request]) await model.collection.updateMany({}, { $unset });
  for (let runs = 0; runs < 2; runs += 1) await planReminders(mongoose.connection.db);
  await to(2);
  assert.deepEqual(await Promise.all([booked.asker, open.sharer, accepted.asker].map(kindsOf)), [
    ['call_coming'],
    ['request_expiring'],
    ['reply_awaited'],
  ]);
});

test('the sweep is left nothing to look at, and finds what is due by an index', async () => {
  await server.travel({ by: 40 * DAY });
  await server.travel({ by: 2 * DAY });
  for (const model of [Booking, Request]) {
    const due = model.collection.find({
      remindAt: { $lte: new Date(server.clock.now() + 99 * DAY) },
    });
    const { executionStats } = await due.explain('executionStats');
    assert.equal(executionStats.totalDocsExamined, 0);
  }
  assert.deepEqual(server.faults, []);
});
