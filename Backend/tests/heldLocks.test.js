import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { EVENTS } from '#shared/events.js';
import { REQUEST_LIFETIME } from '#shared/limits.js';
import { MINUTE } from '#shared/time.js';
import ChatMessage from '../Models/ChatMessage.js';
import Request from '../Models/Request.js';
import { assertRulesHold } from './support/invariants.js';
import {
  acceptedThread,
  connect,
  eventually,
  openRequest,
  refused,
  serverForTests,
} from './support/suite.js';

const server = await serverForTests();
// As a database of one's own has it, so that the locks outlast the test.
await mongoose.connection.db
  .admin()
  .command({ setParameter: 1, transactionLifetimeLimitSeconds: 60 });

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

async function talker() {
  const { asker, sharer, requestId } = await acceptedThread(server);
  const [mine, theirs] = [await connect(server, asker), await connect(server, sharer)];
  // Once the thread is cached, a message goes straight to the insert.
  await mine.say(requestId, 'First');
  const say = (clientId) => mine.say(requestId, clientId, { clientId });
  return { asker, requestId, say, theirs };
}

/** What a server that is killed in mid-transaction leaves: each thread and its next number, locked. */
async function abandonTransaction(threads) {
  const session = await mongoose.startSession();
  session.startTransaction();
  for (const { requestId } of threads) {
    await Request.updateOne({ _id: requestId }, { settledSeq: 99 }, { session });
    await ChatMessage.collection.insertOne({ requestId, seq: 4, clientId: requestId }, { session });
  }
  return () => session.endSession();
}

test('a killed server’s locks hold up only their own threads, and those not for long', async (t) => {
  const overdue = [await openRequest(server)];
  server.clock.advance(1);
  overdue.push(await openRequest(server));
  await server.travel({ by: REQUEST_LIFETIME - MINUTE });
  const [locked, free] = [await times(3, talker), await times(3, talker)];
  const release = await abandonTransaction([...locked, overdue[0]]);
  t.after(release);
  server.clock.advance(MINUTE);

  // Two fill both lanes, and the third shares its group with the free threads.
  const waiting = locked.map(({ say }) => say('held'));
  const passing = Promise.all(free.map(({ say }) => say('passing')));
  const read = locked[0].asker.post(`/requests/${locked[0].requestId}/read`, { seq: 3 });
  const first = await Promise.race([passing, ...waiting]);
  assert.deepEqual(
    first.map?.(({ message }) => message.seq),
    [4, 4, 4],
  );
  for (const { theirs } of free) await theirs.hears(EVENTS.messageNew, ({ seq }) => seq === 4);

  for (const { error } of await Promise.all(waiting)) assert.equal(error.code, 'unavailable');
  await refused(read, 503, 'unavailable');
  const expired = ({ requestId }) => Request.exists({ _id: requestId, status: 'expired' });
  await eventually(() => expired(overdue[1]));

  await release();
  for (const { say } of locked) assert.equal((await say('held')).message.seq, 4);
  await eventually(() => expired(overdue[0]));
  await assertRulesHold(server.clock.now());
  assert.deepEqual(server.faults, []);
});
