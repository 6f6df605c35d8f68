import { useQuery, useQueryClient } from '@tanstack/react-query';
import { itemsOf } from './usePagedQuery';

function listedSince(queryClient, listKey, id, since) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .map((query) => query.state)
    .filter((state) => state.data?.pages && state.dataUpdatedAt > since)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt)
    .flatMap(itemsOf)
    .find((item) => item.id === id);
}

/**
 * One record, stored for offline reading. Until it can be fetched, a newer copy in a paged list
 * under `listKey` stands in, so that whatever is listed opens at once, offline too.
 */
export function useListedRecord({ id, listKey, ...options }) {
  const queryClient = useQueryClient();
  const query = useQuery({ ...options, enabled: Boolean(id), meta: { persist: true } });
  const waiting = query.isPaused || (query.data === undefined && query.error?.status !== 404);
  const listed = waiting && listedSince(queryClient, listKey, id, query.dataUpdatedAt);
  return listed ? { ...query, data: listed } : query;
}
