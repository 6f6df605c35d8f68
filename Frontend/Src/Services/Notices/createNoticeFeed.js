import { bookingDeadline } from '@advice/shared/bookingLifecycle.js';
import { EVENTS } from '@advice/shared/events.js';
import { createStore } from '../../../utils/state/createStore';

/** A message's notice is only pushed: the unread count is what remains of it. */
const isStored = ({ kind }) => kind !== 'message';
const idsOf = (notices) => notices.filter(isStored).map(({ id }) => id);

/**
 * Decides which banner shows. `store` holds `banner`, as `{ notice, others }` or null, and `fresh`,
 * the ids of notices that have been announced and not looked at since.
 */
export function createNoticeFeed({ connection, fetchUnseen, markSeen, onArrival, isInFront, now }) {
  const store = createStore({ banner: null, fresh: [] });
  const known = new Set();
  let waiting = [];
  let isOnScreen = null;

  const isRinging = (notice) =>
    notice?.kind === 'call_started' && now() <= bookingDeadline(notice.data);

  // If this fails, the server lists them again at the next connection, and they are marked then.
  const settle = (notices) => markSeen(idsOf(notices)).catch(() => {});

  /** Shows all that is waiting as one banner. Nothing replaces a call, or shows to nobody. */
  function present() {
    const { banner, fresh } = store.getSnapshot();
    if (waiting.length === 0 || !isOnScreen || !isInFront() || isRinging(banner?.notice)) return;
    const news = waiting.filter((notice) => !isOnScreen(notice));
    settle(waiting);
    waiting = [];
    if (news.length === 0) return;
    const notice = news.findLast(isRinging) ?? news.findLast(isStored) ?? news.at(-1);
    const others = idsOf(news).filter((id) => id !== notice.id).length;
    store.set({ banner: { notice, others }, fresh: [...fresh, ...idsOf(news)] });
  }

  function receive(notices) {
    const arrived = notices.filter(({ id }) => !known.has(id));
    for (const { id } of arrived) known.add(id);
    onArrival(arrived.filter(isStored));
    waiting = [...waiting, ...arrived].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    present();
  }

  async function catchUp() {
    const unseen = await fetchUnseen().catch(() => []);
    const isWaiting = (id) => waiting.some((notice) => notice.id === id);
    settle(unseen.filter(({ id }) => known.has(id) && !isWaiting(id)));
    receive(unseen.reverse());
  }

  return {
    store,
    present,
    /** Banners show from now on. `test(notice)` says whether its subject is in view already. */
    attach(test) {
      isOnScreen = test;
      present();
      return () => (isOnScreen = null);
    },
    dismiss() {
      store.set({ banner: null });
      present();
    },
    /** One notice has been looked at, or without `id` all of them. */
    read: (id) => store.set({ fresh: store.getSnapshot().fresh.filter((one) => id && one !== id) }),
    start() {
      const stops = [
        connection.on(EVENTS.noticeNew, (notice) => receive([notice])),
        connection.onConnected(catchUp),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
