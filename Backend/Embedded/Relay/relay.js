import dgram from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { explainListenError } from '../../utils/startup/ports.js';
import { createSwitchboard } from './switchboard.js';

const SWEEP_MS = 60_000;

async function bindSocket({ host, port }) {
  let socket;
  try {
    const { address, family } = await lookup(host);
    socket = dgram.createSocket(`udp${family}`);
    const listening = once(socket, 'listening');
    socket.bind(port, address);
    await listening;
    return socket;
  } catch (error) {
    socket?.close();
    throw explainListenError(error, { host, port, protocol: 'UDP port' });
  }
}

/** Starts the built-in voice relay on one UDP port (0 for any). Resolves to `{ port, stop() }`. */
export async function startRelay({ host, port, secret, clock, isLive }) {
  const socket = await bindSocket({ host, port });
  // A packet that cannot be sent is a packet lost, which calls take in their stride.
  const send = (bytes, client) => socket.send(bytes, client.port, client.address, () => {});
  const switchboard = createSwitchboard({ secret, clock, isLive, send });

  socket.on('error', (error) => console.error(`Voice relay: ${error.message}`));
  socket.on('message', (bytes, client) => {
    // UDP allows a sender to have port 0, and answering it would throw.
    if (client.port !== 0) switchboard.receive(bytes, client);
  });
  const sweeper = setInterval(switchboard.sweep, SWEEP_MS).unref();

  return {
    port: socket.address().port,
    async stop() {
      clearInterval(sweeper);
      await once(socket.close(), 'close');
    },
  };
}
