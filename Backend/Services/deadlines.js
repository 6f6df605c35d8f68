import { SECOND } from '#shared/time.js';
import { WRITE_PATIENCE_MS } from '../Models/defineModel.js';
import { asRefusal } from '../utils/network/asRefusal.js';
import { pingDatabase } from '../utils/database/database.js';
import { repeat } from '../utils/time/repeat.js';
import { atomically } from '../utils/database/transactions.js';
import { unlessUnanswered } from '../utils/database/unanswered.js';
import { callClosure } from './Calls/callClosure.js';
import { threadSummary } from './Threads/threadSummaries.js';
import { gradeRollover } from './Children/gradeRollover.js';
import { requestExpiry } from './Requests/answerRequest.js';
import { evidenceExpiry } from './Safety/evidence.js';
import { arrivalNews } from './Listing/arrivals.js';
import { callReminder, threadReminder } from './Reminders/reminders.js';

/**
 * Deadlines are stored, never held in timers, so a restart misses none. Each job is
 * `{ model, due(now) → filter, act(context, record) }`, and acting makes the record no longer due.
 * `perSweep` keeps a job with many records due at once from holding up the others.
 */
const JOBS = [
  requestExpiry,
  callClosure,
  gradeRollover,
  arrivalNews,
  threadSummary,
  callReminder,
  threadReminder,
  evidenceExpiry,
];

async function runJob(context, { model, due, act, perSweep = 0 }) {
  const records = model.find(due(context.clock.now()), '_id').limit(perSweep);
  for (const { _id } of await unlessUnanswered(records)) {
    // Read again in the transaction, so that with several servers only one acts.
    async function actIfDue() {
      const record = await model.findOne({ _id, ...due(context.clock.now()) });
      if (record) await act(context, record);
    }
    const acting = atomically(actIfDue, { patienceMs: WRITE_PATIENCE_MS });
    await unlessUnanswered(acting).catch(async (error) => {
      // A record that is faulty, or locked by a killed server, must not hold up the rest. In an
      // outage the ping fails too, which stops the sweep.
      if (asRefusal(error, context.log).code === 'unavailable')
        await unlessUnanswered(pingDatabase());
    });
  }
}

export async function sweepDeadlines(context) {
  for (const job of JOBS) await runJob(context, job);
}

/** Sweeps every second, until the function that it gives is called. */
export const keepSweeping = (context) => repeat(context, sweepDeadlines, SECOND);
