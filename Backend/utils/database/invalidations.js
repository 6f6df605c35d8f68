import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import Invalidation from '../../Models/Invalidation.js';
import { pingDatabase } from './database.js';
import { afterCommit } from './transactions.js';
import { unlessUnanswered } from './unanswered.js';

// Invalidations keep caches true. They travel through the database, in the transaction that made the
// change, so that they reach every process: other servers, and a server while a command runs.

const listeners = new Set();
// Invalidations that this process has already acted on, until the change stream brings them back.
const delivered = new LRUCache({ max: 10_000 });

async function deliver(topic, data) {
  const interested = [...listeners].filter((listener) => listener.topic === topic);
  await Promise.all(interested.map(({ react }) => react(data)));
}

/** Listeners in this process have finished by the time the caller's transaction returns. */
export async function announce(topic, data) {
  const { id } = await Invalidation.add({ topic, data });
  await afterCommit(async () => {
    await deliver(topic, data);
    delivered.set(id, true);
  });
}

/**
 * A listener may hear an invalidation twice. The topic 'reset' means that invalidations may have been missed,
 * and every cache is suspect.
 */
export function onInvalidation(topic, react) {
  listeners.add({ topic, react });
}

async function openStream() {
  const { operationTime } = await unlessUnanswered(pingDatabase());
  return Invalidation.collection.watch([{ $match: { operationType: 'insert' } }], {
    startAtOperationTime: operationTime,
  });
}

/** Starts hearing the other processes. The function that it gives stops, and drops all listeners. */
export async function followInvalidations(log) {
  let stream = await openStream();
  let stopped = false;

  async function follow() {
    while (!stopped) {
      try {
        if (stream.closed) {
          stream = await openStream();
          await deliver('reset');
        }
        // With nothing to tell, the database answers null after a second.
        const change = await unlessUnanswered(stream.tryNext());
        if (!change) continue;
        const { _id, topic, data } = change.fullDocument;
        if (!delivered.delete(_id)) await deliver(topic, data);
      } catch (error) {
        if (stopped) break;
        log.error(`Lost the database's change stream: ${error.message}`);
        await unlessUnanswered(stream.close()).catch(() => {});
        await sleep(500, null, { ref: false });
      }
    }
    await stream.close();
  }
  follow();

  return async () => {
    stopped = true;
    listeners.clear();
    await stream.close();
  };
}
