import { queryKeys } from '../Services/queryKeys';
import { fetchRequest, fetchThreads } from '../Services/requests';
import { useListedRecord } from './useListedRecord';
import { usePagedQuery } from './usePagedQuery';

export const useThreads = (options) =>
  usePagedQuery({
    queryKey: queryKeys.threads(),
    fetchPage: fetchThreads,
    meta: { persist: true },
    ...options,
  });

export const useThread = (id) =>
  useListedRecord({
    id,
    queryKey: queryKeys.thread(id),
    listKey: queryKeys.threads(),
    queryFn: ({ signal }) => fetchRequest(id, signal),
  });
