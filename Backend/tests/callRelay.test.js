import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { once } from 'node:events';
import test from 'node:test';
import { Attribute, decodeMessage } from '../Embedded/Relay/stun.js';
import { readLiveCalls } from '../Services/Calls/pings.js';
import { severThreads } from '../Services/Requests/severThreads.js';
import { atomically } from '../utils/database/transactions.js';
import { dueCall, takeSeat } from './support/calls.js';
import { serverForTests } from './support/suite.js';
import { createTurnClient, sendIndication } from './support/turnClient.js';

const server = await serverForTests();

/** A device on the built-in relay, with the credentials that joining gave it. */
async function onRelay(t, { rtcConfiguration }) {
  const socket = dgram.createSocket('udp4');
  t.after(() => socket.close());
  const send = (bytes) => socket.send(bytes, server.context.config.relayPort, '127.0.0.1');
  const heard = [];
  const answers = new EventTarget();
  socket.on('message', (bytes) => {
    const data = decodeMessage(bytes).attributes.get(Attribute.data);
    if (data) heard.push(String(data));
    else answers.dispatchEvent(Object.assign(new Event('answer'), { bytes }));
  });
  const client = createTurnClient(rtcConfiguration.iceServers[0], async (bytes) => {
    send(bytes);
    return (await once(answers, 'answer'))[0].bytes;
  });
  const { relayed } = await client.allocate();
  await client.permit(relayed);
  return { ...client, relayed, send, heard };
}

async function say(from, to, text) {
  from.send(sendIndication(to.relayed, text));
  // The relay works in order, so once both are answered the packet has arrived or never will.
  await from.refresh();
  await to.refresh();
}

test('the built-in relay stops passing a room’s packets when its booking ends', async (t) => {
  const { asker, sharer, booking } = await dueCall(server);
  const seats = [await takeSeat(server, asker, booking), await takeSeat(server, sharer, booking)];
  const devices = () => Promise.all(seats.map((seat) => onRelay(t, seat)));
  const [one, two] = await devices();
  await readLiveCalls(server.context);
  await say(one, two, 'while live');

  await atomically(() => severThreads(server.context, sharer.id, asker.id));
  await readLiveCalls(server.context);
  await say(one, two, 'after a block');
  assert.deepEqual(two.heard, ['while live']);

  const [three, four] = await devices();
  await say(three, four, 'with credentials that have not lapsed');
  assert.deepEqual(four.heard, []);
});
