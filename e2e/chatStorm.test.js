import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import ChatMessage from '../Backend/Models/ChatMessage.js';
import { startServerProcess } from '../Backend/tests/support/serverProcess.js';
import {
  acceptedThread,
  connect,
  eventually,
  serverForTests,
  succeeds,
} from '../Backend/tests/support/suite.js';
import { createDevice } from './support/device.js';

const SEED = 20270201;
const MESSAGES = 2000;
const SERVER_KILLS = [500, 1100, 1700];
/** People write on through a fault, and so far ahead of the server. */
const MAX_BACKLOG = 40;

const server = await serverForTests({ settings: { RATE_LIMIT_SCALE: 100 } });

const FAULTS = {
  droppedConnection: ({ device }) => device.network.cut(),
  droppedAcknowledgements: ({ device }) => device.network.loseReplies(),
  lateDelivery: ({ device }) => void sleep(300).then(device.network.stall()),
  tunnel({ device }) {
    device.setOnline(false);
    sleep(50).then(() => device.setOnline(true));
  },
  restart(side) {
    side.app.kill();
    side.launch();
  },
};

// Letters, because a run of numbered messages reads as a phone number.
const textFor = (index) => `line ${[...String(index)].map((d) => 'BCDFGHJKLM'[d]).join('')}`;

async function openSide(t, target, person, requestId) {
  const side = { person, written: [], device: await createDevice(target), gaps: 0 };
  t.after(side.device.stop);
  side.launch = () => {
    side.app = side.device.launch(person);
    side.thread = side.app.open(requestId, ({ messages }) => {
      if (messages.at(-1)?.seq - messages[0]?.seq + 1 > messages.length) side.gaps += 1;
    });
  };
  side.launch();
  return side;
}

test('2,000 messages through every fault arrive once and in order, and both sides agree', async (t) => {
  const { asker, sharer, requestId } = await acceptedThread(server);
  let running = await startServerProcess(server);
  t.after(() => running.kill());
  const target = { url: running.url, port: running.port, clock: server.clock };
  const sides = [
    await openSide(t, target, asker, requestId),
    await openSide(t, target, sharer, requestId),
  ];

  const dice = fc.sample(fc.noBias(fc.nat(1e9)), { seed: SEED, numRuns: 3 * MESSAGES });
  const roll = (faces) => dice.pop() % faces;
  const names = Object.keys(FAULTS);
  const struck = new Set();
  let revived;
  for (let index = 0; index < MESSAGES; index += 1) {
    const side = sides[roll(2)];
    await eventually(() => side.app.unsent().length < MAX_BACKLOG, 60_000);
    await side.thread.say(textFor(index));
    side.written.push(textFor(index));

    if (roll(45) === 0) {
      const name = names[roll(names.length)];
      struck.add(name);
      FAULTS[name](side);
    }
    if (SERVER_KILLS.includes(index)) {
      await revived;
      await running.kill();
      revived = startServerProcess(server, { PORT: target.port }).then((next) => (running = next));
    }
  }
  await revived;
  assert.equal(struck.size, names.length);

  const lastSeq = MESSAGES + 2;
  const settled = ({ app, thread }) =>
    app.unsent().length === 0 && thread.view().messages.at(-1)?.seq >= lastSeq;
  await eventually(() => sides.every(settled), 60_000);

  const stored = await ChatMessage.find({ requestId }).sort({ seq: 1 });
  assert.equal(stored.length, lastSeq);
  const outline = ({ id, seq, body }) => [id, seq, body];
  for (const { person, written, thread, gaps } of sides) {
    const own = stored.slice(2).filter(({ senderId }) => senderId === person.id);
    assert.deepEqual(
      own.map(({ body }) => body),
      written,
    );
    while (thread.view().hasEarlier) await thread.history.loadEarlier();
    assert.deepEqual(thread.view().messages.map(outline), stored.map(outline));
    assert.equal(gaps, 0);
  }
});

test('a process that has a thread cached refuses the very next message after a block elsewhere', async (t) => {
  const { asker, sharer, requestId } = await acceptedThread(server);
  const elsewhere = await startServerProcess(server);
  t.after(elsewhere.kill);
  const socket = await connect(server, asker, elsewhere.url);
  assert.ok((await socket.say(requestId, 'Before')).ok);
  await succeeds(sharer.put(`/blocks/${asker.id}`));
  assert.equal((await socket.say(requestId, 'After')).error.code, 'thread_closed');
});
