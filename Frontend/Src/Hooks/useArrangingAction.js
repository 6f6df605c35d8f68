import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';

const SHOWN = ['thread', 'threads', 'requests', 'booking', 'bookings', 'freeTimes', 'sharer'];

/**
 * A change to a request or a booking. It stays pending until the screens have the result, so that
 * a button never comes back for a moment. A refusal refreshes them too: it means they were behind.
 */
export function useArrangingAction(mutationFn) {
  const queryClient = useQueryClient();
  const refresh = () =>
    Promise.all(
      SHOWN.map((name) => queryClient.invalidateQueries({ queryKey: queryKeys[name]() })),
    );
  return useMutation({
    mutationFn,
    onSuccess: refresh,
    onError: () => void refresh(),
  });
}
