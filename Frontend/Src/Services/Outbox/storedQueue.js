import pLimit from 'p-limit';
import { newClientId } from '../../../utils/state/clientId.js';
import { createStore } from '../../../utils/state/createStore.js';
import { logEvent, logFailure } from '../../../utils/state/deviceLog.js';
import { ApiError } from '../../ApiError.js';

export const OUTBOX_PREFIX = 'outbox:';
export const MAX_UNSENT = 200;

const keyOf = (clientId) => OUTBOX_PREFIX + clientId;
const byPlace = (a, b) => a.place - b.place || (a.clientId < b.clientId ? -1 : 1);
const stateOf = ({ error }) => (error ? 'failed' : 'queued');

function storageFailed(error) {
  logEvent('outbox', 'storage failed', error);
  throw new ApiError('storage_failed');
}

/**
 * The unsent messages, mirrored from storage. Each has a key of its own, so that two tabs never
 * write over each other, and a `place` that gives every tab the same order.
 */
export function createStoredQueue(storage) {
  const store = createStore({ items: [] });
  const items = new Map();
  /** Removed here, though the storage failed to let go of them. */
  const lingering = new Set();
  const inTurn = pLimit(1);

  const publish = () => store.set({ items: [...items.values()].sort(byPlace) });
  // After the last item even if the device's clock has been set back.
  const lastPlace = () => Math.max(Date.now(), (store.getSnapshot().items.at(-1)?.place ?? 0) + 1);
  const write = ({ state, ...record }) => storage.write(keyOf(record.clientId), record);

  function show(item) {
    items.set(item.clientId, item);
    publish();
    return item;
  }

  async function keep(item) {
    await write(item).catch(storageFailed);
    return show(item);
  }

  /** Takes in what other tabs added and removed and, if `thorough`, what they changed. */
  async function read(thorough) {
    const keys = await storage.keys(OUTBOX_PREFIX);
    const ids = new Set(keys.map((key) => key.slice(OUTBOX_PREFIX.length)));
    const unread = [...ids].filter((id) => !lingering.has(id) && (thorough || !items.has(id)));
    const records = await Promise.all(unread.map((id) => storage.read(keyOf(id))));
    const gone = [...items.keys()].filter((id) => !ids.has(id));
    const changed = records.filter((record) => {
      const known = items.get(record?.clientId);
      return record && (record.place !== known?.place || record.error?.code !== known.error?.code);
    });
    for (const id of gone) items.delete(id);
    for (const record of changed) items.set(record.clientId, { ...record, state: stateOf(record) });
    if (gone.length + changed.length > 0) publish();
  }

  const refresh = (thorough) => read(thorough).catch(logFailure('outbox', 'read'));

  return {
    store,
    refresh: (thorough) => inTurn(() => refresh(thorough)),

    /** `compose()` gives the message, and is called once every earlier one is in the queue. */
    add: (requestId, compose) =>
      inTurn(async () => {
        await refresh();
        const { kind, body, slotAt = null } = compose();
        if (items.size >= MAX_UNSENT) throw new ApiError('outbox_full');
        const identity = { requestId, clientId: newClientId(), place: lastPlace() };
        return keep({ ...identity, kind, body, slotAt, error: null, state: 'queued' });
      }),

    /** Between queued and sending, which is not stored: after a restart nothing is on its way. */
    mark(clientId, state) {
      const item = items.get(clientId);
      if (item && !item.error && item.state !== state) show({ ...item, state });
    },

    fail: (clientId, { code, status, details }) =>
      inTurn(async () => {
        if (!items.has(clientId)) return;
        const failed = {
          ...items.get(clientId),
          state: 'failed',
          error: { code, status, details },
        };
        // If this write is lost, the next launch sends the item again and is refused again.
        await keep(failed).catch(() => show(failed));
      }),

    requeue: (clientId) =>
      inTurn(async () => {
        const item = items.get(clientId);
        if (item?.error) await keep({ ...item, place: lastPlace(), state: 'queued', error: null });
      }),

    /** For a message that the server has. If it lingers in storage, its repeat is harmless. */
    settle: (clientId) =>
      inTurn(async () => {
        if (!items.has(clientId)) return;
        await storage.removeItem(keyOf(clientId)).catch((error) => {
          logEvent('outbox', 'remove failed', clientId, error);
          lingering.add(clientId);
        });
        items.delete(clientId);
        publish();
      }),

    /** A message that is on its way cannot be called back. Resolves to whether it was dropped. */
    discard: (clientId) =>
      inTurn(async () => {
        if (items.get(clientId)?.state === 'sending') return false;
        await storage.removeItem(keyOf(clientId)).catch(storageFailed);
        items.delete(clientId);
        publish();
        return true;
      }),

    /** Marks the thread's first waiting item as sending, and gives it. */
    takeNext: (requestId) =>
      inTurn(async () => {
        await refresh();
        const waits = (item) => item.requestId === requestId && !item.error;
        const item = store.getSnapshot().items.find(waits);
        return item && show({ ...item, state: 'sending' });
      }),
  };
}
