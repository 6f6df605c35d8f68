import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { StartupError } from './StartupError.js';

/** Lets an event reach sockets held by other processes. The function that it gives disconnects. */
export async function shareThroughRedis(io, redisUrl, log) {
  // The adapter does not catch failed commands, so they wait for Redis instead of failing.
  const publisher = new Redis(redisUrl, { lazyConnect: true, maxRetriesPerRequest: null });
  const clients = [publisher, publisher.duplicate()];
  const disconnect = () => clients.forEach((client) => client.disconnect());
  for (const client of clients) client.on('error', (error) => log.error(`Redis: ${error.message}`));
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch {
    disconnect();
    throw new StartupError('Could not reach the Redis server that REDIS_URL names.');
  }
  io.adapter(createAdapter(...clients));
  return async () => {
    // QUIT lets the adapter's last commands finish.
    await Promise.all(
      clients.filter(({ status }) => status === 'ready').map((client) => client.quit()),
    );
    disconnect();
  };
}
