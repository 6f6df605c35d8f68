import { fetchNotices, noticesOf } from '../Services/Notices';
import { queryKeys } from '../Services/queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { useSession } from './useSession';
import { useStore } from './useStore';

export const useNotices = () =>
  usePagedQuery({
    queryKey: queryKeys.notices(),
    fetchPage: fetchNotices,
    meta: { persist: true },
  });

/** The current `banner` and the `fresh` notices' ids, with `attach`, `dismiss` and `read`. */
export function useNoticeFeed() {
  const { store, attach, dismiss, read } = noticesOf(useSession().account);
  return { ...useStore(store), attach, dismiss, read };
}
