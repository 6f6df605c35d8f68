import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { StartupError } from '../startup/StartupError.js';

/** The adapter does not catch these commands' failures, which would end the process. */
function ignoreFailures(client, commands) {
  for (const name of commands) {
    const command = client[name].bind(client);
    client[name] = (...parts) => command(...parts).catch(() => {});
  }
}

/** Lets an event reach sockets held by other processes. The function that it gives disconnects. */
export async function shareThroughRedis(io, redisUrl, log) {
  // Subscribing waits for Redis. Events are dropped after some retries, or they would fill the memory.
  const subscriber = new Redis(redisUrl, { lazyConnect: true, maxRetriesPerRequest: null });
  const publisher = new Redis(redisUrl, { lazyConnect: true });
  ignoreFailures(publisher, ['publish']);
  ignoreFailures(subscriber, ['unsubscribe', 'punsubscribe']);
  const clients = [publisher, subscriber];
  const disconnect = () => clients.forEach((client) => client.disconnect());
  for (const client of clients) client.on('error', (error) => log.error(`Redis: ${error.message}`));
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch {
    disconnect();
    throw new StartupError('Could not reach the Redis server that REDIS_URL names.');
  }
  io.adapter(createAdapter(publisher, subscriber));

  // Sockets here have missed the other processes' events, and an app catches up when it reconnects.
  const sendToCatchUp = () => io.sockets.sockets.forEach((socket) => socket.conn.close());
  // The ping is answered after the subscriptions have been renewed. If it fails, Redis is away again.
  subscriber.once('close', () =>
    subscriber.on('ready', () => subscriber.ping().then(sendToCatchUp, () => {})),
  );
  return async () => {
    // QUIT lets the adapter's last commands finish.
    await Promise.all(
      clients.filter(({ status }) => status === 'ready').map((client) => client.quit()),
    );
    disconnect();
  };
}
