import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { test } from 'node:test';
import fc from 'fast-check';
import { startRelay } from '../Embedded/Relay/relay.js';
import * as stun from '../Embedded/Relay/stun.js';
import { relayCredentials } from '../utils/network/relayCredentials.js';
import { skipWithoutCoturn, startCoturn } from './support/externalServices.js';
import { createRig } from './support/switchboardRig.js';
import { createTurnClient, peerAttribute, sendIndication } from './support/turnClient.js';

const bytes = (constraints) => fc.uint8Array(constraints).map((array) => Buffer.from(array));
const oneOf = (table) => fc.constantFrom(...Object.values(table));

test('no datagram throws, enters a room or disturbs its call', async () => {
  const rig = createRig();
  const asker = await rig.caller('room-1', 'asker');
  const sharer = await rig.caller('room-1', 'sharer');
  const stranger = await rig.caller('room-2', 'stranger');

  const attributes = fc.array(
    fc.oneof(
      fc.tuple(oneOf(stun.Attribute), bytes({ maxLength: 24 })),
      fc.constantFrom(
        peerAttribute(sharer.relayed),
        [stun.Attribute.channel, Buffer.of(0x40, 0, 0, 0)],
        [stun.Attribute.transport, Buffer.of(17, 0, 0, 0)],
      ),
    ),
    { maxLength: 5 },
  );
  const id = bytes({ minLength: 12, maxLength: 12 });
  const message = fc.record({ method: oneOf(stun.Method), kind: oneOf(stun.Kind), id, attributes });
  const wellFormed = fc.oneof(
    message.map(stun.encodeMessage),
    message.map((parts) => stranger.sign(parts.method, parts.attributes, parts.id)),
    bytes().map((data) => stun.encodeChannelData(0x4000, data)),
    bytes().map((data) => sendIndication(sharer.relayed, data)),
  );
  const damaged = fc.tuple(wellFormed, fc.nat(), fc.nat(255)).map(([whole, at, value]) => {
    const copy = Buffer.from(whole);
    copy[at % copy.length] = value;
    return copy;
  });
  const cut = fc.tuple(wellFormed, fc.nat(80)).map(([whole, length]) => whole.subarray(0, length));
  const datagram = fc.oneof(wellFormed, damaged, cut, bytes({ maxLength: 2200, size: 'max' }));

  fc.assert(
    fc.property(datagram, (anything) => {
      rig.wait(20);
      stranger.transmit(anything);
      asker.say(sharer, 'audio');
      assert.deepEqual([asker.heard(), sharer.heard(), stranger.heard()], [[], ['audio'], []]);
    }),
    { seed: 20270106, numRuns: 5000 },
  );
});

test('addresses are masked as in the examples of RFC 5769', () => {
  const id = Buffer.from('b7e7a701bc34d686fa87dfae', 'hex');
  const masked = (address) => stun.encodeAddress({ address, port: 32853 }, id).toString('hex');
  assert.equal(masked('192.0.2.1'), '0001a147e112a643');
  assert.equal(masked('::ffff:192.0.2.1'), '0001a147e112a643');
  assert.equal(
    masked('2001:db8:1234:5678:11:2233:4455:6677'),
    '0002a1470113a9faa5d3f179bc25f4b5bed2b9d9',
  );
  assert.equal(masked('fe80::1%eth0'), masked('fe80:0:0:0:0:0:0:1'));
});

async function assertRelays(t, { port, secret }) {
  async function join(userId, expiresAt = Date.now() + 60_000) {
    const socket = dgram.createSocket('udp4');
    t.after(() => socket.close());
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    const transmit = (datagram) => socket.send(datagram, port, '127.0.0.1');
    const next = async () => (await once(socket, 'message'))[0];
    const credentials = relayCredentials({ secret, room: 'room:1', userId, expiresAt });
    const client = createTurnClient(credentials, (datagram) => {
      transmit(datagram);
      return next();
    });
    return { ...client, ...(await client.allocate()), transmit, next };
  }

  const [asker, sharer] = [await join('asker'), await join('sharer')];
  assert.equal(await asker.permit(sharer.relayed), null);
  assert.equal(await sharer.bind(0x4000, asker.relayed), null);
  asker.transmit(sendIndication(sharer.relayed, 'hello'));
  assert.equal(String(stun.decodeChannelData(await sharer.next()).data), 'hello');

  assert.equal(await asker.permit({ address: '127.0.0.2', port: sharer.relayed.port }), 403);
  assert.equal((await join('late', Date.now() - 60_000)).refusal, 401);
}

test('the built-in relay carries a packet over UDP', { timeout: 30_000 }, async (t) => {
  const secret = 'the-secret-of-this-test';
  const relay = await startRelay({
    host: '127.0.0.1',
    port: 0,
    secret,
    clock: Date,
  });
  t.after(relay.stop);
  await relay.passOnly([encodeURIComponent('room:1')]);
  await assertRelays(t, { port: relay.port, secret });
  await assert.rejects(
    startRelay({ host: '127.0.0.1', port: relay.port, secret, clock: Date }),
    /UDP port \d+ is in use/,
  );
});

test(
  'coturn, set up as documented, takes the same credentials',
  { skip: skipWithoutCoturn, timeout: 30_000 },
  async (t) => {
    const coturn = await startCoturn();
    t.after(coturn.stop);
    await assertRelays(t, coturn);
  },
);
