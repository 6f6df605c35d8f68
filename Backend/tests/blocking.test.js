import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { MINUTE, toMs } from '#shared/time.js';
import { onInvalidation } from '../utils/database/invalidations.js';
import { forbidCollectionScans, listed } from './support/safety.js';
import {
  acceptedThread,
  askSharer,
  bookedCall,
  connect,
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

const block = (person, other) => succeeds(person.put(`/blocks/${other.id}`));
const unblock = (person, other) => succeeds(person.delete(`/blocks/${other.id}`));
const statusOf = async (person, route) => (await succeeds(person.get(route))).status;

test('a block cancels the booking and closes the thread, and leaves other people alone', async () => {
  const { asker, sharer, requestId, booking } = await bookedCall(server);
  const other = await bookedCall(server, { sharer, slotAt: slotIn(server, 3) });
  const socket = await connect(server, asker);
  assert.ok((await socket.say(requestId, 'See you then')).ok);

  await block(sharer, asker);
  await socket.hears(EVENTS.bookingUpdated, ({ status }) => status === 'cancelled');
  assert.equal(await statusOf(asker, `/bookings/${booking.id}`), 'cancelled');
  // As a message that was queued before the block arrives after it.
  assert.equal((await socket.say(requestId, 'Written earlier')).error.code, 'thread_closed');
  assert.equal((await socket.propose(requestId, slotIn(server, 4))).error.code, 'thread_closed');
  assert.equal(await statusOf(sharer, `/bookings/${other.booking.id}`), 'scheduled');
  assert.deepEqual(await listed(sharer, '/payouts'), []);
});

test('the blocked side sees only what an ordinary decline and a paused profile show', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  await block(sharer, asker);

  const routes = [`/requests/${requestId}`, `/requests/${requestId}/messages`, '/notices'];
  const shown = await Promise.all(routes.map((route) => succeeds(asker.get(route))));
  assert.deepEqual([shown[0].status, shown[0].declineReason], ['declined', null]);
  assert.doesNotMatch(JSON.stringify(shown), /block/i);
  assert.equal((await succeeds(asker.get(`/blocks/${sharer.id}`))).blocked, false);
  assert.deepEqual(await listed(asker, '/blocks'), []);
  await refused(askSharer(asker, sharer), 409, 'sharer_unavailable');
});

test('a block closes requests in both directions', async () => {
  const [one, other] = [await createSharer(server), await createSharer(server)];
  const sent = await openRequest(server, { asker: one, sharer: other });
  const received = await openRequest(server, { asker: other, sharer: one });
  await block(one, other);
  assert.equal(await statusOf(one, `/requests/${sent.requestId}`), 'withdrawn');
  assert.equal(await statusOf(one, `/requests/${received.requestId}`), 'declined');
});

test('unblocking allows a new request, reopens nothing, and lifts only one’s own block', async () => {
  const { asker, sharer, requestId } = await acceptedThread(server);
  const invalidations = [];
  onInvalidation(
    'block',
    ({ userIds }) => userIds.includes(asker.id) && invalidations.push(userIds),
  );
  await block(asker, sharer);
  assert.deepEqual(invalidations.at(-1), [asker.id, sharer.id]);
  await block(sharer, asker);
  await unblock(asker, sharer);
  assert.deepEqual(invalidations.at(-1), [asker.id, sharer.id]);
  await refused(askSharer(asker, sharer), 409, 'sharer_unavailable');

  await unblock(sharer, asker);
  await succeeds(askSharer(asker, sharer));
  const socket = await connect(server, asker);
  assert.equal((await socket.say(requestId, 'Hello again')).error.code, 'thread_closed');
});

test('blocks are listed newest first in pages, once however often they are sent', async () => {
  const asker = await createPerson(server);
  const first = await createSharer(server, { nickname: 'First' });
  const second = await createSharer(server, { nickname: 'Second' });
  await Promise.all([block(asker, first), block(asker, first), block(asker, first)]);
  await block(asker, second);

  const page = await succeeds(asker.get('/blocks?limit=1'));
  const rest = await listed(asker, `/blocks?cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...rest].map(({ nickname }) => nickname),
    ['Second', 'First'],
  );
});

test('nobody blocks themselves, or learns the nickname of an asker they have not met', async () => {
  const [sharer, stranger] = [await createSharer(server), await createPerson(server)];
  for (const id of [sharer.id, stranger.id, 'f'.repeat(24)]) {
    await refused(sharer.put(`/blocks/${id}`), 404, 'not_found');
    await refused(sharer.get(`/blocks/${id}`), 404, 'not_found');
  }
});

test('a request or a confirmation that races a block never outlives it', async () => {
  for (let round = 0; round < 4; round += 1) {
    const [asker, sharer] = [await createPerson(server), await createSharer(server)];
    await Promise.all([askSharer(asker, sharer), block(asker, sharer)]);
    assert.deepEqual(await listed(sharer, '/requests?status=open'), []);

    const slotAt = slotIn(server, 2);
    const made = await openRequest(server, { sharer, proposedSlots: [slotAt] });
    await Promise.all([
      sharer.post(`/requests/${made.requestId}/accept`, { slotAt }),
      block(made.asker, sharer),
    ]);
    assert.deepEqual(await listed(sharer, '/bookings?when=upcoming'), []);
  }
});

test('a block stops a call that is about to start, with one side already waiting', async () => {
  const { asker, sharer, booking } = await bookedCall(server);
  const join = (person) => person.post(`/bookings/${booking.id}/join`, { seatId: 'phone' });
  await server.travel(toMs(booking.startAt) - 5 * MINUTE);
  await succeeds(join(asker));

  await block(sharer, asker);
  for (const person of [asker, sharer]) await refused(join(person), 409, 'booking_ended');
  assert.equal(await statusOf(asker, `/bookings/${booking.id}`), 'cancelled');
  assert.deepEqual(server.faults, []);
});
