import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { StartupError } from './StartupError.js';

/** Listens and lets go at once. Resolves to the error that listening gave, or to null. */
async function listenError(port, host) {
  const probe = net.createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    return error;
  }
  await once(probe.close(), 'close');
  return null;
}

/** A free loopback port below the range that outgoing connections use, so that it stays free. */
export async function findFreePort() {
  for (;;) {
    const port = randomInt(20_000, 32_768);
    const error = await listenError(port, '127.0.0.1');
    if (!error) return port;
    if (!['EADDRINUSE', 'EACCES'].includes(error.code)) throw error;
  }
}

export function explainListenError(error, { port, host, protocol = 'Port' }) {
  if (error.code === 'EADDRINUSE') {
    return new StartupError(
      `${protocol} ${port} is in use. Stop what uses it, or set another PORT.`,
    );
  }
  return new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
}

export async function requireFreePort({ port, host }) {
  const error = await listenError(port, host);
  if (error) throw explainListenError(error, { port, host });
}
