import { watchConnectivity } from '../../utils/network/connectivity';
import { keepShell } from '../../utils/network/offlineShell';
import { loadPreferences } from '../../utils/storage/preferences';
import { loadServerTime } from '../../utils/network/serverTime';
import { hangUpAtSignOut } from './Call';
import { startConnection } from './Connection';
import { startChat } from './Conversation';
import { followOtherTabs } from './otherTabs';
import { startReminders } from './reminders';
import { startNotices } from './Notices';
import { restoreSession, watchForDeletions, whileSignedIn } from './session';

/** What runs for the signed-in account: each is `(account) => stop`. */
const ACCOUNT_SERVICES = [
  startConnection,
  startChat,
  startNotices,
  followOtherTabs,
  startReminders,
  hangUpAtSignOut,
];

/** Everything that happens once, before the first screen. None of it waits for the network. */
export async function launch() {
  ACCOUNT_SERVICES.forEach(whileSignedIn);
  watchConnectivity();
  await Promise.allSettled([loadPreferences(), loadServerTime()]);
  await restoreSession();
  watchForDeletions();
  keepShell();
}
