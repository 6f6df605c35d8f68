import { checkOutgoing, RECENT_MESSAGES } from '@advice/shared/outgoingMessage.js';
import { createStore } from '../../../utils/state/createStore.js';

/** Stands in until the thread's record has loaded. The server has the last word anyway. */
const OPEN_THREAD = { status: 'accepted' };

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function statusOf({ timeline, error }) {
  if (timeline.messages.length > 0) return 'ready';
  if (!error) return 'loading';
  return error.code === 'offline' ? 'offline' : 'error';
}

/** A thread as its screen shows it: the history, and under it the outbox's items for the thread. */
export function createConversation({ requestId, userId, history, outbox, now }) {
  const store = createStore({ pending: [] });
  let stops = [];
  let readers = 0;

  function pendingUnder({ messages, early }, items = outbox.store.getSnapshot().items) {
    const queued = items.filter((item) => item.requestId === requestId);
    // Sent, but waiting for an earlier message. It stays in view meanwhile.
    const sent = early
      .filter(({ senderId, card }) => senderId === userId && !card)
      .map((message) => ({ ...message, state: 'sending', error: null }));
    if (queued.length === 0) return sent;
    const own = [...messages, ...early].filter(({ senderId }) => senderId === userId);
    const stored = new Set(own.map(({ clientId }) => clientId));
    return [...sent, ...queued.filter(({ clientId }) => !stored.has(clientId))];
  }

  function compute() {
    const state = history.store.getSnapshot();
    const before = store.getSnapshot();
    const pending = pendingUnder(state.timeline);
    const next = {
      messages: state.timeline.messages,
      pending: sameItems(pending, before.pending) ? before.pending : pending,
      status: statusOf(state),
      error: state.error,
      hasEarlier: state.timeline.messages[0]?.seq > 1,
      loadingEarlier: state.loadingEarlier,
    };
    if (Object.keys(next).some((key) => next[key] !== before[key])) store.set(next);
  }
  compute();

  /** The thread as the server will have it once the `earlier` items have got there. */
  function recent(earlier) {
    const { timeline } = history.store.getSnapshot();
    const onTheirWay = pendingUnder(timeline, earlier).filter(({ state }) => state !== 'failed');
    return [
      ...timeline.messages.slice(-RECENT_MESSAGES),
      ...onTheirWay.map(({ body }) => ({ senderId: userId, body })),
    ];
  }

  const check = (input, thread, earlier) =>
    checkOutgoing(input, {
      thread: thread ?? OPEN_THREAD,
      senderId: userId,
      recent: recent(earlier),
      now: now(),
    });

  function subscribe(listener) {
    if (readers++ === 0) {
      stops = [history.store.subscribe(compute), outbox.store.subscribe(compute)];
      history.setOpen(true);
      history.catchUp();
    }
    const stopListening = store.subscribe(listener);
    compute();
    return () => {
      stopListening();
      if (--readers > 0) return;
      stops.forEach((stop) => stop());
      history.setOpen(false);
    };
  }

  return {
    history,
    subscribe,
    getSnapshot() {
      if (readers === 0) compute();
      return store.getSnapshot();
    },
    isOpen: () => readers > 0,
    send: (input, thread) => outbox.add(requestId, (earlier) => check(input, thread, earlier)),
    replace: (clientIds, inputs, thread) =>
      outbox.replace(clientIds, (earlier) => inputs.map((input) => check(input, thread, earlier))),
    release: () => outbox.release(requestId),
    retry() {
      history.store.set({ error: null });
      return history.catchUp();
    },
  };
}
