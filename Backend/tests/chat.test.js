import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { MINUTE } from '#shared/time.js';
import ChatMessage from '../Models/ChatMessage.js';
import { severThreads } from '../Services/Requests/severThreads.js';
import { atomically } from '../utils/database/transactions.js';
import {
  acceptedThread,
  connect,
  createPerson,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();

async function chatting(options) {
  const made = await acceptedThread(server, options);
  const [mine, theirs] = [await connect(server, made.asker), await connect(server, made.sharer)];
  const history = (query = '') =>
    succeeds(made.sharer.get(`/requests/${made.requestId}/messages${query}`));
  return { ...made, mine, theirs, history };
}

test('messages from both sides at once are numbered without gaps, each side in order', async () => {
  const { requestId, asker, mine, theirs, history } = await chatting();
  const words = [...'abcdefghij'];
  await Promise.all(
    words.flatMap((word) => [mine.say(requestId, word), theirs.say(requestId, word)]),
  );

  const { items } = await history('?after=2');
  assert.deepEqual(
    items.map(({ seq }) => seq),
    Array.from({ length: 20 }, (_, index) => index + 3),
  );
  const fromAsker = items.filter(({ senderId }) => senderId === asker.id);
  assert.deepEqual(
    fromAsker.map(({ body }) => body),
    words,
  );
  await theirs.hears(EVENTS.messageNew, ({ seq }) => seq === 22);
  assert.deepEqual(theirs.heard(EVENTS.messageNew), items);
});

test('a repeat is recognised before anything is checked', async () => {
  const { requestId, asker, mine, theirs, history } = await chatting();
  const first = await mine.say(requestId, 'Once', { clientId: 'one' });
  assert.deepEqual(await mine.say(requestId, 'Once', { clientId: 'one' }), first);
  assert.deepEqual(await mine.say(requestId, ' Once ', { clientId: 'one' }), first);
  assert.equal(
    (await mine.say(requestId, 'Other', { clientId: 'one' })).error.code,
    'already_sent',
  );
  await theirs.ask(EVENTS.heartbeat);
  assert.equal(theirs.heard(EVENTS.messageNew).length, 1);

  await atomically(() => severThreads(server.context, asker.id));
  assert.deepEqual(await mine.say(requestId, 'Once', { clientId: 'one' }), first);
  assert.equal((await history()).items.filter(({ body }) => body === 'Once').length, 1);
});

test('the reader’s other devices hear that a thread was read, and the writer does not', async () => {
  const { requestId, asker, mine, theirs } = await chatting();
  await succeeds(asker.post(`/requests/${requestId}/read`, { seq: 99 }));
  assert.deepEqual(await mine.hears(EVENTS.threadRead), { requestId, seq: 2 });
  await theirs.ask(EVENTS.heartbeat);
  assert.deepEqual(theirs.heard(EVENTS.threadRead), []);
});

test('a closed thread refuses the very next message, whatever is cached', async () => {
  const { requestId, sharer, mine } = await chatting();
  await mine.say(requestId, 'Before');
  await atomically(() => severThreads(server.context, sharer.id));
  assert.equal((await mine.say(requestId, 'After')).error.code, 'thread_closed');
});

test('a stranger cannot write, and nobody can forge a card', async () => {
  const { requestId, mine } = await chatting();
  await mine.say(requestId, 'Now the thread is cached');
  const stranger = await connect(server, await createPerson(server));
  assert.equal((await stranger.say(requestId, 'Hello')).error.code, 'not_found');
  for (const kind of ['system', 'confirm']) {
    const answer = await mine.say(requestId, 'Booked', { kind, slotAt: slotIn(server, 2) });
    assert.equal(answer.error.code, 'invalid_input');
  }
  const { message } = await mine.say(requestId, 'Text', { card: { type: 'booking_confirmed' } });
  assert.equal(message.card, null);
});

test('contact details reach neither the other side, the database nor the log', async () => {
  const { requestId, mine, theirs } = await chatting();
  const answer = await mine.say(requestId, '番号は090-1234-5678です', { clientId: 'blocked' });
  assert.equal(answer.error.code, 'contact_details');
  assert.deepEqual(await mine.hears(EVENTS.messageBlocked), {
    requestId,
    clientId: 'blocked',
    found: [{ kind: 'phone', start: 3, end: 16 }],
  });
  const note = await mine.propose(requestId, slotIn(server, 2), { body: '090-1234-5678' });
  assert.equal(note.error.code, 'contact_details');

  await theirs.ask(EVENTS.heartbeat);
  assert.deepEqual(theirs.heard(EVENTS.messageNew), []);
  assert.equal(await ChatMessage.countDocuments({ body: /5678/ }), 0);
  assert.ok(!server.logged().includes('1234-5678'));
});

test('a phone number split across messages is caught as it completes', async () => {
  const { requestId, mine } = await chatting();
  const answers = [];
  for (const part of ['090', '1234', '5678']) answers.push((await mine.say(requestId, part)).ok);
  assert.deepEqual(answers, [true, true, false]);
});

test('a message is at most 2,000 characters, and an emoji is one', async () => {
  const { requestId, mine } = await chatting();
  assert.equal((await mine.say(requestId, '👨‍👩‍👧‍👦'.repeat(2000))).ok, true);
  const { error } = await mine.say(requestId, 'あ'.repeat(2001));
  assert.deepEqual(error.details.fields, { body: 'too_long' });
});

test('history pages backwards and forwards', async () => {
  const { requestId, mine, history } = await chatting();
  for (const word of 'abc') await mine.say(requestId, word);
  const page = async (query) => {
    const { items, more } = await history(query);
    return [items.map(({ seq }) => seq), more];
  };
  assert.deepEqual(await page('?limit=2'), [[4, 5], true]);
  assert.deepEqual(await page('?before=3'), [[1, 2], false]);
  assert.deepEqual(await page('?after=1&limit=3'), [[2, 3, 4], true]);
  assert.deepEqual(await page('?after=5'), [[], false]);
});

test('threads are listed by latest activity, with what the other side wrote as unread', async () => {
  const older = await chatting();
  const { asker } = older;
  server.clock.advance(MINUTE);
  const newer = await chatting({ asker });
  server.clock.advance(MINUTE);
  await older.mine.say(older.requestId, 'Mine');
  const { message } = await older.theirs.say(older.requestId, 'Theirs');

  const list = () => succeeds(asker.get('/threads?limit=1'));
  const first = await list();
  const [{ id, unread, lastMessage }] = first.items;
  assert.deepEqual([id, unread, lastMessage, first.unread], [older.requestId, 2, message, 3]);
  const second = await succeeds(asker.get(`/threads?cursor=${first.nextCursor}`));
  assert.deepEqual(
    second.items.map((thread) => thread.id),
    [newer.requestId],
  );

  await succeeds(asker.post(`/requests/${older.requestId}/read`, { seq: 999 }));
  assert.equal((await list()).unread, 1);
  await older.theirs.say(older.requestId, 'And another');
  assert.equal((await list()).unread, 2);
});

test('a card is stored only if Shared/ lists its type', async () => {
  const validate = (type) => ChatMessage.validate({ card: { type } }, ['card']);
  await validate('thread_closed');
  await assert.rejects(validate('unlisted'), /card/);
});
