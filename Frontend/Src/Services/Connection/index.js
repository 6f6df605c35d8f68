import { EVENTS } from '@advice/shared/events.js';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { isOnline, recheckConnection, subscribeOnline } from '../../../utils/network/connectivity';
import { perAccount } from '../../../utils/state/perAccount';
import { noteServerTime } from '../../../utils/network/serverTime';
import { openSocket } from '../../../utils/network/socket';
import { refreshQueries } from '../Cache/refreshQueries';
import { createConnection } from './createConnection';

/**
 * The account's socket: `{ on, onConnected, ask, isConnected, status }`. `status` is a store of
 * `{ status }`. It can be listened to before it has started.
 */
export const connectionOf = perAccount(({ getToken, expire }) =>
  createConnection({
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
  const connection = connectionOf(account);
  const stops = [
    // Shown at once, in case the link then stalls. The refresh mends an event out of order.
    connection.on(EVENTS.bookingUpdated, (booking) => account.records.keep('booking', booking)),
    refreshQueries(connection, account.queryClient),
    subscribeOnline(connection.wake),
    onNetworkKindChange(connection.wake),
    focusManager.subscribe((focused) => focused && connection.wake()),
    connection.stop,
  ];
  connection.start();
  return () => stops.forEach((stop) => stop());
}
