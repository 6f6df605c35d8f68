/** Options for an infinite query over `{ items, nextCursor }`. `fetchPage(cursor, signal)` gets one. */
export const pagedQuery = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  ...options,
});

export const itemsOf = (query) => query.data?.pages.flatMap((page) => page.items) ?? [];
