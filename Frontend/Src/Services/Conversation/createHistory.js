import { MAX_PAGE_SIZE } from '@advice/shared/limits.js';
import { createStore } from '../../../utils/state/createStore.js';
import { coalesced } from '../../../utils/state/turns.js';
import { retryDelay } from '../Connection/timing.js';
import { CACHED_MESSAGES } from './threadCache.js';
import * as timelines from './timeline.js';

const isTemporary = ({ code, status }) =>
  ['offline', 'timeout', 'rate_limited'].includes(code) || status >= 500;

/**
 * One thread's stored messages, from the cache, the socket and REST. `onHeld(messages)` is called
 * once they are on the device. `isLive()` says whether a failed fetch is worth another try.
 */
export function createHistory({ requestId, cache, readPage, onHeld, isLive, timing }) {
  const store = createStore({ timeline: timelines.EMPTY, error: null, loadingEarlier: false });
  const current = () => store.getSnapshot().timeline;
  const save = coalesced(() => cache.save(requestId, current()));
  let saved = null;
  let erasedId = null;
  let isOpen = false;
  let failures = 0;
  let timer = null;

  const restored = cache.read(requestId).then((cached) => {
    if (cached) store.set({ timeline: { messages: cached.messages, early: cached.early } });
  });

  async function change(next, arrivals = []) {
    const kept = isOpen ? next : timelines.latestOnly(next, CACHED_MESSAGES);
    const timeline = erasedId ? timelines.withoutTextsOf(kept, erasedId) : kept;
    if (timeline !== current()) {
      store.set({ timeline });
      saved = save();
    }
    // Also when nothing changed: the same message may have just come by another way.
    await saved;
    await onHeld(arrivals);
  }

  async function fetchMissed() {
    const { messages, early: waiting } = current();
    const last = messages.at(-1);
    // The answer reaches the thread's end, so it overrules whatever was waiting before it was asked.
    const held = () => ({
      ...current(),
      early: current().early.filter((m) => !waiting.includes(m)),
    });
    if (last) {
      // From one before the last, to see that the server still has what the device has.
      const query = { after: last.seq - 1, limit: MAX_PAGE_SIZE };
      const { items, more } = await readPage(requestId, query);
      if (items[0]?.id === last.id && !more)
        return change(timelines.withNewer(held(), items), items);
    }
    const { items } = await readPage(requestId, {});
    return change(timelines.fromLatest(held(), items), items);
  }

  function catchUpIn(ms) {
    timer ??= setTimeout(catchUp, ms);
  }

  function rest() {
    clearTimeout(timer);
    timer = null;
  }

  const catchUp = coalesced(async () => {
    await restored;
    rest();
    try {
      await fetchMissed();
      failures = 0;
      if (store.getSnapshot().error) store.set({ error: null });
    } catch (error) {
      store.set({ error });
      if (isTemporary(error) && isLive()) catchUpIn(retryDelay(failures++, timing));
    }
  });

  async function receive(message) {
    await restored;
    const held = timelines.contradicts(current(), message) ? timelines.EMPTY : current();
    const changed = change(timelines.withNewer(held, [message]), [message]);
    if (current().early.length > 0) catchUpIn(timing.gap);
    else if (failures === 0) rest();
    await changed;
  }

  async function loadEarlier() {
    const before = current().messages[0]?.seq;
    if (!(before > 1) || store.getSnapshot().loadingEarlier) return;
    store.set({ loadingEarlier: true });
    try {
      const { items } = await readPage(requestId, { before });
      const timeline = timelines.withEarlier(current(), items);
      store.set({ timeline, error: null, loadingEarlier: false });
    } catch (error) {
      store.set({ error, loadingEarlier: false });
    }
  }

  return {
    store,
    catchUp,
    receive,
    loadEarlier,
    rest,
    /** A thread that nobody is reading keeps only its end in memory. */
    setOpen(open) {
      isOpen = open;
      if (!open) restored.then(() => change(current()));
    },
    /** Makes sure that the cache reaches the message with this number. */
    async reach(seq) {
      await restored;
      if (timelines.lastSeq(current()) < seq) await catchUp();
      else if (!(await cache.read(requestId))) await save();
    },
    async eraseTextsOf(senderId) {
      erasedId = senderId;
      await restored;
      await change(current());
    },
  };
}
