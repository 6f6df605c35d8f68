import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ALLOCATIONS_PER_CALLER } from '../Embedded/Relay/allocations.js';
import { encodeChannelData } from '../Embedded/Relay/stun.js';
import { MAX_BYTES_PER_SECOND } from '../Embedded/Relay/switchboard.js';
import { createRig, MINUTE } from './support/switchboardRig.js';

async function callUnderWay() {
  const rig = createRig();
  const asker = await rig.caller('room-1', 'asker');
  const sharer = await rig.caller('room-1', 'sharer');
  return { rig, asker, sharer };
}

test('the two parties of a room hear each other, by indication and by channel', async () => {
  const { asker, sharer } = await callUnderWay();
  asker.say(sharer, 'hello');
  assert.deepEqual(sharer.heard(), ['hello']);

  assert.equal(await asker.bind(0x4001, sharer.relayed), null);
  assert.equal(await sharer.bind(0x4002, asker.relayed), null);
  sharer.transmit(encodeChannelData(0x4002, Buffer.from('hi')));
  assert.deepEqual(asker.heard(), ['hi']);
});

test('nothing passes to another room, or between two devices of one person', async () => {
  const { rig, asker, sharer } = await callUnderWay();
  const stranger = await rig.caller('room-2', 'stranger');
  const secondDevice = await rig.caller('room-1', 'asker');
  await stranger.bind(0x4000, sharer.relayed);

  stranger.say(sharer, 'in');
  stranger.transmit(encodeChannelData(0x4000, Buffer.from('in')));
  sharer.say(stranger, 'out');
  asker.say(secondDevice, 'self');
  assert.deepEqual([sharer.heard(), stranger.heard(), secondDevice.heard()], [[], [], []]);
});

test("no address but the relay's own can be a peer", async () => {
  const { asker, sharer } = await callUnderWay();
  for (const address of ['127.0.0.1', '::1']) {
    const peer = { address, port: sharer.relayed.port };
    assert.equal(await asker.permit(peer), 403);
    assert.equal(await asker.bind(0x4000, peer), 403);
    asker.say({ relayed: peer }, 'astray');
  }
  assert.deepEqual(sharer.heard(), []);
});

test('forged and lapsed credentials get no allocation', async () => {
  const rig = createRig();
  const forged = rig.device({ room: 'room', userId: 'a', secret: 'another secret' });
  assert.deepEqual(await forged.allocate(), { refusal: 401 });

  const late = rig.device({ room: 'room', userId: 'a', minutes: 10 });
  rig.wait(10 * MINUTE);
  assert.deepEqual(await late.allocate(), { refusal: 401 });
});

test('a repeated request gets the same allocation, and nobody else can take it over', async () => {
  const rig = createRig();
  const owner = rig.device({ room: 'room', userId: 'a' });
  const id = Buffer.alloc(12, 7);
  const first = await owner.allocate(id);
  assert.deepEqual(await owner.allocate(id), { relayed: first.relayed });
  assert.deepEqual(await owner.allocate(), { refusal: 437 });

  const intruder = rig.device({ room: 'other', userId: 'b', port: owner.port });
  await intruder.challenge();
  assert.equal(await intruder.refresh(0), 441);
  assert.equal(await owner.refresh(0), null);
  assert.equal(await owner.refresh(), 437);
});

test('a permission lapses in 5 minutes and an allocation in 10', async () => {
  const { rig, asker, sharer } = await callUnderWay();
  rig.wait(5 * MINUTE);
  await asker.permit(sharer.relayed);
  asker.say(sharer, 'unheard');
  assert.deepEqual(sharer.heard(), []);

  await asker.refresh();
  rig.wait(5 * MINUTE);
  assert.deepEqual([await asker.refresh(), await sharer.refresh()], [null, 437]);
});

test('renewal outlasts the nonce and the credentials, but only by an hour', async () => {
  const { rig, asker } = await callUnderWay();
  const outcomes = new Map();
  for (let minute = 5; minute <= 105; minute += 5) {
    rig.wait(5 * MINUTE);
    const outcome = await asker.refresh();
    if (outcome) outcomes.set(minute, outcome);
    if (outcome === 438) await asker.challenge().then(() => asker.refresh());
  }
  assert.deepEqual(Object.fromEntries(outcomes), { 60: 438, 105: 437 });
});

test('a jump in the time of day does not drop a call', async () => {
  const { rig, asker, sharer } = await callUnderWay();
  rig.time.now += 25 * MINUTE;
  rig.switchboard.sweep();
  asker.say(sharer, 'still here');
  assert.deepEqual(sharer.heard(), ['still here']);
});

test("past a caller's quota, their quietest allocation gives way", async () => {
  const { rig, asker, sharer } = await callUnderWay();
  const lost = [];
  while (lost.length < MAX_ALLOCATIONS_PER_CALLER) {
    rig.wait(1000);
    asker.say(sharer, 'talking');
    lost.push(await rig.caller('room-1', 'asker'));
  }
  const outcomes = await Promise.all([asker, lost[0], lost[1]].map((each) => each.refresh()));
  assert.deepEqual(outcomes, [null, 437, null]);
});

test('a flood is cut to the rate limit, and the next second starts afresh', async () => {
  const { rig, asker, sharer } = await callUnderWay();
  for (let count = 0; count < 500; count++) asker.say(sharer, 'x'.repeat(1000));
  const bytes = sharer.heard().join('').length;
  assert.ok(bytes <= MAX_BYTES_PER_SECOND && bytes > MAX_BYTES_PER_SECOND * 0.9, `${bytes} bytes`);

  rig.wait(1000);
  asker.say(sharer, 'again');
  assert.deepEqual(sharer.heard(), ['again']);
});
