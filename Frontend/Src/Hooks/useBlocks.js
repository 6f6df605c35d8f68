import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchBlock, fetchBlocks, setBlocked } from '../Services/safety';
import { usePagedQuery } from './usePagedQuery';

export const useBlockedPeople = () =>
  usePagedQuery({ queryKey: queryKeys.blocks('list'), fetchPage: fetchBlocks });

/** Whether the reader has blocked this person. Nobody can ask the reverse. */
export const useHasBlocked = (personId) =>
  useQuery({
    queryKey: queryKeys.blocks(personId),
    queryFn: ({ signal }) => fetchBlock(personId, signal),
  }).data?.blocked;

/** `mutate(true)` blocks and `mutate(false)` unblocks. Nearly every list can show the person. */
export function useSetBlocked(personId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (blocked) => setBlocked(personId, blocked),
    onSuccess: (_answer, blocked) => {
      queryClient.setQueryData(queryKeys.blocks(personId), { blocked });
      queryClient.invalidateQueries();
    },
  });
}
