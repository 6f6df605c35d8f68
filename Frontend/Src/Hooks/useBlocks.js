import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchBlock, fetchBlocks, setBlocked } from '../Services/safety';
import { usePagedQuery } from './usePagedQuery';

export const useBlockedPeople = () =>
  usePagedQuery({ queryKey: queryKeys.blocks('list'), fetchPage: fetchBlocks });

/** A query for `{ id, nickname, deleted, blocked }`, where `blocked` is by the reader. */
export const usePerson = (personId) =>
  useQuery({
    queryKey: queryKeys.blocks(personId),
    queryFn: ({ signal }) => fetchBlock(personId, signal),
  });

/** `mutate(true)` blocks and `mutate(false)` unblocks. Nearly every list can show the person. */
export function useSetBlocked(personId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (blocked) => setBlocked(personId, blocked),
    onSuccess: (_answer, blocked) => {
      queryClient.setQueryData(
        queryKeys.blocks(personId),
        (person) => person && { ...person, blocked },
      );
      queryClient.invalidateQueries();
    },
  });
}
