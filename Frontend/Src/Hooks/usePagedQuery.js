import { useInfiniteQuery } from '@tanstack/react-query';

/** An infinite query over `{ items, nextCursor }` pages. `fetchPage(cursor, signal)` gets one. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

export const itemsOf = (query) => query.data?.pages.flatMap((page) => page.items) ?? [];
