import { SECOND } from '@advice/shared/time.js';
import { onlineManager } from '@tanstack/react-query';
import { backgroundTask } from '../../../utils/device/backgroundTask';
import { logFailure } from '../../../utils/state/deviceLog';
import { bookingsQuery } from '../bookings';
import { freshNoticesOf } from '../Notices';
import { threadsQuery } from '../requests';
import { refreshUser, session } from '../session';
import { newsTellerOf } from './news';
import { readPermission } from './permission';
import { applyReminders } from './reminders';

/** A query's retry waits for the app to come to the front, and the system will not wait for that. */
const PATIENCE = 20 * SECOND;

async function readAfresh(queryClient, options) {
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.fetchInfiniteQuery({ ...options, staleTime: 0, retry: false });
}

async function check(account) {
  // The system runs a task only with a network, and the last verdict may be hours old.
  onlineManager.setOnline(true);
  const reads = [
    refreshUser(),
    readPermission(),
    freshNoticesOf(account).catchUp(),
    readAfresh(account.queryClient, threadsQuery()),
    readAfresh(account.queryClient, bookingsQuery('upcoming')),
  ].map((read) => read.catch(logFailure('device', 'background read')));
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE)));
  await Promise.race([Promise.all(reads), late]);
  clearTimeout(timer);
  // Both have begun as the answers came. The system suspends the app once this resolves.
  await Promise.all([newsTellerOf(account)(), applyReminders()]);
}

/** The system may start the app for this alone. `restored()` resolves once the session is read. */
export function defineBackgroundCheck(restored) {
  backgroundTask?.define(async () => {
    await restored();
    const { account } = session.getSnapshot();
    await (account ? check(account) : backgroundTask.unregister());
  });
}

/** It ends itself at its first run with nobody signed in. */
export function registerBackgroundCheck() {
  backgroundTask?.register().catch(logFailure('device', 'register background check'));
}
