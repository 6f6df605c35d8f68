import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import { startFaultyProxy } from './support/faultyProxy.js';
import { temporaryFolder } from './support/processes.js';
import {
  acceptedThread,
  connect,
  eventually,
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

test('with the database away the API answers 503, and it recovers by itself', async (t) => {
  t.after(async () => {
    await server.stop();
    proxy.cut();
    await database.stop();
  });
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
