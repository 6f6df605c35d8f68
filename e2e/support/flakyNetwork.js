import { once } from 'node:events';
import net from 'node:net';

/**
 * A TCP proxy to a loopback port that fails as a mobile network does. Each fault strikes the
 * connections that are open at that moment, and new ones are sound.
 */
export async function startFlakyNetwork(port) {
  const pipes = new Set();
  const proxy = net.createServer({ noDelay: true }, (phone) => {
    const server = net.connect({ port, host: '127.0.0.1', noDelay: true });
    const pipe = { phone, server, held: null, deaf: false };
    pipes.add(pipe);
    phone.on('data', (bytes) => (pipe.held ? pipe.held.push(bytes) : server.write(bytes)));
    server.on('data', (bytes) => pipe.deaf || phone.write(bytes));
    // What a stalled pipe holds outlives the phone's hanging up.
    phone.on('error', () => {}).on('close', () => pipe.held || server.destroy());
    server.on('error', () => {});
    server.on('close', () => {
      pipes.delete(pipe);
      phone.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const cut = () => pipes.forEach(({ server }) => server.destroy());
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cut,
    /** The server still hears the phone, and the phone hears nothing. */
    loseReplies: () => pipes.forEach((pipe) => (pipe.deaf = true)),
    /** Nothing passes, and nothing closes. What it gives delivers the phone's bytes after all. */
    stall() {
      const stalled = [...pipes].filter((pipe) => !pipe.held);
      for (const pipe of stalled) Object.assign(pipe, { held: [], deaf: true });
      return () =>
        stalled.forEach(({ server, held }) => server.write(Buffer.concat(held.splice(0))));
    },
    close() {
      cut();
      proxy.close();
    },
  };
}
