import { slotsOverlap } from '@advice/shared/slots.js';
import { threadStanding } from '@advice/shared/threadStanding.js';
import { useMemo } from 'react';
import { itemsOf } from './usePagedQuery';
import { useOpenRequests } from './useRequests';
import { useMe } from './useSession';
import { useThreads } from './useThreads';

// The tabs keep both lists fresh.
const AS_HELD = { enabled: false };

/**
 * `offerElsewhere(slotAt)`: `{ side, counterpart }` if a time that overlaps it is on offer in another
 * of the reader's listed threads. `side` is 'offered' for her own, and 'asked' for someone else's.
 * @param [requestId] The thread to leave out.
 */
export function useOffersElsewhere(requestId, now) {
  const { id: myId } = useMe();
  const { data: threads } = useThreads(AS_HELD);
  const { data: requests } = useOpenRequests('sharer', AS_HELD);
  return useMemo(() => {
    const offers = [threads, requests]
      .flatMap((data) => itemsOf({ data }))
      .filter(({ id }) => id !== requestId)
      .flatMap((thread) =>
        threadStanding(thread, now).offers.map(({ slotAt, senderId }) => ({
          slotAt,
          side: senderId === myId ? 'offered' : 'asked',
          counterpart: thread.counterpart,
        })),
      );
    return (slotAt) => offers.find((offer) => slotsOverlap(offer.slotAt, slotAt));
  }, [threads, requests, requestId, myId, now]);
}
