import { MAX_PAGE_SIZE } from '@advice/shared/limits.js';
import { createStore } from '../../../utils/state/createStore';
import { logFailure } from '../../../utils/state/deviceLog';
import { coalesced } from '../../../utils/state/turns';

const STORAGE_KEY = 'freshNotices';

/**
 * The stored notices that the person has yet to read. They are kept on the device, so that the
 * badge is right offline and what is read there is recorded later. `store` holds `{ fresh }`, oldest
 * first. A notice there is `announced` once this device has shown a banner for it.
 */
export function createFreshNotices({ storage, fetchUnseen, markSeen }) {
  const store = createStore({ fresh: [] });
  const all = () => store.getSnapshot().fresh;
  /** An answer that was on its way must not bring these back. */
  const readIds = new Set();
  /** Read here, and still unseen on the server. */
  const untold = new Set();

  const restored = storage
    .read(STORAGE_KEY)
    .then((kept) => {
      for (const id of kept?.untold ?? []) untold.add(id);
      drop(untold);
      add(kept?.fresh ?? []);
    })
    .catch(logFailure('notices', 'restore'));

  const save = coalesced(async () => {
    await restored;
    const kept = { fresh: all(), untold: [...untold] };
    await storage.write(STORAGE_KEY, kept).catch(logFailure('notices', 'save'));
  });

  function set(notices) {
    store.set({ fresh: notices.filter(({ id }) => !readIds.has(id)) });
    save();
  }

  function add(notices) {
    const known = new Set(all().map(({ id }) => id));
    const added = notices.filter(({ id }) => !known.has(id));
    if (added.length === 0) return;
    set([...all(), ...added].sort((a, b) => a.createdAt.localeCompare(b.createdAt)));
  }

  function drop(ids) {
    for (const id of ids) readIds.add(id);
    set(all());
  }

  const tellServer = coalesced(async () => {
    while (untold.size > 0) {
      const ids = [...untold].slice(0, MAX_PAGE_SIZE);
      await markSeen(ids);
      for (const id of ids) untold.delete(id);
      save();
    }
  });
  // After a failure, the next reading or connection tries again.
  const record = () => tellServer().catch(logFailure('notices', 'mark seen'));

  return {
    store,
    add,
    /** For those that another device has read. */
    drop,

    read(test) {
      const ids = all()
        .filter(test)
        .map(({ id }) => id);
      if (ids.length === 0) return;
      for (const id of ids) untold.add(id);
      drop(ids);
      record();
    },

    markAnnounced: () => set(all().map((notice) => ({ ...notice, announced: true }))),

    /** Takes in what came, and what other devices read, while this one was away. */
    async catchUp() {
      await restored;
      record();
      const before = all();
      const unseen = await fetchUnseen().catch(logFailure('notices', 'catch up'));
      if (!unseen) return;
      const listed = new Set(unseen.map(({ id }) => id));
      drop(before.map(({ id }) => id).filter((id) => !listed.has(id)));
      add(unseen.reverse());
    },
  };
}
