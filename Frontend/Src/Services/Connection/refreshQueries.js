import { EVENTS } from '@advice/shared/events.js';
import { coalesced, pause } from '../../../utils/state/turns.js';
import { queryKeys } from '../queryKeys.js';

/** The least time between two refreshes of one query, so that a burst of messages costs few. */
const SPACING = 300;
const EVERYTHING = [];

const isCard = ({ kind }) => kind === 'system' || kind === 'confirm';

/**
 * Keeps the query cache true. An event only says what to fetch again: events can come out of
 * order, so writing their payloads into the cache could put an older state over a newer one.
 */
export function refreshQueries(connection, queryClient) {
  const refreshers = new Map();

  async function refetch(queryKey) {
    // A fetch under way may have been answered before the event. A first fetch cannot be
    // superseded, so it is waited for.
    const firstFetches = { queryKey, fetchStatus: 'fetching', predicate: (q) => !q.state.data };
    await queryClient.refetchQueries(firstFetches, { cancelRefetch: false });
    await queryClient.invalidateQueries({ queryKey });
    await pause(SPACING);
  }

  function refresh(...keys) {
    for (const key of keys) {
      const name = key.join();
      if (!refreshers.has(name)) refreshers.set(name, coalesced(refetch.bind(null, key)));
      refreshers.get(name)();
    }
  }

  const { booking, bookings, earnings, freeTimes, requests, thread, threads } = queryKeys;
  const stops = [
    connection.onConnected(() => refresh(EVERYTHING)),
    connection.on(EVENTS.bookingUpdated, ({ id, requestId }) =>
      refresh(booking(id), bookings(), thread(requestId), threads(), freeTimes(), earnings()),
    ),
    connection.on(EVENTS.noticeNew, ({ data }) => data?.childId && refresh(queryKeys.children())),
    connection.on(EVENTS.messageNew, (message) => {
      refresh(threads());
      // A request arrives as its first message, and every change to it leaves a card.
      if (message.seq === 1 || isCard(message)) refresh(thread(message.requestId), requests());
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
