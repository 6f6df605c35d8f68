import dgram from 'node:dgram';
import { once } from 'node:events';
import { Attribute, decodeMessage } from '../../Embedded/Relay/stun.js';
import { createTurnClient, sendIndication } from './turnClient.js';

/** A device on the built-in relay, with what joining gave it. `onHeard` takes each packet's text. */
export async function relayDevice({ rtcConfiguration }, onHeard) {
  const [iceServer] = rtcConfiguration.iceServers;
  const [, port] = /:(\d+)\?/.exec(iceServer.urls[0]);
  const socket = dgram.createSocket('udp4');
  const send = (bytes) => socket.send(bytes, Number(port), '127.0.0.1');
  socket.on('message', (bytes) => {
    const data = decodeMessage(bytes).attributes.get(Attribute.data);
    if (data) onHeard(String(data));
    else socket.emit('answer', bytes);
  });
  const client = createTurnClient(iceServer, async (bytes) => {
    send(bytes);
    return (await once(socket, 'answer'))[0];
  });
  const { relayed } = await client.allocate();
  await client.permit(relayed);
  return {
    ...client,
    relayed,
    sendTo: (other, text) => send(sendIndication(other.relayed, text)),
    close: () => socket.close(),
  };
}
