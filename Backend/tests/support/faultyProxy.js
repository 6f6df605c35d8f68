import { once } from 'node:events';
import net from 'node:net';

/**
 * Passes a loopback port of its own to `targetPort`, until it is cut. `trap` stops every connection
 * that sends a given text: just before the target gets it, or just before its answer gets back.
 */
export async function startFaultyProxy(targetPort) {
  const sockets = new Set();
  let trap = null;
  const listener = net.createServer((near) => {
    const far = net.connect(targetPort, '127.0.0.1');
    let stopped = false;
    near.on('data', (bytes) => {
      if (stopped) return;
      stopped = Boolean(trap) && bytes.includes(trap.text);
      if (!stopped) return far.write(bytes);
      const set = trap;
      if (!set.delivered) return (set.caught += 1);
      far.once('data', () => (set.caught += 1)).write(bytes);
    });
    far.on('data', (bytes) => stopped || near.write(bytes));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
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
    trap: (text, { delivered }) => (trap = { text, delivered, caught: 0 }),
    disarm: () => (trap = null),
    mend: () => listen(port),
  };
}
