// Faults that other chat apps have shipped, against the real outbox, socket and database.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#shared/time.js';
import {
  createPerson,
  eventually,
  serverForTests,
  succeeds,
} from '../Backend/tests/support/suite.js';
import { chatScene, drained, statesShown } from './support/chatScene.js';
import { createDevice } from './support/device.js';

const server = await serverForTests();

/** Only the test then ends a dead connection. */
const NO_WATCHDOG = { silence: 60_000, answer: 60_000 };

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

test('a lost acknowledgement neither fails the message nor duplicates it', async (t) => {
  const { device, app, thread, snapshots, other, stored } = await chatScene(t, server, {
    timing: NO_WATCHDOG,
  });
  thread.close();
  const shown = app.chat.outbox.store.subscribe(({ items }) => snapshots.push({ pending: items }));
  t.after(shown);
  device.network.loseReplies();
  await thread.say('See you on Friday');
  await other.hears('message.new');
  assert.equal(app.unsent()[0].state, 'sending');

  device.network.cut();
  await drained(app);
  assert.deepEqual(await stored(), ['See you on Friday']);
  assert.deepEqual(thread.texts(), ['See you on Friday']);
  assert.deepEqual([...statesShown(snapshots)].sort(), ['queued', 'sending']);
});

test('a message sent between catch-up and resubscribing appears', async (t) => {
  let duringFetch = null;
  const { device, app, thread, other, requestId } = await chatScene(t, server, {
    afterFetch: () => duringFetch?.(),
  });
  device.setOnline(false);
  await other.say(requestId, 'while away');

  // This fetch is answered before the second message, which is sent before the socket is back.
  const fetched = deferred();
  const release = deferred();
  duringFetch = () => {
    duringFetch = null;
    fetched.resolve();
    return release.promise;
  };
  device.online = true;
  thread.retry();
  await fetched.promise;
  await other.say(requestId, 'in between');
  await new Promise((resolve) => {
    app.connection.onConnected(resolve);
    app.connection.wake();
  });
  release.resolve();

  await eventually(() => thread.texts().length === 2);
  assert.deepEqual(thread.texts(), ['while away', 'in between']);
});

test('a socket that is open but dead is replaced, and the queue moves without a relaunch', async (t) => {
  const { device, app, thread, stored } = await chatScene(t, server, {
    timing: { heartbeat: 60_000, answer: 60_000, silence: 2000 },
  });
  // The connection's first heartbeat is then answered too, and only the slow send can raise a doubt.
  await app.connection.ask('heartbeat');
  const statuses = [];
  app.connection.status.subscribe(({ status }) => statuses.push(status));
  device.network.stall();
  await thread.say('first');
  await thread.say('second');
  await drained(app);
  assert.deepEqual(await stored(), ['first', 'second']);
  assert.deepEqual(statuses.slice(0, 2), ['reconnecting', 'connected']);
});

test("one account's cache, queue and late reply never reach the next account", async (t) => {
  const { device, app, thread, other, requestId, stored } = await chatScene(t, server);
  await other.say(requestId, 'for the first account');
  await eventually(() => thread.texts().length === 1);
  device.network.stall();
  await thread.say('still queued');
  const late = app.connection.ask('heartbeat');
  app.signOut();
  await assert.rejects(late, { code: 'cancelled' });

  const next = device.launch(await createPerson(server));
  const sameThread = next.open(requestId);
  await eventually(() => next.connection.isConnected() && sameThread.view().status === 'error');
  await next.chat.outbox.flush();
  assert.deepEqual([sameThread.view().messages, next.unsent()], [[], []]);
  assert.deepEqual(await stored(), ['for the first account']);
  assert.equal(app.connection.isConnected(), false);
});

test('a send that timed out and is delivered after all is shown once, as sent', async (t) => {
  const { device, app, thread, snapshots, stored } = await chatScene(t, server, {
    timing: { answer: 1000, silence: 60_000, firstRetry: 60_000, longestRetry: 60_000 },
  });
  const deliverLate = device.network.stall();
  await thread.say('slow');
  await eventually(() => app.unsent()[0].state === 'sending');
  await eventually(() => app.unsent()[0].state === 'queued');
  deliverLate();
  await eventually(async () => (await stored()).length === 1);

  // REST alone tells of it: the socket is still dead, and the retry is a minute away.
  await thread.retry();
  assert.deepEqual([thread.texts(), thread.view().pending, app.unsent()], [['slow'], [], []]);
  assert.ok(!statesShown(snapshots).has('failed'));
  assert.deepEqual(await stored(), ['slow']);
});

for (const [moment, fault] of [
  ['before the server has it', 'stall'],
  ['after the server has it', 'loseReplies'],
]) {
  test(`killing the app in mid-send, ${moment}, loses nothing`, async (t) => {
    const scene = await chatScene(t, server, { timing: NO_WATCHDOG });
    const { device, app, thread, asker, stored } = scene;
    device.network[fault]();
    await thread.say('first');
    await thread.say('second');
    await eventually(() => app.unsent()[0].state === 'sending');
    if (fault === 'loseReplies') await scene.other.hears('message.new');
    app.kill();

    // Its thread is never opened.
    const relaunched = device.launch(asker);
    await eventually(async () => (await stored()).length >= 2);
    await drained(relaunched);
    assert.deepEqual(await stored(), ['first', 'second']);
  });
}

test('two tabs of one account keep each other’s queue, and agree on the order', async (t) => {
  const { device, app, thread, asker, requestId, stored } = await chatScene(t, server);
  const secondTab = device.launch(asker);
  const tabs = [thread, secondTab.open(requestId)];
  device.setOnline(false);
  const written = ['one', 'two', 'three', 'four', 'five', 'six'];
  // Not even a clock that keeps being set back may decide the order.
  let time = Date.now();
  const clock = t.mock.method(Date, 'now', () => (time -= 1));
  for (const [index, text] of written.entries()) await tabs[index % 2].say(text);
  clock.mock.restore();
  const dropped = await tabs[0].say('dropped in the other tab');
  await secondTab.chat.outbox.flush();
  await secondTab.chat.outbox.discard(dropped.clientId);

  device.setOnline(true);
  await Promise.all([drained(app), drained(secondTab)]);
  assert.deepEqual(await stored(), written);
  for (const tab of tabs) await eventually(() => tab.texts().join() === written.join());
});

test('two devices of one account each keep their order, and end with the same thread', async (t) => {
  const { app, thread, asker, requestId, stored } = await chatScene(t, server);
  const tablet = await createDevice(server);
  t.after(tablet.stop);
  const onTablet = tablet.launch(asker);
  const tabletThread = onTablet.open(requestId);
  const letters = [...'abcde'];
  await Promise.all(
    letters.flatMap((letter) => [
      thread.say(`phone ${letter}`),
      tabletThread.say(`tablet ${letter}`),
    ]),
  );
  await Promise.all([drained(app), drained(onTablet)]);

  const all = await stored();
  for (const name of ['phone', 'tablet']) {
    const own = all.filter((text) => text.startsWith(name));
    assert.deepEqual(
      own,
      letters.map((letter) => `${name} ${letter}`),
    );
  }
  for (const one of [thread, tabletThread])
    await eventually(() => one.texts().join() === all.join());
});

test('messages that are queued when the token expires are sent after the next sign-in', async (t) => {
  const { device, app, thread, snapshots, asker, stored } = await chatScene(t, server);
  device.setOnline(false);
  await thread.say('first');
  await thread.say('second');
  // The thread stays open for months only while a call is to come, so the token alone is aged.
  server.clock.advance(-181 * DAY);
  const signIn = () =>
    succeeds(asker.post('/auth/session', { email: asker.email, password: asker.password }));
  app.token = (await signIn()).token;
  server.clock.advance(181 * DAY);

  device.setOnline(true);
  await eventually(() => app.expired);
  assert.deepEqual([await stored(), [...statesShown(snapshots)]], [[], ['queued']]);

  device.launch({ ...asker, token: (await signIn()).token });
  await eventually(async () => (await stored()).length >= 2);
  assert.deepEqual(await stored(), ['first', 'second']);
});
