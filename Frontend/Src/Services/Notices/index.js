import { MAX_PAGE_SIZE } from '@advice/shared/limits.js';
import { focusManager } from '@tanstack/react-query';
import { perAccount } from '../../../utils/state/perAccount';
import { serverNow } from '../../../utils/network/serverTime';
import { api } from '../../apiClient';
import { connectionOf } from '../Connection';
import { queryKeys } from '../queryKeys';
import { createNoticeFeed } from './createNoticeFeed';

const OWN_CHILDREN = ['children', 'profile', 'sharer'];

/** The queries that a notice makes stale. Requests and bookings have events of their own. */
const CONCERNS = {
  sharer_joined: ['sharers', 'savedSchools'],
  child_approved: OWN_CHILDREN,
  child_rejected: OWN_CHILDREN,
  proof_requested: OWN_CHILDREN,
};

export const fetchNotices = (cursor, signal) => api.get('/notices', { params: { cursor }, signal });

async function fetchUnseen(cursor) {
  const page = await api.get('/notices', { params: { seen: false, limit: MAX_PAGE_SIZE, cursor } });
  return page.nextCursor ? [...page.items, ...(await fetchUnseen(page.nextCursor))] : page.items;
}

async function markSeen(ids) {
  for (let from = 0; from < ids.length; from += MAX_PAGE_SIZE) {
    await api.post('/notices/seen', { ids: ids.slice(from, from + MAX_PAGE_SIZE) });
  }
}

export const noticesOf = perAccount((account) =>
  createNoticeFeed({
    connection: connectionOf(account),
    fetchUnseen,
    markSeen,
    onArrival(notices) {
      const stale = new Set(notices.flatMap(({ kind }) => ['notices', ...(CONCERNS[kind] ?? [])]));
      for (const name of stale) {
        account.queryClient.invalidateQueries({ queryKey: queryKeys[name]() });
      }
    },
    isInFront: () => focusManager.isFocused(),
    now: serverNow,
  }),
);

export function startNotices(account) {
  const feed = noticesOf(account);
  const stops = [feed.start(), focusManager.subscribe(feed.present)];
  return () => stops.forEach((stop) => stop());
}
