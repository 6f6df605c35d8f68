import { coalesced, pause } from '../../../utils/state/turns';
import { AFTER_ACTION, EVERYTHING, ON_EVENT } from './refreshes';

/** The least time between two refreshes of one query, so that a burst of messages costs few. */
const SPACING = 300;

async function refetch(queryClient, queryKey) {
  // A fetch under way may have been answered before the change. A first fetch cannot be
  // superseded, so it is waited for.
  const firstFetches = { queryKey, fetchStatus: 'fetching', predicate: (q) => !q.state.data };
  if (queryClient.isFetching(firstFetches) > 0) {
    await queryClient.refetchQueries(firstFetches, { cancelRefetch: false });
  }
  // eslint-disable-next-line no-restricted-syntax -- the one place
  await queryClient.invalidateQueries({ queryKey });
}

/** Resolves once what an entry of AFTER_ACTION names has been read again. */
export const refreshAfter = (queryClient, name, outcome = {}) =>
  Promise.all(AFTER_ACTION[name](outcome).map((key) => refetch(queryClient, key)));

/** Follows ON_EVENT until the returned function is called. */
export function refreshQueries(connection, queryClient) {
  const refreshers = new Map();

  function refresh(keys) {
    for (const key of keys) {
      const name = key.join();
      const spaced = () => refetch(queryClient, key).then(() => pause(SPACING));
      if (!refreshers.has(name)) refreshers.set(name, coalesced(spaced));
      refreshers.get(name)();
    }
  }

  const stops = [
    connection.onConnected(() => refresh(EVERYTHING)),
    ...Object.entries(ON_EVENT).map(([event, keysFor]) =>
      connection.on(event, (payload) => refresh(keysFor(payload))),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
