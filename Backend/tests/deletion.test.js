import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { EVENTS } from '#shared/events.js';
import Child from '../Models/Child.js';
import Notice from '../Models/Notice.js';
import Payout from '../Models/Payout.js';
import Proof from '../Models/Proof.js';
import Review from '../Models/Review.js';
import SavedSchool from '../Models/SavedSchool.js';
import SharerProfile from '../Models/SharerProfile.js';
import {
  forbidCollectionScans,
  listed,
  reportPerson,
  said,
  signInAgain,
} from './support/safety.js';
import {
  acceptedThread,
  bookedCall,
  completedCall,
  connect,
  createOperator,
  createPerson,
  createSharer,
  openRequest,
  refused,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
await forbidCollectionScans();

/** The collections in which the text is stored anywhere. */
async function storedIn(text) {
  const found = [];
  for (const [name, model] of Object.entries(mongoose.models)) {
    if (JSON.stringify(await model.find().hint('_id_')).includes(text)) found.push(name);
  }
  return found.sort();
}

test('deletion cancels bookings, closes threads and requests, and tells the others', async () => {
  const { asker, sharer, requestId, booking } = await bookedCall(server);
  const waiting = await openRequest(server, { sharer });
  const [theirs, askers] = [await connect(server, sharer), await connect(server, asker)];
  const ended = new Promise((resolve) => theirs.on(EVENTS.sessionEnded, resolve));

  await succeeds(sharer.delete('/me'));
  await ended;
  await refused(sharer.get('/me'), 401, 'unauthenticated');
  await askers.hears(EVENTS.noticeNew, ({ kind }) => kind === 'booking_cancelled');
  const { status, counterpart } = await succeeds(asker.get(`/bookings/${booking.id}`));
  assert.equal(status, 'cancelled');
  assert.deepEqual(counterpart, { id: sharer.id, nickname: null, deleted: true });
  assert.equal((await askers.say(requestId, 'Hello?')).error.code, 'thread_closed');
  const [notice] = await listed(waiting.asker, '/notices');
  assert.deepEqual([notice.kind, notice.data.nickname], ['request_declined', null]);

  const { user } = await succeeds(signInAgain(sharer, 'another password'));
  assert.notEqual(user.id, sharer.id);
  assert.deepEqual([user.nickname, user.roles], [null, []]);
});

test('nothing that the person wrote is left in the database, but what a report quotes', async () => {
  const mark = 'Wisteria';
  const leaver = await createSharer(server, {
    nickname: mark,
    intro: mark,
    child: { cramSchool: mark },
  });
  const proof = await Proof.add({ jpeg: Buffer.from('a proof') });
  await Child.updateOne({ _id: leaver.childId }, { proofImageRef: proof.id });
  await openRequest(server, { asker: leaver, message: `A first message of ${mark}` });
  const declined = await openRequest(server, { sharer: leaver });
  await succeeds(leaver.post(`/requests/${declined.requestId}/decline`, { reason: mark }));
  const { asker, requestId } = await acceptedThread(server, { sharer: leaver });
  await (await connect(server, leaver)).propose(requestId, slotIn(server, 5), { body: mark });
  const messageIds = [
    (await said(server, leaver, requestId, mark)).id,
    (await said(server, asker, requestId, 'The other side’s words')).id,
  ];
  await succeeds(reportPerson(asker, leaver, { messageIds }));
  await succeeds(reportPerson(leaver, asker, { messageIds }));
  await succeeds(asker.put(`/blocks/${leaver.id}`));
  await succeeds(leaver.put(`/blocks/${asker.id}`));
  const places = ['Block', 'ChatMessage', 'Child', 'Report', 'Request', 'SharerProfile', 'User'];
  assert.deepEqual(await storedIn(mark), places);

  await succeeds(leaver.delete('/me'));
  assert.deepEqual(await storedIn(mark), ['Report']);
  for (const text of [leaver.email, leaver.user.authSubject]) {
    assert.deepEqual(await storedIn(text), []);
  }
  const left = [
    await Proof.exists({ _id: proof.id }),
    await SharerProfile.exists({ _id: leaver.id }),
    await Notice.exists({ userId: leaver.id }),
  ];
  assert.deepEqual(left.filter(Boolean), []);
  const reports = await listed(await createOperator(server), '/operator/reports');
  assert.deepEqual(
    reports.map(({ quotes }) => quotes.map(({ body }) => body)),
    Array(2).fill([mark, 'The other side’s words']),
  );
});

test('reviews stay without their author, and unpaid payouts stay with the operator', async () => {
  const { asker, sharer, booking } = await completedCall(server);
  const createdAt = server.clock.now();
  const review = { bookingId: booking.id, sharerId: sharer.id, number: 1, stars: 5, createdAt };
  const { id } = await Review.add({ ...review, askerId: asker.id, comment: 'Helpful' });
  await SavedSchool.add({ userId: asker.id, schoolId: sharer.schoolId, createdAt });

  await succeeds(asker.delete('/me'));
  const { askerId, comment } = await Review.findById(id);
  assert.deepEqual([askerId, comment], [null, 'Helpful']);
  assert.equal(await SavedSchool.exists({ userId: asker.id }), null);

  await succeeds(sharer.delete('/me'));
  const { status, amount } = await Payout.findOne({ bookingId: booking.id });
  assert.deepEqual([status, amount], ['unpaid', 3000]);
});

test('messages and changes in flight are refused or erased', async () => {
  const leaver = await createPerson(server);
  const { requestId } = await acceptedThread(server, { asker: leaver });
  const socket = await connect(server, leaver);
  await socket.say(requestId, 'Camellia');

  const racing = Array.from({ length: 15 }, () => socket.say(requestId, 'Camellia'));
  const deleting = succeeds(leaver.delete('/me'));
  racing.push(leaver.patch('/me', { nickname: 'Camellia' }));
  await Promise.all([deleting, Promise.allSettled(racing)]);
  assert.deepEqual(await storedIn('Camellia'), []);
  assert.deepEqual(server.faults, []);
});
