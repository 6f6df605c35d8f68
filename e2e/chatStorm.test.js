import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import ChatMessage from '../Backend/Models/ChatMessage.js';
import { startServerProcess } from '../Backend/tests/support/serverProcess.js';
import {
  acceptedThread,
  bookedCall,
  connect,
  eventually,
  serverForTests,
  slotIn,
  succeeds,
} from '../Backend/tests/support/suite.js';
import { createDevice } from './support/device.js';

const SEED = 20270201;
const MESSAGES = 2000;
const SERVER_KILLS = [500, 1100, 1700];
/** People write on through a fault, and so far ahead of the server. */
const MAX_BACKLOG = 40;
/** How many texts follow a proposal that will be refused, before their sender looks. */
const WRITTEN_BEHIND = 12;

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

/** `written` is what its person means to arrive. They change their mind in `deciding()`. */
async function openSide(t, target, { person, requestId, secondTab }) {
  const side = { person, written: [], device: await createDevice(target), gaps: 0 };
  const tab = secondTab && side.device.launch(person);
  // With no socket of its own, it only races the first tab's sends.
  if (tab) tab.signOut();
  side.deciding = () => (tab || side.app).chat;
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

/** Each acts on a queued text, and resolves to whether it was in time. */
const CHANGES = {
  async takeBack(side, { clientId, body }) {
    if (!(await side.deciding().outbox.discard(clientId))) return false;
    side.written.splice(side.written.indexOf(body), 1);
    return true;
  },
  async edit(side, { requestId, clientId, body }) {
    const chat = side.deciding();
    if (!(await chat.outbox.pause([clientId]))) return false;
    const edited = { kind: 'text', body: `${body} again` };
    await chat.conversationOf(requestId).replace([clientId], [edited]);
    side.written[side.written.indexOf(body)] = edited.body;
    return true;
  },
};

/** Once a side's doomed proposal has failed: nothing after it has arrived, and the rest may go. */
async function giveWord(side) {
  const { clientId, requestId } = side.doomed;
  await eventually(() => side.app.unsent().some((item) => item.error), 60_000);
  const behind = [...side.writtenBehind];
  const { outbox } = side.deciding();
  assert.ok(await outbox.discard(clientId));
  await side.app.chat.outbox.flush();
  assert.equal(await ChatMessage.countDocuments({ requestId, body: { $in: behind } }), 0);
  await outbox.release(requestId);
  await side.app.chat.outbox.flush();
  side.doomed = null;
  return behind.length;
}

test('2,000 messages through every fault and change of mind arrive once and in order, and all agree', async (t) => {
  const { asker, sharer, requestId } = await acceptedThread(server);
  const taken = slotIn(server, 3);
  await bookedCall(server, { sharer, slotAt: taken });
  let running = await startServerProcess(server);
  t.after(() => running.kill());
  const target = { url: running.url, port: running.port, clock: server.clock };
  const sides = [
    await openSide(t, target, { person: asker, requestId, secondTab: true }),
    await openSide(t, target, { person: asker, requestId }),
    await openSide(t, target, { person: sharer, requestId }),
  ];

  const dice = fc.sample(fc.noBias(fc.nat(1e9)), { seed: SEED, numRuns: 5 * MESSAGES });
  const roll = (faces) => dice.pop() % faces;
  const names = Object.keys(FAULTS);
  const struck = new Set();
  const outcomes = new Set();
  let held = 0;
  let revived;
  for (let index = 0; index < MESSAGES; index += 1) {
    const side = sides[roll(3)];
    await eventually(() => side.app.unsent().length < MAX_BACKLOG, 60_000);
    if (roll(100) === 0 && !side.doomed) {
      side.doomed = await side.thread.send({ kind: 'proposal', slotAt: taken });
      side.writtenBehind = new Set();
    }
    await side.thread.say(textFor(index));
    side.written.push(textFor(index));
    if (side.doomed && side.writtenBehind.add(textFor(index)).size === WRITTEN_BEHIND) {
      held += await giveWord(side);
    }

    if (roll(20) === 0) {
      const [name, end] = [Object.keys(CHANGES)[roll(2)], -roll(2)];
      // The oldest is mostly on its way, and the newest mostly not.
      const item = !side.doomed && side.app.unsent().at(end);
      if (item?.kind === 'text') outcomes.add(`${name} ${await CHANGES[name](side, item)}`);
      await side.app.chat.outbox.flush();
    }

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
  for (const side of sides) if (side.doomed) held += await giveWord(side);
  assert.equal(struck.size, names.length);
  assert.equal(outcomes.size, 4, 'each change of mind was both in time and too late');
  assert.ok(held > WRITTEN_BEHIND);

  const lastSeq = sides.flatMap(({ written }) => written).length + 2;
  const settled = ({ app, thread }) =>
    app.unsent().length === 0 && thread.view().messages.at(-1)?.seq >= lastSeq;
  await eventually(() => sides.every(settled), 60_000);

  const stored = await ChatMessage.find({ requestId }).sort({ seq: 1 });
  assert.equal(stored.length, lastSeq);
  const outline = ({ id, seq, body }) => [id, seq, body];
  for (const { person, written, thread, gaps } of sides) {
    const fromHere = new Set(written);
    const own = stored.filter(({ senderId, body }) => senderId === person.id && fromHere.has(body));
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
