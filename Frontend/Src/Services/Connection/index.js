import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { isOnline, recheckConnection, subscribeOnline } from '../../../utils/connectivity';
import { perAccount } from '../../../utils/perAccount';
import { noteServerTime } from '../../../utils/serverTime';
import { openSocket } from '../../../utils/socket';
import { createLink } from './createLink';
import { refreshQueries } from './refreshQueries';

/**
 * The account's socket: `{ on, onConnected, ask, isConnected, status }`. `status` is a store of
 * `{ status }`. It can be listened to before it has started.
 */
export const linkOf = perAccount(({ getToken, expire }) =>
  createLink({
    openSocket,
    getToken,
    expire,
    isOnline,
    onLost: recheckConnection,
    onServerTime: noteServerTime,
  }),
);

/** Going from Wi-Fi to mobile data leaves the device online, and its socket open but dead. */
function onNetworkKindChange(listener) {
  let last;
  return NetInfo.addEventListener(({ type }) => {
    if (last && last !== type) listener();
    last = type;
  });
}

export function startConnection(account) {
  const link = linkOf(account);
  const stops = [
    refreshQueries(link, account.queryClient),
    subscribeOnline(link.wake),
    onNetworkKindChange(link.wake),
    focusManager.subscribe((focused) => focused && link.wake()),
    link.stop,
  ];
  link.start();
  return () => stops.forEach((stop) => stop());
}
