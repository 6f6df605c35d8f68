import { AsyncLocalStorage } from 'node:async_hooks';
import mongoose from 'mongoose';
import pLimit from 'p-limit';
import { Refusal } from '#shared/errors.js';
import { refuserAfterOutage } from './databaseWatch.js';
import { unlessUnanswered } from './unanswered.js';

// The driver would keep retrying for two minutes, long after the app has given up, and its own
// `timeoutMS` has no effect.
const PATIENCE_MS = 12_000;

const pendingEffects = new AsyncLocalStorage();

let open = 0;

/** Node 20 slows every promise of the process for as long as any AsyncLocalStorage is enabled. */
function restStorages() {
  pendingEffects.disable();
  mongoose.transactionAsyncLocalStorage.disable();
}

const retries = pLimit(1);

/**
 * Transactions that lost a conflict run again one at a time. All at once, a burst on one record
 * would have a winner a round, and its work would grow with the square of its size.
 * Resolves to the function that ends the turn.
 */
const turnToRetry = () =>
  new Promise((beginTurn) =>
    retries(() => unlessUnanswered(new Promise(beginTurn))).catch(() => {}),
  );

/**
 * Runs `work` in one transaction, or inside the one already open. On a conflict it runs again
 * from the top, so it reads all that it decides on, one query at a time, and leaves whatever the
 * outside world would notice to `afterCommit`.
 */
export async function atomically(work, { patienceMs = PATIENCE_MS } = {}) {
  if (pendingEffects.getStore()) return work();
  let effects;
  let endTurn;
  const giveUpAt = performance.now() + patienceMs;
  const refuseIfGivenUp = refuserAfterOutage();
  async function attempt() {
    endTurn?.();
    if (effects) endTurn = await turnToRetry();
    if (performance.now() > giveUpAt) throw new Refusal('unavailable');
    try {
      const result = await pendingEffects.run((effects = []), work);
      // The caller has been told that it failed, so it must not take effect.
      refuseIfGivenUp();
      return result;
    } catch (error) {
      // Before the driver's pause, which the others need not sit through.
      endTurn?.();
      throw error;
    }
  }
  open += 1;
  const result = await mongoose.connection
    .transaction(attempt, { readConcern: { level: 'snapshot' } })
    .finally(() => {
      endTurn?.();
      if (--open === 0) restStorages();
    });
  for (const effect of effects) await runEffect(effect);
  return result;
}

// The change is stored, so a failure here must not be reported as its failure.
async function runEffect(effect) {
  try {
    await effect();
  } catch (error) {
    console.error('After a commit:', error.stack);
  }
}

/** Runs `effect` once the open transaction has committed, or now if there is none. */
export async function afterCommit(effect) {
  const effects = pendingEffects.getStore();
  if (effects) effects.push(effect);
  else await runEffect(effect);
}
