import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchRequest, threadsQuery } from '../Services/requests';
import { useListedRecord } from './useListedRecord';

export const useThreads = (options) => useInfiniteQuery({ ...threadsQuery(), ...options });

export const useThread = (id) =>
  useListedRecord({
    id,
    queryKey: queryKeys.thread(id),
    listKey: queryKeys.threads(),
    queryFn: ({ signal }) => fetchRequest(id, signal),
  });
