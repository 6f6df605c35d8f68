import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_PAGE_SIZE } from '#shared/limits.js';
import ChatMessage from '../Backend/Models/ChatMessage.js';
import {
  eventually,
  restClient,
  serverForTests,
  succeeds,
} from '../Backend/tests/support/suite.js';
import { retryDelay, TIMING } from '../Frontend/Src/Services/Connection/timing.js';
import {
  CACHED_THREADS,
  THREAD_CHARACTERS,
} from '../Frontend/Src/Services/Conversation/threadCache.js';
import { chatScene, drained } from './support/chatScene.js';
import { fillThread } from './support/longThread.js';

const server = await serverForTests();

const seqsOf = (thread) => thread.view().messages.map(({ seq }) => seq);
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

test('a message whose event was missed is fetched when the next one shows the gap', async (t) => {
  const scene = await chatScene(t, server);
  await fillThread(server, scene, 3, ['unannounced']);
  await scene.thread.say('mine');
  await eventually(() => scene.thread.texts().length === 2);
  assert.deepEqual(scene.thread.texts(), ['unannounced', 'mine']);
  const since = scene.snapshots.findIndex(({ pending }) => pending.length > 0);
  for (const { messages, pending } of scene.snapshots.slice(since)) {
    assert.equal([...messages, ...pending].filter(({ body }) => body === 'mine').length, 1);
  }
});

test('after a long absence a thread opens at its end, and pages back with no gap', async (t) => {
  const scene = await chatScene(t, server);
  const { device, thread } = scene;
  device.setOnline(false);
  await fillThread(server, scene, 320);
  device.setOnline(true);
  await eventually(() => seqsOf(thread).at(-1) === 320);
  assert.equal(seqsOf(thread).length, MESSAGE_PAGE_SIZE);

  while (thread.view().hasEarlier) await thread.history.loadEarlier();
  assert.deepEqual(seqsOf(thread), range(1, 320));
});

test('launched offline, a thread shows its cache, or says that it has none', async (t) => {
  const { device, app, thread, asker, requestId } = await chatScene(t, server);
  await thread.say('delivered');
  await drained(app);
  app.kill();
  device.online = false;

  const again = device.launch(asker);
  const [cached, unknown] = [again.open(requestId), again.open('0'.repeat(24))];
  await eventually(() => cached.view().status === 'ready' && unknown.view().status === 'offline');
  assert.deepEqual(cached.texts(), ['delivered']);
  assert.equal(again.connection.status.getSnapshot().status, 'offline');
});

test('the cache is bounded, keeps pinned threads, and never trims the outbox', async (t) => {
  const { device, app, thread, requestId } = await chatScene(t, server);
  device.setOnline(false);
  await thread.say('queued');
  app.chat.cache.pin([requestId]);
  const messages = range(1, 100).map((seq) => ({ seq, body: 'あ'.repeat(2000) }));
  for (const n of range(1, 2 * CACHED_THREADS)) {
    await app.chat.cache.save(`other-${n}`, { messages, early: [] });
  }

  const under = (part) => [...device.disk].filter(([key]) => key.includes(part));
  assert.equal(under(':thread:').length, CACHED_THREADS);
  assert.ok(under(':thread:').every(([, text]) => text.length <= THREAD_CHARACTERS));
  assert.deepEqual([under(`:thread:${requestId}`).length, under(':outbox:').length], [1, 1]);
});

test("a deleted counterpart's texts leave the screen and the device", async (t) => {
  const { device, app, thread, other, sharer, requestId } = await chatScene(t, server);
  await other.say(requestId, 'something personal');
  await eventually(() => thread.texts().length === 1);
  await thread.say('my own');
  await drained(app);

  await app.chat.noteThread({ id: requestId, counterpart: { id: sharer.id, deleted: true } });
  assert.deepEqual(thread.texts(), ['', 'my own']);
  assert.ok(![...device.disk.values()].join().includes('personal'));
});

test('a server that was restored from a backup wins over the cache', async (t) => {
  const scene = await chatScene(t, server);
  const { device, app, thread, requestId } = scene;
  await Promise.all([thread.say('lost'), thread.say('lost too')]);
  await drained(app);
  device.setOnline(false);
  await ChatMessage.deleteMany({ requestId, seq: { $gt: 2 } });
  await fillThread(server, scene, 3, ['since the restore']);
  device.setOnline(true);
  await eventually(() => thread.texts().join() === 'since the restore');
});

test('an idle socket that goes silent is noticed, and what it missed is fetched', async (t) => {
  const { device, thread, other, requestId } = await chatScene(t, server);
  device.network.stall();
  await other.say(requestId, 'unheard');
  await eventually(() => thread.texts().includes('unheard'));
});

test('retries back off with jitter, show as offline, never end, and are skipped on waking', async (t) => {
  const delays = range(0, 2000).map((failures) => retryDelay(failures, TIMING));
  assert.ok(delays[0] <= TIMING.firstRetry && delays[2] > delays[0]);
  assert.ok(
    delays.slice(5).every((ms) => ms >= TIMING.longestRetry / 2 && ms <= TIMING.longestRetry),
  );
  assert.ok(new Set(delays).size > 1000);

  const { device, app } = await chatScene(t, server);
  device.network.close();
  await eventually(() => app.sockets > 8);
  assert.equal(app.connection.status.getSnapshot().status, 'offline');
  await assert.rejects(app.connection.ask('heartbeat'), { code: 'offline' });

  const patient = await chatScene(t, server, { timing: { firstRetry: 1e6, longestRetry: 1e6 } });
  patient.device.network.cut();
  await eventually(() => !patient.app.connection.isConnected());
  patient.app.connection.wake();
  await eventually(patient.app.connection.isConnected);
});

test('a token that ends signs the device out, unless it has a newer one', async (t) => {
  const { app, asker } = await chatScene(t, server);
  const { email, password } = asker;
  app.token = (await succeeds(asker.post('/auth/session', { email, password }))).token;
  const reconnected = new Promise(app.connection.onConnected);
  await succeeds(asker.delete('/auth/session'));
  await reconnected;
  assert.equal(app.expired, false);

  await succeeds(restClient(server.url, app.token).delete('/auth/session'));
  await eventually(() => app.expired);
});
