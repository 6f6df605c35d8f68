import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { REQUEST_LIFETIME } from '#shared/limits.js';
import { DAY, SECOND } from '#shared/time.js';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import Notice from '../Models/Notice.js';
import SharerProfile from '../Models/SharerProfile.js';
import { dueCall, takeSeat } from './support/calls.js';
import { skipWithoutRedis, startRedis } from './support/externalServices.js';
import { assertRulesHold } from './support/invariants.js';
import { temporaryFolder } from './support/processes.js';
import { listed } from './support/safety.js';
import { startServerProcess } from './support/serverProcess.js';
import {
  acceptedThread,
  bookedCall,
  connect,
  createPerson,
  createSharer,
  eventually,
  openRequest,
  refused,
  slotIn,
  succeeds,
} from './support/suite.js';
import { startTestServer } from './support/testServer.js';

describe('two processes with MONGO_URI and REDIS_URL', { skip: skipWithoutRedis }, () => {
  let database, redis, server, second;

  before(async () => {
    [database, redis] = await Promise.all([
      startPrivateDatabase({ dataDir: temporaryFolder() }),
      startRedis(),
    ]);
    const shared = { MONGO_URI: database.uri, REDIS_URL: redis.url, TOKEN_SECRET: 's'.repeat(32) };
    server = await startTestServer({ settings: shared });
    second = await startServerProcess(server);
  });

  after(async () => {
    await second.kill();
    await server.stop();
    await Promise.all([redis.stop(), database.stop()]);
  });

  /** The asker is on the first process, and the sharer on the second. */
  async function apart({ asker, sharer, ...thread }) {
    // What two processes store in the same millisecond has no order.
    server.clock.advance(SECOND);
    await second.keepUp();
    const [here, there] = [await connect(server, asker), await connect(server, sharer, second.url)];
    return { ...thread, asker, sharer: second.as(sharer), here, there };
  }

  test('chat, a proposal and its booking cross between them', async () => {
    const { asker, sharer, requestId, here, there } = await apart(await acceptedThread(server));
    const sent = await Promise.all(
      ['Apples', 'Pears', 'Plums'].flatMap((body) =>
        [here, there].map((socket) => socket.say(requestId, body)),
      ),
    );
    for (const { message } of sent) {
      for (const socket of [here, there]) {
        assert.deepEqual(
          await socket.hears(EVENTS.messageNew, ({ id }) => id === message.id),
          message,
        );
      }
    }
    assert.equal(there.heard(EVENTS.messageNew).filter(({ body }) => body).length, sent.length);

    const { message } = await here.propose(requestId, slotIn(server, 2));
    const { id } = await succeeds(
      sharer.post(`/requests/${requestId}/proposals/${message.id}/confirm`),
    );
    assert.deepEqual(
      await here.hears(EVENTS.bookingUpdated),
      await succeeds(asker.get(`/bookings/${id}`)),
    );
    const notice = await here.hears(EVENTS.noticeNew, ({ kind }) => kind === 'booking_confirmed');
    assert.deepEqual(notice, (await listed(asker, '/notices'))[0]);

    await there.say(requestId, 'Cached on the second process');
    await succeeds(asker.put(`/blocks/${sharer.id}`));
    assert.equal((await there.say(requestId, 'Too late')).error.code, 'thread_closed');
  });

  test('a call’s signalling and counted seconds cross between them', async () => {
    const { asker, sharer, booking } = await apart(await dueCall(server));
    const mine = await takeSeat(server, asker, booking);
    const theirs = await takeSeat(server, sharer, booking, second.url);
    const [offer, answer] = ['offer', 'answer'].map((type) => ({ type, sdp: `v=0 ${type}` }));
    await mine.signal(offer);
    assert.deepEqual((await theirs.socket.hears(EVENTS.callSignal)).signal, offer);
    await theirs.signal(answer);
    assert.deepEqual((await mine.socket.hears(EVENTS.callSignal)).signal, answer);

    for (let seconds = 0; seconds <= 300; seconds += 10) {
      await Promise.all([mine.checkIn(), theirs.checkIn()]);
      server.clock.advance(10 * SECOND);
      await second.keepUp();
    }
    await theirs.leave();
    const ended = await mine.socket.hears(EVENTS.bookingUpdated, ({ endedAt }) => endedAt);
    assert.deepEqual([ended.status, ended.actualSeconds], ['completed', 300]);
    assert.equal((await listed(sharer, '/payouts')).length, 1);
  });

  test('signing out on one ends the token and its socket on the other', async () => {
    const person = await createPerson(server);
    const socket = await connect(server, person, second.url);
    await succeeds(person.delete('/auth/session'));
    await eventually(() => socket.disconnected);
    assert.equal(socket.heard(EVENTS.sessionEnded).length, 1);
    await refused(second.as(person).get('/me'), 401, 'unauthenticated');
  });

  test('search on one follows changes made on the other', async () => {
    const asker = await createPerson(server);
    const shows = (...prices) =>
      eventually(async () => {
        const cards = await listed(second.as(asker), '/sharers?schoolIds=tokyo-azabu');
        return String(cards.map(({ pricePer30 }) => pricePer30)) === String(prices);
      });
    await shows();
    const sharer = await createSharer(server, { schoolId: 'tokyo-azabu' });
    await shows(3000);
    await succeeds(sharer.patch('/profile', { pricePer30: 500 }));
    await shows(500);
    await succeeds(
      sharer.put(`/blocks/${(await openRequest(server, { asker, sharer })).asker.id}`),
    );
    await shows();
  });

  test('each deadline fires once, with both sweeping', async () => {
    const requests = await Promise.all(Array.from({ length: 5 }, () => openRequest(server)));
    const { booking, here } = await apart(await bookedCall(server));
    for (const by of [REQUEST_LIFETIME - DAY, DAY]) {
      server.clock.advance(by);
      await Promise.all([second.keepUp({ sweep: true }), server.sweep()]);
    }

    for (const { sharer } of requests) {
      assert.equal(await Notice.countDocuments({ userId: sharer.id, kind: 'request_expiring' }), 1);
      assert.equal(await Notice.countDocuments({ userId: sharer.id, kind: 'request_expired' }), 1);
      assert.equal((await SharerProfile.findById(sharer.id)).expiredCount, 1);
    }
    const missed = await here.hears(EVENTS.bookingUpdated, ({ status }) => status === 'no_show');
    assert.equal(missed.id, booking.id);
    await assertRulesHold(server.clock.now());
  });

  test('while Redis is away messages are stored, and on its return apps are sent to catch up', async () => {
    const thread = await acceptedThread(server);
    const { requestId, sharer, here, there } = await apart(thread);
    await redis.stop();
    assert.equal((await here.say(requestId, 'While away')).ok, true);
    const reasons = [here, there].map(
      (socket) => new Promise((resolve) => socket.on('disconnect', resolve)),
    );
    redis = await startRedis(redis.port);
    assert.deepEqual(await Promise.all(reasons), ['transport close', 'transport close']);

    const again = await apart(thread);
    assert.equal(
      (await listed(sharer, `/requests/${requestId}/messages`)).at(-1).body,
      'While away',
    );
    await again.here.say(requestId, 'Back again');
    await again.there.hears(EVENTS.messageNew, ({ body }) => body === 'Back again');
    assert.deepEqual(
      server.faults.filter((line) => !line.startsWith('Redis: ')),
      [],
    );
  });

  test('a process stops cleanly while Redis is away', async () => {
    const { requestId, there } = await apart(await acceptedThread(server));
    await redis.stop();
    assert.equal((await there.say(requestId, 'Never published')).ok, true);
    assert.equal(await second.stop(), 0);
  });
});
