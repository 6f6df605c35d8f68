import { getPriority, setPriority } from 'node:os';
import { isMainThread } from 'node:worker_threads';

/** On a full machine, it leaves a third of a usual share. */
const NICENESS = 5;

/** Lets chat, voice and the database go first. Only on Linux has a thread a priority of its own. */
export function lowerOwnPriority() {
  if (isMainThread || process.platform === 'linux') setPriority(Math.max(getPriority(), NICENESS));
}
