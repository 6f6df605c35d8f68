import { availableParallelism } from 'node:os';
import { createBoundedQueue } from '../../utils/work/boundedQueue.js';
import { startThread } from '../../utils/work/threads.js';

/** The other cores are left to chat, voice and the database. */
const THREADS = Math.min(Math.ceil(availableParallelism() / 2), 4);
/** A hash takes about a tenth of a second, so the last in line is answered well within 15 s. */
const WAITING_PER_THREAD = 64;

export const MAX_HASHES = THREADS * (1 + WAITING_PER_THREAD);

const inTurn = createBoundedQueue({ running: THREADS, waiting: MAX_HASHES - THREADS });
const idle = [];

const onThread =
  (name) =>
  (...values) =>
    inTurn(() => {
      const thread = idle.pop() ?? startThread(new URL('hashingThread.js', import.meta.url));
      return thread.ask(name, ...values).finally(() => idle.push(thread));
    });

/** bcrypt, off the event loop. */
export const bcrypt = { hash: onThread('hash'), compare: onThread('compare') };
