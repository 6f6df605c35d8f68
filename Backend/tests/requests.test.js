import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { HOUR } from '#shared/time.js';
import SharerProfile from '../Models/SharerProfile.js';
import {
  acceptedThread,
  askSharer,
  bookedCall,
  completedCall,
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

const threadOf = async (person, requestId) =>
  (await succeeds(person.get(`/requests/${requestId}/messages`))).items.map(
    ({ kind, card }) => card?.type ?? kind,
  );

test('a request opens a read-only thread, freezes the price and tells the sharer', async () => {
  const sharer = await createSharer(server);
  const socket = await connect(server, sharer);
  const proposedSlots = [slotIn(server, 3), slotIn(server, 2)];
  const { asker, requestId } = await openRequest(server, { sharer, proposedSlots });
  await SharerProfile.updateOne({ _id: sharer.id }, { pricePer30: 9000 });

  const request = await succeeds(asker.get(`/requests/${requestId}`));
  assert.deepEqual([request.status, request.price], ['open', 3000]);
  assert.deepEqual(request.proposedSlots, proposedSlots.toSorted());
  assert.deepEqual(await threadOf(sharer, requestId), ['text', 'proposal', 'proposal']);
  assert.equal((await socket.say(requestId, 'Hello')).error.code, 'thread_closed');
  const notice = await socket.hears(EVENTS.noticeNew);
  assert.deepEqual(notice.data, { requestId, nickname: 'Test asker' });
});

test('the class at exam time shows only once the request is accepted', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  const examClass = async () =>
    (await succeeds(asker.get(`/requests/${requestId}`))).child.examClass;
  assert.equal(await examClass(), '');
  await succeeds(sharer.post(`/requests/${requestId}/accept`));
  assert.equal(await examClass(), 'α1');
});

test('the sixth open request is refused until one is withdrawn', async () => {
  const asker = await createPerson(server);
  const sent = [];
  while (sent.length < 5) sent.push(await openRequest(server, { asker }));
  const sixth = await createSharer(server);
  await refused(askSharer(asker, sixth), 409, 'request_limit');

  await succeeds(asker.post(`/requests/${sent[0].requestId}/withdraw`));
  assert.deepEqual(await threadOf(asker, sent[0].requestId), ['text', 'request_withdrawn']);
  await succeeds(askSharer(asker, sixth));
  const open = await succeeds(asker.get('/requests?role=asker&status=open'));
  assert.equal(open.items.length, 5);
});

test('a second request leads to the one under way, until its call is completed', async () => {
  for (const made of [await openRequest(server), await acceptedThread(server)]) {
    const details = await refused(askSharer(made.asker, made.sharer), 409, 'request_exists');
    assert.equal(details.requestId, made.requestId);
  }
  const { asker, sharer } = await completedCall(server);
  await succeeds(askSharer(asker, sharer));
});

test('a retried send makes one request', async () => {
  const [asker, sharer] = [await createPerson(server), await createSharer(server)];
  const tries = [1, 2, 3].map(() => succeeds(askSharer(asker, sharer, { clientId: 'same' })));
  assert.equal(new Set((await Promise.all(tries)).map(({ id }) => id)).size, 1);
});

test('a retry with other content is told that the first stands', async () => {
  const [asker, sharer] = [await createPerson(server), await createSharer(server)];
  const [early, late] = [slotIn(server, 2), slotIn(server, 3)];
  const send = (more) =>
    askSharer(asker, sharer, { clientId: 'same', proposedSlots: [early, late], ...more });
  const { id } = await succeeds(send());
  for (const edit of [{ proposedSlots: [late] }, { topics: [] }, { message: 'Another question' }]) {
    assert.deepEqual(await refused(send(edit), 409, 'already_sent'), { requestId: id });
  }
  assert.equal((await succeeds(send({ proposedSlots: [late, early] }))).id, id);
});

test('nobody requests themselves, or a sharer who is not listed', async () => {
  const sharer = await createSharer(server);
  await refused(askSharer(sharer, sharer), 409, 'request_to_self');
  const unlisted = [
    { active: false },
    { child: { verification: 'pending' } },
    { child: { archived: true } },
  ];
  for (const options of unlisted) {
    await refused(
      askSharer(sharer, await createSharer(server, options)),
      409,
      'sharer_unavailable',
    );
  }
});

test('only the sharer answers, once, and a decline carries its reason', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  const route = `/requests/${requestId}`;
  await refused(asker.post(`${route}/accept`), 403, 'forbidden');
  await refused(sharer.post(`${route}/withdraw`), 403, 'forbidden');
  await refused(sharer.post(`${route}/decline`, { reason: 'a@example.com' }), 400, 'invalid_input');
  await succeeds(sharer.post(`${route}/decline`, { reason: 'Away that month' }));
  await refused(sharer.post(`${route}/accept`), 409, 'request_not_open');
  assert.equal((await succeeds(asker.get(route))).declineReason, 'Away that month');
  assert.deepEqual(await threadOf(asker, requestId), ['text', 'request_declined']);
});

test('accepting with a slot that has been taken changes nothing', async () => {
  const slotAt = slotIn(server, 2);
  const { sharer, requestId } = await openRequest(server, { proposedSlots: [slotAt] });
  await bookedCall(server, { sharer, slotAt });
  const route = `/requests/${requestId}`;
  await refused(sharer.post(`${route}/accept`, { slotAt }), 409, 'slot_taken');
  await refused(
    sharer.post(`${route}/accept`, { slotAt: slotIn(server, 5) }),
    400,
    'invalid_input',
  );
  assert.equal((await succeeds(sharer.get(route))).status, 'open');
  assert.deepEqual(await threadOf(sharer, requestId), ['text', 'proposal', 'proposal_taken']);
});

test('a request expires at 72 hours, once, also if the server was down then', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  const route = `/requests/${requestId}`;
  await server.travel({ by: 72 * HOUR - 1 });
  assert.equal((await succeeds(asker.get(route))).status, 'open');

  await server.restart(() => server.clock.advance(1));
  await refused(sharer.post(`${route}/accept`), 409, 'request_not_open');
  await Promise.all([server.sweep(), server.sweep()]);
  assert.deepEqual(await threadOf(asker, requestId), ['text', 'request_expired']);
  assert.equal((await SharerProfile.findById(sharer.id)).expiredCount, 1);
});
