import { getPriority, setPriority } from 'node:os';

/** On a full machine, it leaves a third of a usual share. */
const NICENESS = 5;

/**
 * Lets chat, voice and the database go first. On Linux each thread has its own priority, which it
 * takes from its maker, so call this as a process starts and before it has made any.
 */
export const lowerPriorityOf = (pid) => setPriority(pid, Math.max(getPriority(), NICENESS));

/** Elsewhere than on Linux, this would lower the whole process. */
export const lowerThreadPriority = () => process.platform === 'linux' && lowerPriorityOf(0);
