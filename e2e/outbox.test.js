import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '#shared/errors.js';
import { CHAT_GRACE } from '#shared/limits.js';
import { DAY } from '#shared/time.js';
import {
  acceptedThread,
  eventually,
  serverForTests,
  slotIn,
  succeeds,
} from '../Backend/tests/support/suite.js';
import { MAX_UNSENT } from '../Frontend/Src/Services/Outbox/storedQueue.js';
import { clearLog, readLog } from '../Frontend/utils/state/deviceLog.js';
import { chatScene, drained, statesShown, storedTexts } from './support/chatScene.js';

const server = await serverForTests();

const queuedOn = (device) => [...device.disk.keys()].filter((key) => key.includes(':outbox'));

test('a message is stored before it shows, and is on screen exactly once from then on', async (t) => {
  const { device, app, thread, snapshots } = await chatScene(t, server);
  const onDiskWhenShown = [];
  const stop = thread.subscribe(() => onDiskWhenShown.push(queuedOn(device).length));
  const before = thread.view().messages;
  snapshots.length = 0;
  await thread.say('  Ｈello ');
  await drained(app);
  stop();

  const shown = snapshots.map(({ messages, pending }) => [
    ...messages.slice(before.length).map(({ body }) => `sent ${body}`),
    ...pending.map(({ state, body }) => `${state} ${body}`),
  ]);
  assert.deepEqual(shown, [['queued Ｈello'], ['sending Ｈello'], ['sent Ｈello']]);
  // The record, and until it is sent the mark that it is untried.
  assert.deepEqual(onDiskWhenShown.slice(0, 2), [2, 1]);
  assert.deepEqual(queuedOn(device), []);
  assert.ok(before.every((message, index) => message === thread.view().messages[index]));
});

test('a refused item keeps its reason through a relaunch, and can be discarded', async (t) => {
  const { device, app, thread, asker, requestId, stored } = await chatScene(t, server);
  device.setOnline(false);
  await thread.say('before');
  await thread.send({ kind: 'proposal', slotAt: slotIn(server, 1) });
  server.clock.advance(2 * DAY);
  device.setOnline(true);
  await eventually(() => app.unsent()[0].error);
  assert.deepEqual(await stored(), ['before']);

  app.kill();
  const again = device.launch(asker);
  const reopened = again.open(requestId);
  const { state, error, clientId } = await eventually(() => reopened.view().pending[0]);
  assert.deepEqual([state, error.code], ['failed', 'slot_too_soon']);
  await again.chat.outbox.discard(clientId);
  assert.deepEqual([reopened.view().pending, queuedOn(device)], [[], []]);
});

test('an item that was refused goes through when it is sent again and the reason has passed', async (t) => {
  const { device, app, thread } = await chatScene(t, server);
  device.setOnline(false);
  const slotAt = slotIn(server, 29);
  const { clientId } = await thread.send({ kind: 'proposal', slotAt });
  server.clock.advance(-5 * DAY);
  device.setOnline(true);
  await eventually(() => app.unsent()[0].error?.code === 'slot_too_far');

  server.clock.advance(5 * DAY);
  await app.chat.outbox.resend(clientId);
  await drained(app);
  assert.equal(thread.view().messages.at(-1).slotAt, slotAt);
});

test('a thread that closed meanwhile fails its own items, and other threads go on', async (t) => {
  const { device, app, thread, asker, sharer, other, requestId } = await chatScene(t, server);
  const { message } = await other.propose(requestId, slotIn(server, 2));
  const booking = await succeeds(
    asker.post(`/requests/${requestId}/proposals/${message.id}/confirm`),
  );
  device.setOnline(false);
  await thread.say('too late');
  await succeeds(sharer.post(`/bookings/${booking.id}/cancel`));
  server.clock.advance(CHAT_GRACE + 3 * DAY);
  const newer = await acceptedThread(server, { asker });
  await app.open(newer.requestId).say('in time');
  device.setOnline(true);

  await eventually(() => app.unsent().length === 1 && app.unsent()[0].error);
  const [{ body, error }] = app.unsent();
  assert.deepEqual([body, error.code], ['too late', 'thread_closed']);
  assert.deepEqual(await storedTexts(newer.requestId), ['in time']);
});

test('a phone number is refused on the device, also when its start is still queued', async (t) => {
  const { device, app, thread } = await chatScene(t, server);
  device.setOnline(false);
  await assert.rejects(thread.say('090-0000-0000'), { code: 'contact_details' });
  const [start, end] = await Promise.allSettled([thread.say('090-0000'), thread.say('0000')]);
  assert.deepEqual([start.status, end.reason.code], ['fulfilled', 'contact_details']);
  assert.equal(app.unsent().length, 1);
});

test('a failed write is reported, queues nothing, and does not stop the thread', async (t) => {
  const { device, app, thread, other, requestId, stored } = await chatScene(t, server);
  device.full = true;
  await assert.rejects(thread.say('no room'), { code: 'storage_failed' });
  await other.say(requestId, 'still arrives');
  await eventually(() => thread.texts().includes('still arrives'));

  device.full = false;
  await thread.say('room again');
  await drained(app);
  assert.deepEqual(await stored(), ['still arrives', 'room again']);
});

test('the queue has a limit, and a message on its way cannot be discarded', async (t) => {
  const { device, app, thread } = await chatScene(t, server, { timing: { silence: 60_000 } });
  device.network.stall();
  const { clientId } = await thread.say('on its way');
  await eventually(() => app.unsent()[0].state === 'sending');
  assert.equal(await app.chat.outbox.discard(clientId), false);

  while (app.unsent().length < MAX_UNSENT) await thread.say('more');
  await assert.rejects(thread.say('one too many'), { code: 'outbox_full' });
});

test('a rate limit delays messages and fails none', async (t) => {
  const { app, thread, asker, snapshots, stored } = await chatScene(t, server);
  const { spend } = server.context.limits;
  let refusals = 0;
  t.mock.method(server.context.limits, 'spend', async (name, key) => {
    if (name === 'messagesByAccount' && key === asker.id && (refusals += 1) <= 2) {
      throw new Refusal('rate_limited', { retryAfterSeconds: 0 });
    }
    return spend(name, key);
  });
  await Promise.all([thread.say('first'), thread.say('second')]);
  await drained(app);
  assert.deepEqual(await stored(), ['first', 'second']);
  assert.ok(refusals > 2 && !statesShown(snapshots).has('failed'));
});

test('the device log follows a message through a tunnel, without its text or the token', async (t) => {
  const { device, app, thread, asker } = await chatScene(t, server);
  clearLog();
  device.setOnline(false);
  await thread.say('A word in private');
  device.setOnline(true);
  await drained(app);
  assert.match(readLog(), /connection offline.*outbox queued.*connection connected.*outbox sent/s);
  assert.deepEqual(
    ['in private', asker.token].filter((secret) => readLog().includes(secret)),
    [],
  );
});
