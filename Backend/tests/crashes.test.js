import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import mongoose from 'mongoose';
import Booking from '../Models/Booking.js';
import ChatMessage from '../Models/ChatMessage.js';
import Child from '../Models/Child.js';
import Payout from '../Models/Payout.js';
import Proof from '../Models/Proof.js';
import User from '../Models/User.js';
import { dueCall, checkInFor, takeSeat } from './support/calls.js';
import { startFaultyProxy } from './support/faultyProxy.js';
import { assertRulesHold } from './support/invariants.js';
import { childAwaitingVerification } from './support/proofs.js';
import { said } from './support/safety.js';
import { startServerProcess } from './support/serverProcess.js';
import { dumpDatabase } from './support/snapshots.js';
import {
  acceptedThread,
  bookedCall,
  connect,
  eventually,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

// Each kill comes at the worst moment: with every write sent and the commit not yet arrived, or
// with the first commit stored and not yet answered.

const server = await serverForTests();
const uri = new URL(server.database.uri);
const proxy = await startFaultyProxy(Number(uri.port));
uri.port = proxy.port;
const startVictim = () => startServerProcess(server, { MONGO_URI: uri.href });
let victim = await startVictim();
after(async () => {
  await victim.kill();
  proxy.cut();
});

async function completing() {
  const { asker, sharer, booking } = await dueCall(server);
  const seats = [await takeSeat(server, asker, booking), await takeSeat(server, sharer, booking)];
  await checkInFor(server, seats, 300);
  return {
    act: (via) => via(asker).post(`/bookings/${booking.id}/leave`, { seatId: seats[0].seatId }),
    parts: async () => [
      (await Booking.findById(booking.id)).status === 'completed',
      (await Payout.countDocuments({ bookingId: booking.id })) === 1,
    ],
  };
}

async function confirming() {
  const { asker, sharer, requestId } = await acceptedThread(server);
  const { message } = await (await connect(server, asker)).propose(requestId, slotIn(server, 3));
  return {
    act: (via) => via(sharer).post(`/requests/${requestId}/proposals/${message.id}/confirm`),
    parts: async () => [
      (await Booking.countDocuments({ requestId })) === 1,
      (await ChatMessage.countDocuments({ requestId, kind: 'confirm' })) === 1,
    ],
  };
}

async function deleting() {
  const { sharer, requestId, booking } = await bookedCall(server);
  const { child } = await childAwaitingVerification(server, { sharer });
  const message = await said(server, sharer, requestId, 'To be erased');
  return {
    act: (via) => via(sharer).delete('/me'),
    parts: async () => [
      !(await User.findById(sharer.id)).email,
      (await Booking.findById(booking.id)).status === 'cancelled',
      (await ChatMessage.findById(message.id)).body === '',
      !(await Child.exists({ sharerId: sharer.id })),
      !(await Proof.exists({ _id: child.proofImageRef })),
    ],
  };
}

/** Starts the three actions on the victim, and stops each at its commit. */
async function stopAtCommit({ delivered }) {
  const actions = [await completing(), await confirming(), await deleting()];
  await victim.keepUp();
  const before = await dumpDatabase();
  const trap = proxy.trap('commitTransaction', { delivered });
  const answers = Promise.allSettled(actions.map(({ act }) => act(victim.as)));
  await eventually(() => trap.caught === actions.length);
  proxy.disarm();
  return { actions, before, answers };
}

async function assertAllDone(actions) {
  for (const { parts } of actions) assert.ok(!(await parts()).includes(false), `${await parts()}`);
  await assertRulesHold(server.clock.now());
}

const setLifetime = (seconds) =>
  mongoose.connection.db
    .admin()
    .command({ setParameter: 1, transactionLifetimeLimitSeconds: seconds });

test('a server killed before its commits has done nothing, and a retry does it all', async () => {
  // The retry waits for the dead server's locks, which the private database lets go after 15 s.
  assert.equal((await setLifetime(3)).was, 15);
  const { actions, before } = await stopAtCommit({ delivered: false });
  await victim.kill();
  const next = startVictim();
  assert.deepEqual(await dumpDatabase(), before);

  await Promise.all(actions.map(({ act }) => succeeds(act((person) => person))));
  await assertAllDone(actions);
  await setLifetime(15);
  victim = await next;
});

for (const delivered of [false, true]) {
  const moment = delivered ? 'after' : 'before';
  test(`with the database killed just ${moment} the commits, each is done whole and once`, async () => {
    const { actions, answers } = await stopAtCommit({ delivered });
    process.kill(server.database.pid, 'SIGKILL');
    const statuses = (await answers).map(({ value }) => value.status);
    await eventually(async () => (await fetch(`${server.url}/health`)).ok, 60_000);
    await assertRulesHold(server.clock.now());

    for (const [index, { act, parts }] of actions.entries()) {
      if (statuses[index] < 300) continue;
      assert.equal(statuses[index], 503);
      assert.deepEqual([...new Set(await parts())], [delivered]);
      if (!delivered) await eventually(async () => (await act(victim.as)).status < 300);
    }
    await assertAllDone(actions);
  });
}

test('a server killed just after its commits has done it all', async () => {
  const { actions } = await stopAtCommit({ delivered: true });
  await victim.kill();
  await assertAllDone(actions);
});
