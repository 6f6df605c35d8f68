import { once } from 'node:events';
import net from 'node:net';

/** Passes a loopback port of its own to `targetPort`, until it is cut. */
export async function startFaultyLink(targetPort) {
  const sockets = new Set();
  const listener = net.createServer((near) => {
    const far = net.connect(targetPort, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  const listen = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = listener.address();
  return {
    port,
    cut() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
    mend: () => listen(port),
  };
}
