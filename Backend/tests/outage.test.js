import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import { withClient } from '../Embedded/replicaSet.js';
import Request from '../Models/Request.js';
import { startFaultyProxy } from './support/faultyProxy.js';
import { temporaryFolder } from './support/processes.js';
import { dueCall } from './support/calls.js';
import {
  acceptedThread,
  connect,
  eventually,
  openRequest,
  refused,
  restClient,
  serverForTests,
  succeeds,
} from './support/suite.js';

const database = await startPrivateDatabase({ dataDir: temporaryFolder() });
const uri = new URL(database.uri);
const proxy = await startFaultyProxy(Number(uri.port));
uri.port = proxy.port;
const server = await serverForTests({ settings: { MONGO_URI: uri.href } });

after(async () => {
  await server.stop();
  proxy.cut();
  await database.stop();
});

test('with the database away the API answers 503, and it recovers by itself', async () => {
  const nobody = restClient(server.url);
  const { asker, sharer, requestId } = await acceptedThread(server);
  const [mine, theirs] = [await connect(server, asker), await connect(server, sharer)];
  await mine.say(requestId, 'Before');

  proxy.cut();
  const [sent] = await Promise.all([
    mine.say(requestId, 'During', { clientId: 'retried' }),
    refused(nobody.get('/health'), 503, 'unavailable'),
    refused(asker.get('/bookings'), 503, 'unavailable'),
    refused(asker.patch('/me', { nickname: 'Renamed' }), 503, 'unavailable'),
    refused(nobody.post('/auth/session', asker), 503, 'unavailable'),
  ]);
  assert.equal(sent.error.code, 'unavailable');
  await refused(asker.patch('/me', { nickname: 'Renamed' }), 503, 'unavailable');

  await proxy.mend();
  await eventually(async () => (await nobody.get('/health')).status === 200, 30_000);
  assert.equal((await succeeds(asker.get('/me'))).nickname, 'Test asker');
  assert.equal((await mine.say(requestId, 'During', { clientId: 'retried' })).message.seq, 4);
  await theirs.hears(EVENTS.messageNew, ({ body }) => body === 'During');
});

test('a query that is never answered holds up no sweep, search, cache or change stream', async () => {
  const { booking } = await dueCall(server);
  const { asker, sharer, requestId } = await openRequest(server);
  const socket = await connect(server, sharer);
  await succeeds(asker.get('/sharers'));
  await succeeds(sharer.patch('/profile', { intro: 'Changed' }));

  // Each of these stops at its next query, on a connection that stays open and silent.
  const trap = proxy.trap(uri.pathname.slice(1), { delivered: false });
  const lost = [server.context.search.ask('load'), server.context.hiddenFrom(sharer.id)];
  const givenUp = Promise.all(lost.map((read) => assert.rejects(read, { code: 'unavailable' })));
  await eventually(async () => (await asker.get('/me')).status === 503);
  assert.ok(trap.caught >= 5);
  proxy.disarm();

  // As another process would.
  await withClient(database.uri, async (client) => {
    const change = (name, _id, $set) => client.db().collection(name).updateOne({ _id }, { $set });
    await change('users', sharer.id, { sessionIds: [] });
    await change('bookings', booking.id, { status: 'live' });
    await change('requests', requestId, { expiresAt: new Date(server.clock.now()) });
  });
  await givenUp;
  await eventually(() => socket.disconnected);
  await eventually(() => server.context.liveCalls.get(booking.id));
  await eventually(() => Request.exists({ _id: requestId, status: 'expired' }));
  const { items } = await succeeds(asker.get('/sharers?limit=200'));
  assert.equal(items.find(({ id }) => id === sharer.id).introLine, 'Changed');
});
