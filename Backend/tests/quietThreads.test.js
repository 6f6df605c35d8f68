import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#shared/time.js';
import Request from '../Models/Request.js';
import {
  acceptedThread,
  connect,
  createSharer,
  openRequest,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();

/** Every page of the person's threads, two at a time, with the unread total that each page gave. */
async function allThreads(person) {
  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
    pages.push(await succeeds(person.get(`/threads?limit=2&cursor=${cursor}`)));
  }
  return { items: pages.flatMap(({ items }) => items), totals: pages.map(({ unread }) => unread) };
}

async function goQuiet(sharer) {
  await server.travel({ by: DAY + MINUTE });
  assert.equal(await Request.countDocuments({ sharerId: sharer.id, summary: null }), 0);
}

async function threadsWith(sharer, count) {
  const threads = [];
  while (threads.length < count) {
    const thread = await acceptedThread(server, { sharer });
    const socket = await connect(server, thread.asker);
    threads.push({ ...thread, say: (text) => socket.say(thread.requestId, text) });
    server.clock.advance(MINUTE);
  }
  return threads;
}

test('threads that have gone quiet are listed just as they were, to both sides', async () => {
  const sharer = await createSharer(server);
  const threads = await threadsWith(sharer, 5);
  await threads[1].say('One more thing');
  await succeeds(sharer.post(`/requests/${threads[3].requestId}/read`, { seq: 99 }));
  const lists = () => Promise.all([sharer, threads[1].asker].map(allThreads));

  const active = await lists();
  assert.deepEqual(active[0].totals, [5, 5, 5]);
  await goQuiet(sharer);
  assert.deepEqual(await lists(), active);
});

test('a text, a card or a reading in a quiet thread shows at once, and stays', async () => {
  const sharer = await createSharer(server);
  const [written, read, untouched] = await threadsWith(sharer, 3);
  const withdrawn = await openRequest(server, { sharer });
  // The server now has this thread cached, and will not read it again before the next text.
  await written.say('Before the quiet');
  await goQuiet(sharer);

  const { message } = await written.say('After the quiet');
  server.clock.advance(MINUTE);
  await succeeds(withdrawn.asker.post(`/requests/${withdrawn.requestId}/withdraw`));
  await succeeds(sharer.post(`/requests/${read.requestId}/read`, { seq: 99 }));

  const woken = await allThreads(sharer);
  assert.deepEqual(
    woken.items.map(({ id, unread }) => [id, unread]),
    [
      [withdrawn.requestId, 2],
      [written.requestId, 3],
      [untouched.requestId, 1],
      [read.requestId, 0],
    ],
  );
  assert.deepEqual([woken.items[1].lastMessage, woken.totals], [message, [6, 6]]);
  await goQuiet(sharer);
  assert.deepEqual(await allThreads(sharer), woken);
});

test('a child who is deleted wakes no thread that has been quiet for months', async () => {
  const { asker, sharer, requestId } = await acceptedThread(server);
  await server.travel({ by: 60 * DAY });
  const recent = await acceptedThread(server, { sharer });
  await succeeds(sharer.delete(`/children/${sharer.childId}`));
  const lastCardOf = async (person) => (await allThreads(person)).items[0].lastMessage.card.type;
  assert.equal(await lastCardOf(recent.asker), 'child_unverified');
  assert.equal(await lastCardOf(asker), 'request_accepted');
  assert.equal((await succeeds(asker.get(`/requests/${requestId}`))).childUnverified, true);
});
